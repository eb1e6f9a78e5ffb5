import { CURSOR_SEPARATOR, syncSchema, type SyncResult } from "@focus/core";
import { AppError, isRefusal } from "../api/errors";
import { withQueued, type AccountState } from "./account-state";
import type { AccountContext } from "./context";
import { applyChanges } from "./patient-copy";
import { callFor, type Write } from "./writes";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export interface Sync {
  /** Sends the queue, then fetches changes. Resolves, never rejects, after a round begun after this call. */
  run(): Promise<void>;
  stop(): void;
}

/**
 * A create whose record was since deleted, or a delete of one that is not there, has nothing left to do.
 * When the error names a field, it is what that field points to that was deleted, and the user is told.
 */
const isMoot = ({ action }: Write, { status, body }: AppError): boolean =>
  (action === "create" && status === 410 && !body.field) || (action === "delete" && status === 404);

export function createSync({ ports, api, disk, store }: AccountContext): Sync {
  /** Writes that the server has. They stay queued until the device's copy shows them. */
  const delivered = new Set<string>();
  let reportedZone: string | undefined;
  let failures = 0;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let current = Promise.resolve();
  let next: Promise<void> | null = null;

  async function deliver(write: Write): Promise<void> {
    try {
      await api.send(callFor(write));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (!isMoot(write, error)) {
        if (stopped || !store.getState().queue.some(({ id }) => id === write.id)) return;
        const refused = { ...write, refusal: error.body };
        store.update({ queue: withQueued(store.getState().queue, write.id, refused) });
        return disk.saveWrite(refused);
      }
    }
    delivered.add(write.id);
  }

  async function push(): Promise<void> {
    while (!stopped) {
      const write = store.getState().queue.find(({ id, refusal }) => !refusal && !delivered.has(id));
      if (!write) return;
      await deliver(write);
    }
  }

  /** `base` holds the copies that the cursor described; another tab may have replaced the store's since. */
  async function take(
    result: SyncResult,
    base: AccountState["copies"],
    follows: (patientId: string) => boolean,
  ): Promise<void> {
    const state = store.getState();
    const changed = result.changes.map((each) => applyChanges(base[each.patient.id], each, ports.now()));
    const lost = Object.keys(state.copies).filter((id) => !follows(id));
    const lostDrafts = Object.entries(state.drafts).filter(([, draft]) => !follows(draft.patientId));
    const done = state.queue.filter(
      ({ id, record }) => (delivered.has(id) && !result.more) || !follows(record.patientId),
    );
    const copies = [...Object.values(state.copies).filter(({ patient }) => follows(patient.id)), ...changed];

    store.update({
      listed: state.listed || !result.more,
      ...(JSON.stringify(result.user) !== JSON.stringify(state.user) && { user: result.user }),
      ...(changed.length + lost.length > 0 && {
        copies: Object.fromEntries(copies.map((copy) => [copy.patient.id, copy])),
      }),
      ...(done.length > 0 && { queue: state.queue.filter((write) => !done.includes(write)) }),
      ...(lostDrafts.length > 0 && {
        drafts: Object.fromEntries(
          Object.entries(state.drafts).filter(([, draft]) => follows(draft.patientId)),
        ),
      }),
    });
    for (const { id } of done) delivered.delete(id);
    // The disk takes these in order: a write leaves it only after the copy that holds its result.
    await Promise.all([
      ...changed.map((copy) => disk.saveCopy(copy)),
      ...lost.map((id) => disk.remove("patient", id)),
      ...lostDrafts.map(([name]) => disk.remove("draft", name)),
      ...done.map(({ id }) => disk.remove("queue", id)),
    ]);
  }

  async function pull(): Promise<void> {
    for (let more = true; more && !stopped;) {
      const { copies, queue, drafts } = store.getState();
      const known = new Set([
        ...Object.keys(copies),
        ...queue.map(({ record }) => record.patientId),
        ...Object.values(drafts).map(({ patientId }) => patientId),
      ]);
      const parts = Object.values(copies).flatMap(({ cursor }) => cursor ?? []);
      const zone = ports.timeZone();
      const params = {
        cursor: parts.join(CURSOR_SEPARATOR),
        // Only on a change, or two phones in different zones would move the windows back and forth.
        timeZone: zone === reportedZone ? undefined : zone,
      };
      const result = await api
        .read({ method: "GET", url: "/sync", params }, syncSchema)
        .catch((error: unknown) => {
          // A zone that the server does not know must not stop every later sync.
          if (isRefusal(error)) reportedZone = zone;
          throw error;
        });
      reportedZone = zone;
      if (stopped) return;
      // Without a list from the server, the user follows just the patients that the cursor named.
      const named = Object.keys(copies).filter((id) => copies[id]?.cursor);
      const followed = new Set(result.patientIds ?? named);
      // A patient that another tab added during the request is not lost, only unknown to this reply.
      await take(result, copies, (id) => followed.has(id) || !known.has(id));
      more = result.more;
    }
  }

  async function round(): Promise<void> {
    clearTimeout(retry);
    try {
      await push().catch(async (error: unknown) => {
        // One write that the server fails on must not hold back what others have entered.
        if (error instanceof AppError && error.status >= 500) await pull();
        throw error;
      });
      await pull();
      failures = 0;
    } catch {
      const delay = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      if (!stopped) retry = setTimeout(() => void run(), delay);
    }
    store.update({ unreachable: failures > 0 });
  }

  function run(): Promise<void> {
    next ??= current.then(() => {
      next = null;
      return (current = round());
    });
    return next;
  }

  return {
    run,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
