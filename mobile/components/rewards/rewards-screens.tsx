import type { ReactNode } from "react";
import { SyncMark } from "@/components/shell/sync-mark";
import { TabScreen } from "@/components/shell/tab-screen";
import { Screen } from "@/components/ui/screen";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";
import { RewardsList } from "./rewards-list";

export function RewardsScreen(): ReactNode {
  const { t } = useLanguage();
  const { id } = usePatient().view.patient;
  return (
    <Screen title={t("tabs.rewards")} back={patientHref(id, "tasks")} end={<SyncMark />}>
      <RewardsList />
    </Screen>
  );
}

export function ChildRewardsScreen(): ReactNode {
  const { t } = useLanguage();
  return (
    <TabScreen title={t("tabs.rewards")}>
      <RewardsList />
    </TabScreen>
  );
}
