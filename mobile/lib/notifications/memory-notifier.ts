import type { Notifier, Permission, Scheduled } from "./notifier";

export interface MemoryNotifier extends Notifier {
  setPermission(permission: Permission): void;
  /** Removes and returns what is due. */
  fireDue(now: number): Scheduled[];
  /** As if the notification was tapped. */
  open(id: string): void;
}

/** Keeps its list in memory. Tests read and fire it by hand; the browser's notifier builds on it. */
export function createMemoryNotifier(): MemoryNotifier {
  const waiting = new Map<string, Scheduled>();
  const listeners = new Set<(id: string) => void>();
  let permission: Permission = "granted";

  return {
    schedule: async (id, fireAt, title, body) => void waiting.set(id, { id, fireAt, title, body }),
    cancel: async (id) => void waiting.delete(id),
    permission: async () => permission,
    requestPermission: async () => permission,
    list: async () => [...waiting.values()],
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPermission(next) {
      permission = next;
    },
    fireDue(now) {
      const due = [...waiting.values()].filter(({ fireAt }) => fireAt <= now);
      for (const { id } of due) waiting.delete(id);
      return due;
    },
    open: (id) => listeners.forEach((listener) => listener(id)),
  };
}
