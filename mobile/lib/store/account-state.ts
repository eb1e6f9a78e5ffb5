import type { InstrumentId, Setting, User } from "@focus/core";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PatientCopy } from "./patient-copy";
import { inOrder, withWrites, type Write } from "./writes";

export interface Draft {
  /** Becomes the response's id, so that a draft makes one response at most. */
  id: string;
  patientId: string;
  instrument: InstrumentId;
  setting: Setting;
  /** The window that was open when it was begun. */
  scheduleId: string | null;
  /** The items answered so far, from the first. */
  answers: number[];
  startedAt: number;
}

export interface ChildLock {
  /** The patient whose child interface this device is in. */
  patientId: string | null;
  /** Kept here so that the lock holds even when the patient's record is gone. */
  pinHash: string | null;
  wrongTries: number;
  lockedUntil: number;
  /** The children who have been handed this device. Their prompts ring on it. */
  handedTo: string[];
  deviceUnlock: boolean;
}

export const NO_LOCK: ChildLock = {
  patientId: null,
  pinHash: null,
  wrongTries: 0,
  lockedUntil: 0,
  handedTo: [],
  deviceUnlock: false,
};

/** What is on disk for one user. */
export interface Saved {
  copies: Record<string, PatientCopy>;
  queue: Write[];
  drafts: Record<string, Draft>;
  lock: ChildLock;
}

export interface AccountState extends Saved {
  user: User;
  /** `copies` with the queue laid over them. */
  views: Record<string, PatientCopy>;
  /** Whether the list of patients has come from the server since the app opened. */
  listed: boolean;
  /** Whether the last attempt to sync failed. */
  unreachable: boolean;
}

export interface AccountStore extends Pick<
  StoreApi<AccountState>,
  "getState" | "getInitialState" | "subscribe"
> {
  update(change: Partial<Omit<AccountState, "views">>): void;
}

export const draftKey = (patientId: string, instrument: InstrumentId): string => `${patientId}/${instrument}`;

export function without<T>(all: Record<string, T>, key: string): Record<string, T> {
  const { [key]: _dropped, ...rest } = all;
  return rest;
}

/** The queue with one write added, replaced or (when `write` is null) removed. */
export const withQueued = (queue: readonly Write[], id: string, write: Write | null): Write[] =>
  [...queue.filter((each) => each.id !== id), ...(write ? [write] : [])].sort(inOrder);

const viewsOf = ({ copies, queue }: Saved): AccountState["views"] =>
  Object.fromEntries(Object.entries(copies).map(([id, copy]) => [id, withWrites(copy, queue)]));

export function createAccountStore(user: User, saved: Saved): AccountStore {
  const store = createStore<AccountState>(() => ({
    ...saved,
    user,
    views: viewsOf(saved),
    listed: false,
    unreachable: false,
  }));
  return {
    ...store,
    update(change) {
      const before = store.getState();
      const next = { ...before, ...change };
      const same = next.copies === before.copies && next.queue === before.queue;
      store.setState(same ? next : { ...next, views: viewsOf(next) });
    },
  };
}
