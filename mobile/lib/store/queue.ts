import { withQueued } from "./account-state";
import type { AccountContext } from "./context";
import { newId } from "./ports";
import type { Sync } from "./sync";
import type { Entry, Write } from "./writes";

export interface Queue {
  /** Resolves once the entry is on disk and on screen. Sending follows by itself. */
  add(entry: Entry): Promise<void>;
  retry(write: Write): Promise<void>;
  discard(write: Write): Promise<void>;
}

/** Lets the screen paint the entry before the request takes the thread, and gathers a burst of taps. */
const SEND_AFTER_MS = 150;

export function createQueue({ ports, disk, store }: AccountContext, sync: Sync): Queue {
  let lastOrder = 0;

  async function put(write: Write): Promise<void> {
    await disk.saveWrite(write);
    store.update({ queue: withQueued(store.getState().queue, write.id, write) });
    setTimeout(() => void sync.run(), SEND_AFTER_MS);
  }

  return {
    add(entry) {
      // Counted, not timed: the order must hold when the clock is set back.
      lastOrder = Math.max(lastOrder, store.getState().queue.at(-1)?.order ?? 0) + 1;
      return put({ ...entry, id: newId(ports), order: lastOrder });
    },
    retry: (write) => put({ ...write, refusal: undefined }),
    async discard({ id }) {
      await disk.remove("queue", id);
      store.update({ queue: withQueued(store.getState().queue, id, null) });
    },
  };
}
