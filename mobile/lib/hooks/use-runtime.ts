import { useIsFocused } from "@react-navigation/native";
import { createContext, useCallback, useContext, useSyncExternalStore } from "react";
import { useStore, type StoreApi } from "zustand";
import type { Runtime } from "../runtime";
import type { Account } from "../store/account";
import type { AccountState } from "../store/account-state";
import type { DeviceState } from "../store/device";

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function provided<T>(value: T | null | undefined, name: string): T {
  if (value === null || value === undefined) throw new Error(`Used outside ${name}`);
  return value;
}

export const useRuntime = (): Runtime => provided(useContext(RuntimeContext), "RuntimeContext");

export const useDeviceState = <T>(pick: (state: DeviceState) => T): T =>
  useStore(useRuntime().device.store, pick);

export const useAccount = (): Account => provided(useContext(AccountContext), "AccountContext");

/**
 * A screen that is behind another stops following the store, and catches up when it returns to the front.
 * Only a change that `wakes` it reaches it meanwhile.
 */
function useWhileInFront<S, T>(
  store: Pick<StoreApi<S>, "getState" | "subscribe">,
  pick: (state: S) => T,
  wakes?: (state: S, before: S) => boolean,
): T {
  const inFront = useIsFocused();
  const subscribe = useCallback(
    (redraw: () => void) =>
      store.subscribe((state, before) => (inFront || wakes?.(state, before)) && redraw()),
    [store, inFront, wakes],
  );
  return useSyncExternalStore(subscribe, () => pick(store.getState()));
}

const losesPatient = ({ views }: AccountState, before: AccountState): boolean =>
  views !== before.views && Object.keys(before.views).some((id) => !views[id]);

export const useAccountState = <T>(pick: (state: AccountState) => T): T =>
  useWhileInFront(useAccount().store, pick, losesPatient);

export const useNow = (): number => useWhileInFront(useRuntime().clock, (now) => now);
