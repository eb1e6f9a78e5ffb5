import type { ReactNode } from "react";
import { PatientContext } from "@/lib/hooks/use-patient";
import { useAccountState } from "@/lib/hooks/use-runtime";
import { membershipOf } from "@/lib/store/selectors";

interface Props {
  id: string;
  /** Shown when the device does not hold this patient. */
  missing: ReactNode;
  children: ReactNode;
}

export function PatientProvider({ id, missing, children }: Props): ReactNode {
  const held = useAccountState(({ views, user }) => {
    const view = Object.hasOwn(views, id) ? views[id] : undefined;
    return Boolean(view && membershipOf(view, user.id));
  });
  return held ? <PatientContext value={id}>{children}</PatientContext> : missing;
}
