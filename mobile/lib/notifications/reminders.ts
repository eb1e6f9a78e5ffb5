import { createStore, type StoreApi } from "zustand/vanilla";
import type { Device } from "../store/device";
import type { Permission } from "./notifier";
import { applyPlan, planReminders, type ReminderTexts } from "./planner";

export interface Reminders {
  /** Null until it has been read. */
  permission: StoreApi<Permission | null>;
  /** Brings the notifier in line with the store. With nobody signed in, it clears everything. */
  refresh(): Promise<void>;
  askPermission(): Promise<void>;
}

/** The one planner of this device. */
export function createReminders({ ports, store }: Device, texts: () => ReminderTexts): Reminders {
  const { notifier } = ports;
  const permission = createStore<Permission | null>(() => null);
  let last = Promise.resolve();

  async function replan(): Promise<void> {
    const { account, preferences, phase } = store.getState();
    if (phase !== "ready") return;
    permission.setState(await notifier.permission(), true);
    const ringing = account && preferences.reminders && permission.getState() === "granted";
    const plan = ringing ? planReminders(account.store.getState(), texts(), ports.now()) : [];
    await applyPlan(notifier, plan, ports.now());
  }

  // A failure is made good by the next refresh, since each one compares the whole plan.
  const refresh = (): Promise<void> => (last = last.then(replan).catch(() => undefined));

  return {
    permission,
    refresh,
    async askPermission() {
      await notifier.requestPermission();
      await refresh();
    },
  };
}
