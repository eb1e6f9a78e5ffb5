import { MINUTE_MS } from "@focus/core";
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { config } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { languageToolsFor } from "./language/language";
import { createReminders, type Reminders } from "./notifications/reminders";
import { onOtherTabWrite } from "./platform/host";
import { createDevice, type Device } from "./store/device";
import type { Ports } from "./store/ports";

const SYNC_EVERY_MS = 30_000;
const REPLAN_AFTER_MS = 500;

export interface Runtime {
  device: Device;
  reminders: Reminders;
  /** Moves each minute, on foreground and with each change, so that screens follow the time. */
  clock: StoreApi<number>;
  /** Opens the store and keeps it in step with the server, the clock and other tabs. Returns how to stop. */
  start(): () => void;
}

export function createRuntime(ports: Ports): Runtime {
  // The web app's content policy forbids compiling code at run time.
  config({ jitless: true });
  // Otherwise netinfo probes a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

  const device = createDevice(ports);
  const clock = createStore(() => ports.now());
  const reminders = createReminders(device, () => {
    const { t } = languageToolsFor(device.store.getState().preferences.language);
    return {
      window: { title: t("reminders.windowTitle"), body: t("reminders.windowBody") },
      prompt: { title: t("reminders.promptTitle"), body: t("reminders.promptBody") },
    };
  });
  const sync = (): void => void device.store.getState().account?.sync.run();

  function start(): () => void {
    let minute: ReturnType<typeof setTimeout> | undefined;
    let replan: ReturnType<typeof setTimeout> | undefined;
    let stopWatchingAccount: (() => void) | undefined;

    function tick(): void {
      clock.setState(ports.now(), true);
      clearTimeout(minute);
      minute = setTimeout(tick, MINUTE_MS - (ports.now() % MINUTE_MS));
      clearTimeout(replan);
      replan = setTimeout(() => void reminders.refresh(), REPLAN_AFTER_MS);
    }

    const stopWatchingDevice = device.store.subscribe(({ account }, before) => {
      tick();
      if (account === before.account) return;
      stopWatchingAccount?.();
      stopWatchingAccount = account?.store.subscribe(({ views, lock }, earlier) => {
        if (views !== earlier.views || lock !== earlier.lock) tick();
      });
      sync();
    });
    const foreground = AppState.addEventListener("change", (state) => {
      if (state !== "active") return void reminders.refresh();
      tick();
      sync();
    });
    const poll = setInterval(() => AppState.currentState !== "background" && sync(), SYNC_EVERY_MS);
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => isConnected && sync());
    const stopWatchingTabs = onOtherTabWrite((key) => void device.reload(key));
    void device.start();

    return () => {
      for (const stop of [stopWatchingDevice, stopWatchingAccount, stopWatchingNetwork, stopWatchingTabs])
        stop?.();
      foreground.remove();
      clearInterval(poll);
      clearTimeout(minute);
      clearTimeout(replan);
      device.store.getState().account?.sync.stop();
    };
  }

  return { device, reminders, clock, start };
}
