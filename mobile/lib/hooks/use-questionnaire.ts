import { availabilityOf, type Availability } from "@focus/core";
import type { Draft } from "../store/account-state";
import { draftFor } from "../store/drafts";
import { usePatient } from "./use-patient";
import { useAccountState, useNow } from "./use-runtime";

export function useAvailability(): Availability {
  const { view, me } = usePatient();
  return availabilityOf(me.userId, view, useNow());
}

export function useDraft(): Draft | undefined {
  const { view } = usePatient();
  const now = useNow();
  return useAccountState(({ drafts }) => draftFor(drafts, view, now));
}
