/**
 * One user's part of the device's storage. Each write, draft and patient has a key of its own, so
 * that two browser tabs never overwrite each other's.
 */
import { deviceError } from "../api/errors";
import { NO_LOCK, withQueued, without, type ChildLock, type Draft, type Saved } from "./account-state";
import { packCopy, unpackCopy } from "./packing";
import { essentialsOf, type PatientCopy } from "./patient-copy";
import type { Ports } from "./ports";
import type { Write } from "./writes";

/** Android cannot read an entry of over 2 MB back. */
const MAX_ENTRY_LENGTH = 1_500_000;

type Kind = "patient" | "queue" | "draft" | "lock";

export interface Disk {
  load(): Promise<Saved>;
  /** Reads one key, and returns how it changes what is held. Null when it is not this user's. */
  read(key: string): Promise<((saved: Saved) => Saved) | null>;
  saveWrite(write: Write): Promise<void>;
  saveDraft(name: string, draft: Draft): Promise<void>;
  saveLock(lock: ChildLock): Promise<void>;
  /** Never fails: a copy can be fetched again. */
  saveCopy(copy: PatientCopy): Promise<void>;
  remove(kind: Kind, name: string): Promise<void>;
  /** Removes one kind, or everything. */
  clear(kind?: Kind): Promise<void>;
}

function merge(saved: Saved, path: string, text: string | null): Saved {
  const [kind, ...rest] = path.split("/");
  const name = rest.join("/");
  const put = <T>(all: Record<string, T>, parse: (text: string) => T): Record<string, T> =>
    text === null ? without(all, name) : { ...all, [name]: parse(text) };
  if (kind === "patient") return { ...saved, copies: put(saved.copies, unpackCopy) };
  if (kind === "draft") return { ...saved, drafts: put(saved.drafts, JSON.parse) };
  if (kind === "queue") return { ...saved, queue: withQueued(saved.queue, name, JSON.parse(text ?? "null")) };
  return { ...saved, lock: text === null ? NO_LOCK : JSON.parse(text) };
}

export function openDisk({ storage, now }: Ports, userId: string): Disk {
  const root = `user/${userId}/`;
  const keyOf = (kind: Kind, name: string): string => `${root}${kind}/${name}`;
  const keysOf = async (kind?: Kind): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(kind ? keyOf(kind, "") : root));
  const packEssentials = (copy: PatientCopy): string => packCopy(essentialsOf(copy, userId, now()));
  const fits = (key: string, text: string): Promise<boolean> =>
    storage.setItem(key, text).then(
      () => true,
      () => false,
    );

  /** When storage is full, cached history gives way, one patient at a time. */
  async function saveMakingRoom(key: string, text: string): Promise<boolean> {
    if (await fits(key, text)) return true;
    for (const cached of await keysOf("patient")) {
      const stored = await storage.getItem(cached);
      if (stored) await fits(cached, packEssentials(unpackCopy(stored)));
      if (await fits(key, text)) return true;
    }
    return false;
  }

  // Saves run one after another, so that a slow one cannot overwrite a later one.
  let last: Promise<unknown> = Promise.resolve();
  function inTurn(job: () => Promise<unknown>): Promise<void> {
    const done = last.then(job);
    last = done.catch(() => undefined);
    return done.then(() => undefined);
  }

  const save = (kind: Kind, name: string, value: object): Promise<void> =>
    inTurn(async () => {
      if (!(await saveMakingRoom(keyOf(kind, name), JSON.stringify(value))))
        throw deviceError("storage_full");
    });

  const read: Disk["read"] = async (key) => {
    if (!key.startsWith(root)) return null;
    const text = await storage.getItem(key);
    return (saved) => merge(saved, key.slice(root.length), text);
  };

  return {
    read,
    async load() {
      const changes = await Promise.all((await keysOf()).map(read));
      const empty: Saved = { copies: {}, queue: [], drafts: {}, lock: NO_LOCK };
      return changes.reduce((saved, change) => change?.(saved) ?? saved, empty);
    },
    saveWrite: (write) => save("queue", write.id, write),
    saveDraft: (name, draft) => save("draft", name, draft),
    saveLock: (lock) => save("lock", "child", lock),
    saveCopy: (copy) =>
      inTurn(async () => {
        const key = keyOf("patient", copy.patient.id);
        const whole = packCopy(copy);
        if (whole.length <= MAX_ENTRY_LENGTH && (await fits(key, whole))) return;
        await saveMakingRoom(key, packEssentials(copy));
      }),
    remove: (kind, name) => inTurn(() => storage.removeItem(keyOf(kind, name))),
    clear: (kind) =>
      inTurn(async () => Promise.all((await keysOf(kind)).map((key) => storage.removeItem(key)))),
  };
}
