import type { ReactNode } from "react";
import { HandOver } from "@/components/child/hand-over";
import { RecentNotes } from "@/components/notes/recent-notes";
import { WindowCard } from "@/components/questionnaire/window-card";
import { Balance } from "@/components/rewards/balance";
import { PromptCard } from "@/components/sampling/prompt-card";
import { ReminderNotice } from "@/components/shell/reminder-notice";
import { TabScreen } from "@/components/shell/tab-screen";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";
import { useTheme } from "@/lib/theme/theme";
import { TodayTasks } from "./today-tasks";

export function TodayScreen(): ReactNode {
  const { t } = useLanguage();
  const { child } = useTheme();
  const { view, me, manages } = usePatient();
  return (
    <TabScreen title={t("tabs.today")}>
      <PromptCard />
      {!child && <WindowCard pendingOnly />}
      <TodayTasks />
      <Balance opensRewards />
      {manages && view.patient.childMode && <HandOver />}
      {!child && me.answersWeekly && <ReminderNotice />}
      {!child && <RecentNotes />}
    </TabScreen>
  );
}
