import { useDeferredValue, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { WindowCard } from "@/components/questionnaire/window-card";
import { ReminderNotice } from "@/components/shell/reminder-notice";
import { TabHeading } from "@/components/shell/tab-screen";
import { Empty } from "@/components/ui/empty";
import { Pile } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { Frame, useScreenStyles } from "@/components/ui/screen";
import { Hint, Text } from "@/components/ui/text";
import { useMemberName } from "@/lib/hooks/use-member-name";
import { usePatient } from "@/lib/hooks/use-patient";
import { useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { AcrossSettings } from "./across-settings";
import { historyOf, latestByRespondent, listSeries, missedWindows, type HistoryEntry } from "./history";
import { HistoryRow } from "./history-row";
import { TrendCard } from "./trend-card";

const renderEntry = ({ item }: { item: HistoryEntry }): ReactElement => <HistoryRow entry={item} />;

export function AssessmentsScreen(): ReactNode {
  const { column, content } = useScreenStyles();
  const { t } = useLanguage();
  const { view, me } = usePatient();
  const nameOf = useMemberName();
  const [chosen, setChosen] = useState<string | null>(null);
  // The chart is painted first; what lies below it follows.
  const whole = useDeferredValue(true, false);
  const missed = missedWindows(view.schedules, view.responses, useNow());
  const all = listSeries(view.responses, missed, view.patient.instrument, me.userId);
  const series = all.find(({ key }) => key === chosen) ?? all[0];
  const latest = latestByRespondent(all);

  const header = (
    <Pile gap={16}>
      <TabHeading title={t("tabs.assessments")} />
      <WindowCard />
      {me.answersWeekly && <ReminderNotice />}
      {view.cursor === null && <Notice text={t("result.historyPending")} />}
      {series ? (
        <>
          <TrendCard all={all} series={series} onChoose={setChosen} />
          {whole && latest.length > 1 && <AcrossSettings latest={latest} />}
          {whole && (
            <Pile gap={0}>
              <Text kind="heading" level={2}>
                {t("assessments.history")}
              </Text>
              <Hint>{`${nameOf(series.respondentId)} · ${series.instrument}`}</Hint>
            </Pile>
          )}
        </>
      ) : (
        view.cursor !== null && (
          <Empty icon="assessments" title={t("assessments.emptyTitle")} text={t("assessments.empty")} />
        )
      )}
    </Pile>
  );

  return (
    <Frame title={t("tabs.assessments")} aboveTabs>
      <FlatList
        data={whole && series ? historyOf(series, missed) : []}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        initialNumToRender={4}
        maxToRenderPerBatch={6}
        windowSize={5}
        contentContainerStyle={[column, content, styles.rows]}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0 } });
