import { isRunning, RATINGS, summarisePeriods, type Programme, type SamplingAnswer } from "@focus/core";
import { useState, type ReactNode } from "react";
import { PeriodChart } from "@/components/charts/period-chart";
import { PromptGrid } from "@/components/charts/prompt-grid";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Loading } from "@/components/ui/empty";
import { Problem } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Hint } from "@/components/ui/text";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount, useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { errorText } from "@/lib/language/messages";
import { activityText } from "./prompt-options";
import { useProgrammeRecords } from "./use-programme-records";

export function ProgrammeDetail({
  programme,
  title,
  detail,
}: {
  programme: Programme;
  title: string;
  detail: string;
}): ReactNode {
  const { t } = useLanguage();
  const { requests } = useAccount();
  const { manages } = usePatient();
  const now = useNow();
  const records = useProgrammeRecords(programme);

  return (
    <>
      <Card title={title} gap={12}>
        <Hint>{detail}</Hint>
        {!records ? (
          <Loading />
        ) : "error" in records ? (
          <Problem text={errorText(t, records.error)} />
        ) : (
          <PromptGrid startDate={programme.startDate} {...records} now={now} />
        )}
        {manages && isRunning(programme, now) && (
          <ConfirmButton
            label={t("sampling.cancel")}
            text={t("sampling.cancelText")}
            confirm={t("sampling.cancelConfirm")}
            onConfirm={() => requests.update("programmes", programme, { state: "cancelled" })}
          />
        )}
      </Card>
      {records && "answers" in records && records.answers.length > 0 && (
        <Card title={t("sampling.summary")}>
          <PeriodChart periods={summarisePeriods(records.prompts, records.answers)} />
          <Answers answers={records.answers} />
        </Card>
      )}
    </>
  );
}

function Answers({ answers }: { answers: readonly SamplingAnswer[] }): ReactNode {
  const { t, format } = useLanguage();
  const [shown, setShown] = useState(false);
  const newestFirst = [...answers].sort((a, b) => b.answeredAt.localeCompare(a.answeredAt));
  return (
    <>
      <Button
        label={t(shown ? "result.showFewer" : "sampling.showAnswers")}
        onPress={() => setShown(!shown)}
      />
      {shown &&
        newestFirst.map((answer) => {
          const ratings = RATINGS.map((rating) => `${t(`rating.${rating}`)} ${answer[rating]}`).join(" · ");
          return (
            <Row
              key={answer.id}
              title={`${format.dayAndTime(answer.answeredAt)} · ${activityText(t, answer.activity)}`}
              detail={[ratings, answer.note].filter(Boolean).join("\n")}
            />
          );
        })}
    </>
  );
}
