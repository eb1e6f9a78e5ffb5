import type { ReactNode } from "react";
import { PatientContext } from "@/lib/hooks/use-patient";
import { useAccountState } from "@/lib/hooks/use-runtime";
import { membershipOf } from "@/lib/store/selectors";
import { useTheme } from "@/lib/theme/theme";

interface Props {
  id: string;
  /** Shown when the device does not hold this patient. */
  missing: ReactNode;
  children: ReactNode;
}

export function PatientProvider({ id, missing, children }: Props): ReactNode {
  const { child } = useTheme();
  const view = useAccountState(({ views }) => (Object.hasOwn(views, id) ? views[id] : undefined));
  const userId = useAccountState(({ user }) => user.id);
  const me = view && membershipOf(view, userId);
  if (!view || !me) return missing;
  return (
    <PatientContext value={{ view, me, manages: me.role === "owner" && !child }}>{children}</PatientContext>
  );
}
