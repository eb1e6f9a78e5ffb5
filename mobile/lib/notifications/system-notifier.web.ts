import { createMemoryNotifier } from "./memory-notifier";
import type { Notifier, Permission } from "./notifier";

const CHECK_EVERY_MS = 1000;

/** Browsers cannot schedule, so this shows each notification when its time comes, while the app is open. */
export function createSystemNotifier(): Notifier {
  const memory = createMemoryNotifier();
  const shown = new Map<string, Notification>();
  // Safari on iPhones has no Notification.
  const supported = typeof Notification !== "undefined";
  const named = (answer: NotificationPermission): Permission =>
    answer === "default" ? "undetermined" : answer;

  setInterval(() => {
    for (const { id, title, body } of memory.fireDue(Date.now())) {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        window.focus();
        memory.open(id);
      };
      shown.set(id, notification);
    }
  }, CHECK_EVERY_MS);

  return {
    ...memory,
    permission: async () => (supported ? named(Notification.permission) : "denied"),
    requestPermission: async () => (supported ? named(await Notification.requestPermission()) : "denied"),
    async list() {
      const fired = [...shown].map(([id, { title, body }]) => ({ id, title, body, fireAt: 0 }));
      return [...fired, ...(await memory.list())];
    },
    cancel(id) {
      shown.get(id)?.close();
      shown.delete(id);
      return memory.cancel(id);
    },
  };
}
