import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Runtime } from "../runtime";
import type { Account } from "../store/account";
import type { AccountState } from "../store/account-state";
import type { DeviceState } from "../store/device";

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function provided<T>(value: T | null, name: string): T {
  if (value === null) throw new Error(`Used outside ${name}`);
  return value;
}

export const useRuntime = (): Runtime => provided(useContext(RuntimeContext), "RuntimeContext");

export const useDeviceState = <T>(pick: (state: DeviceState) => T): T =>
  useStore(useRuntime().device.store, pick);

export const useAccount = (): Account => provided(useContext(AccountContext), "AccountContext");

export const useAccountState = <T>(pick: (state: AccountState) => T): T => useStore(useAccount().store, pick);

export const useNow = (): number => useStore(useRuntime().clock);
