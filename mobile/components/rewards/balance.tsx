import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";
import { useTheme } from "@/lib/theme/theme";

export function Balance({ opensRewards }: { opensRewards?: boolean }): ReactNode {
  const { t } = useLanguage();
  const { child } = useTheme();
  const { view, manages } = usePatient();
  const { id, pointsBalance } = view.patient;
  const asked = manages ? view.redemptions.filter(({ state }) => state === "requested").length : 0;
  const detail =
    asked > 0 ? `${t("tabs.rewards")} · ${t("rewards.toDecide", { number: asked })}` : t("tabs.rewards");
  const open = (): void => router.navigate(child ? "/child/rewards" : patientHref(id, "rewards"));
  return (
    <Card>
      <Row
        icon="points"
        title={t("points.count", { count: pointsBalance })}
        {...(opensRewards && { detail, onPress: open })}
      />
    </Card>
  );
}
