import { isRunning, programmeState, type Programme } from "@focus/core";
import { useState, type ReactNode } from "react";
import { ReminderNotice } from "@/components/shell/reminder-notice";
import { TabScreen } from "@/components/shell/tab-screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty";
import { Row } from "@/components/ui/row";
import { useMemberName } from "@/lib/hooks/use-member-name";
import { usePatient } from "@/lib/hooks/use-patient";
import { useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { ExactAlarmsNotice } from "./exact-alarms-notice";
import { ProgrammeDetail } from "./programme-detail";
import { PromptCard } from "./prompt-card";
import { StartSheet } from "./start-sheet";

export function SamplingScreen(): ReactNode {
  const { t, format } = useLanguage();
  const { view, me, manages } = usePatient();
  const nameOf = useMemberName();
  const now = useNow();
  const [starting, setStarting] = useState(false);
  const [chosen, setChosen] = useState<string | null>(null);
  const programmes = [...view.programmes].sort(
    (a, b) => Number(isRunning(b, now)) - Number(isRunning(a, now)) || b.startDate.localeCompare(a.startDate),
  );
  const shown = programmes.find(({ id }) => id === chosen) ?? programmes[0];
  const ringsHere = programmes.some(
    (each) => isRunning(each, now) && (each.byChild ? manages : each.respondentId === me.userId),
  );

  const titleOf = ({ startDate }: Programme): string => t("sampling.from", { date: format.date(startDate) });
  const detailOf = (each: Programme): string =>
    `${each.byChild ? view.patient.name : nameOf(each.respondentId)} · ${t(`sampling.state.${programmeState(each, now)}`)}`;

  return (
    <TabScreen title={t("tabs.sampling")}>
      <PromptCard />
      {ringsHere && <ReminderNotice />}
      {ringsHere && <ExactAlarmsNotice />}
      {shown ? (
        <ProgrammeDetail key={shown.id} programme={shown} title={titleOf(shown)} detail={detailOf(shown)} />
      ) : (
        <Card>
          <Empty
            icon="sampling"
            title={t("sampling.emptyTitle")}
            text={t(manages ? "sampling.empty" : "sampling.emptyForHelper")}
          />
        </Card>
      )}
      {manages && (
        <Button
          kind={shown ? "plain" : "filled"}
          icon="add"
          label={t("sampling.start")}
          onPress={() => setStarting(true)}
        />
      )}
      {programmes.length > 1 && (
        <Card title={t("sampling.others")} gap={10}>
          {programmes
            .filter((each) => each !== shown)
            .map((each) => (
              <Row
                key={each.id}
                icon="sampling"
                title={titleOf(each)}
                detail={detailOf(each)}
                onPress={() => setChosen(each.id)}
              />
            ))}
        </Card>
      )}
      {starting && <StartSheet onStarted={setChosen} onClose={() => setStarting(false)} />}
    </TabScreen>
  );
}
