import { compareSubscale, previousOf, SUBSCALES, type AssessmentResponse } from "@focus/core";
import { router } from "expo-router";
import { useDeferredValue, useMemo, type ReactNode } from "react";
import { MissingScreen } from "@/components/shell/missing";
import { ReminderNotice } from "@/components/shell/reminder-notice";
import { SyncMark } from "@/components/shell/sync-mark";
import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Line, Pile } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Hint, Text } from "@/components/ui/text";
import { useMemberName } from "@/lib/hooks/use-member-name";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { goBack, patientHref } from "@/lib/routes";
import { ItemChanges } from "./item-changes";
import { Scales } from "./scales";
import { ScoreTiles } from "./score-tiles";
import { summaryOf } from "./summary";

interface Props {
  responseId: string;
  /** Stands for the response until it is submitted. */
  preview?: AssessmentResponse;
}

export function ResultScreen({ responseId, preview }: Props): ReactNode {
  const { t } = useLanguage();
  const { view } = usePatient();
  const response = preview ?? view.responses.find(({ id }) => id === responseId);
  if (response) return <Result response={response} hidden={Boolean(preview)} />;
  return (
    <MissingScreen
      title={t("result.title")}
      text={t("result.missing")}
      back={patientHref(view.patient.id, "assessments")}
    />
  );
}

function Result({ response, hidden }: { response: AssessmentResponse; hidden: boolean }): ReactNode {
  const tools = useLanguage();
  const { t, format } = tools;
  const { view, me, manages } = usePatient();
  const { questionnaires } = useAccount();
  const nameOf = useMemberName();
  // The scores are painted first; what lies below them follows a frame later.
  const whole = useDeferredValue(!hidden, false);
  const back = patientHref(view.patient.id, "assessments");
  const own = response.respondentId === me.userId;
  const previous = previousOf(response, view.responses);
  const historyPending = !previous && view.cursor === null;
  // Submitting and syncing replace the record. While its answers stay, the scores are not drawn again.
  const { instrument, answers } = response;
  const answered = useMemo(() => ({ instrument, answers }), [instrument, answers]);
  const comparisons = useMemo(
    () => SUBSCALES.map((subscale) => compareSubscale(answered, previous, subscale)),
    [answered, previous],
  );
  const previousDate = previous ? format.date(previous.submittedAt) : null;
  const facts = [
    format.date(response.submittedAt),
    nameOf(response.respondentId),
    t(`setting.${response.setting}`),
    instrument,
  ];

  async function remove(): Promise<void> {
    await questionnaires.removeResult(response);
    goBack(back);
  }

  return (
    <Screen title={t("result.title")} back={back} end={<SyncMark />}>
      <Pile gap={2}>
        <Text kind="strong">{view.patient.name}</Text>
        <Hint>{facts.join(" · ")}</Hint>
      </Pile>
      <ScoreTiles instrument={instrument} comparisons={comparisons} previousDate={previousDate} />
      <Notice
        tone="amber"
        icon="info"
        title={t(previous || historyPending ? "result.inShort" : "result.noEarlier")}
        text={historyPending ? t("result.historyPending") : summaryOf(tools, comparisons, previousDate)}
      >
        {previous && previous.setting !== response.setting && (
          <Text kind="small">{t("result.otherSetting", { setting: t(`setting.${previous.setting}`) })}</Text>
        )}
        {previous?.wording && response.wording && previous.wording !== response.wording && (
          <Text kind="small">{t("result.otherWording")}</Text>
        )}
      </Notice>
      <Hint>{t("result.caution")}</Hint>
      {whole && (
        <>
          <Scales instrument={instrument} comparisons={comparisons} previousDate={previousDate} />
          <ItemChanges response={answered} previous={previous} />
          {own && me.answersWeekly && <ReminderNotice askOnly />}
          <Button kind="filled" label={t("common.done")} onPress={() => goBack(back)} />
          <Line spread>
            <Button kind="link" label={t("about.title")} onPress={() => router.push("/about")} />
            {(own || manages) && (
              <ConfirmButton
                label={t("result.delete")}
                text={t("result.deleteText")}
                confirm={t("common.delete")}
                onConfirm={remove}
              />
            )}
          </Line>
        </>
      )}
    </Screen>
  );
}
