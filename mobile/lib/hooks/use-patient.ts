import type { Membership } from "@focus/core";
import { createContext, useContext } from "react";
import type { PatientCopy } from "../store/patient-copy";
import { provided } from "./use-runtime";

export interface PatientScope {
  view: PatientCopy;
  me: Membership;
  /** Whether an owner's controls are shown. They never are in child mode. */
  manages: boolean;
}

export const PatientContext = createContext<PatientScope | null>(null);

export const usePatient = (): PatientScope => provided(useContext(PatientContext), "PatientContext");
