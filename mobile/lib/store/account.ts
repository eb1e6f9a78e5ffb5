import type { Session } from "@focus/core";
import { createApi } from "../api/client";
import { createAccountStore } from "./account-state";
import { createChildMode, type ChildMode } from "./child-mode";
import type { AccountContext } from "./context";
import { openDisk } from "./disk";
import { createQuestionnaires, type Questionnaires } from "./drafts";
import { createEntries, type Entries } from "./entries";
import { newId, type Ports } from "./ports";
import { createQueue, type Queue } from "./queue";
import { createRequests, type Requests } from "./requests";
import { createSync, type Sync } from "./sync";

/** Everything of one signed-in user. It is made at sign-in and dropped whole at sign-out. */
export interface Account extends Omit<AccountContext, "ports"> {
  sync: Sync;
  queue: Queue;
  entries: Entries;
  questionnaires: Questionnaires;
  requests: Requests;
  childMode: ChildMode;
  newId(): string;
  /** What was typed into forms that were closed without saving. */
  unsavedForms: Map<string, object>;
  /** Takes in a key that another browser tab changed. */
  reload(key: string): Promise<void>;
}

export async function openAccount(
  ports: Ports,
  { token, user }: Session,
  onEnded: () => void,
): Promise<Account> {
  const disk = openDisk(ports, user.id);
  const store = createAccountStore(user, await disk.load());
  const api = createApi(ports.connection, { token, onEnded });
  const context = { ports, api, disk, store };
  const sync = createSync(context);
  const queue = createQueue(context, sync);

  return {
    ...context,
    sync,
    queue,
    entries: createEntries(context, queue),
    questionnaires: createQuestionnaires(context, queue),
    requests: createRequests(context, sync),
    childMode: createChildMode(context),
    newId: () => newId(ports),
    unsavedForms: new Map(),
    async reload(key) {
      const change = await disk.read(key);
      if (change) store.update(change(store.getState()));
    },
  };
}
