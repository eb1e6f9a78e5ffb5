import type { Membership } from "@focus/core";
import { createContext, useContext } from "react";
import type { PatientCopy } from "../store/patient-copy";
import { membershipOf } from "../store/selectors";
import { useTheme } from "../theme/theme";
import { provided, useAccount, useAccountState } from "./use-runtime";

export interface PatientScope {
  view: PatientCopy;
  me: Membership;
  /** Whether an owner's controls are shown. They never are in child mode. */
  manages: boolean;
}

/** The id of a patient that the device holds. */
export const PatientContext = createContext<string | null>(null);

export function usePatient(): PatientScope {
  const id = provided(useContext(PatientContext), "PatientContext");
  const { child } = useTheme();
  const userId = useAccount().store.getState().user.id;
  const view = provided(
    useAccountState(({ views }) => views[id]),
    "PatientProvider",
  );
  const me = provided(membershipOf(view, userId), "PatientProvider");
  return { view, me, manages: me.role === "owner" && !child };
}
