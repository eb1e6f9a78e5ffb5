import { router } from "expo-router";
import type { ReactNode } from "react";
import { NotHere } from "@/components/shell/missing";
import { PatientProvider } from "@/components/shell/patient-provider";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useAccountState } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { ThemeContext, themeFor, useTheme } from "@/lib/theme/theme";

/** The child's theme and record. If the record is gone the device stays locked, with the way to the PIN. */
export function ChildScope({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLanguage();
  const { scheme } = useTheme();
  const id = useAccountState(({ lock }) => lock.patientId);
  if (id === null) return null;

  const missing = (
    <Screen title={t("tabs.today")}>
      <NotHere text={t("child.missing")} />
      <Button icon="lock" label={t("child.exit")} onPress={() => router.push("/child/exit")} />
    </Screen>
  );
  return (
    <ThemeContext value={themeFor(scheme, true)}>
      <PatientProvider id={id} missing={missing}>
        {children}
      </PatientProvider>
    </ThemeContext>
  );
}
