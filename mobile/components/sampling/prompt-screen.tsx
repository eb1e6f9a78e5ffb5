import {
  answerFields,
  programmeState,
  promptStatus,
  RATINGS,
  type AnswerFields,
  type Prompt,
} from "@focus/core";
import type { ReactNode } from "react";
import { HandOver } from "@/components/child/hand-over";
import { ChoiceField, TextField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { MissingScreen } from "@/components/shell/missing";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty";
import { Screen } from "@/components/ui/screen";
import { Hint } from "@/components/ui/text";
import { useForm } from "@/lib/hooks/use-form";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount, useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { feelSuccess } from "@/lib/platform/haptics";
import { goBack, patientHref } from "@/lib/routes";
import { isAnsweredBy } from "@/lib/store/selectors";
import { useTheme } from "@/lib/theme/theme";
import { activityOptions, ratingOptions } from "./prompt-options";

export function PromptScreen({ promptId }: { promptId: string }): ReactNode {
  const { t } = useLanguage();
  const { child } = useTheme();
  const { view, me, manages } = usePatient();
  const now = useNow();
  const back = child ? "/child" : patientHref(view.patient.id);
  const prompt = view.prompts.find(({ id }) => id === promptId);
  const programme = view.programmes.find(({ id }) => id === prompt?.programmeId);
  if (!prompt || !programme)
    return <MissingScreen title={t("prompt.title")} text={t("prompt.closed.missed")} back={back} />;

  const answered = view.answers.some((answer) => answer.promptId === promptId);
  const status =
    programmeState(programme, now) === "cancelled" && !answered
      ? "missed"
      : promptStatus(prompt, answered, now);
  const mine = isAnsweredBy(programme, { userId: me.userId, child });
  return (
    <Screen title={t("prompt.title")} back={back}>
      {status === "open" && mine ? (
        <PromptForm prompt={prompt} onSaved={() => goBack(back)} />
      ) : (
        <>
          <Empty
            icon={answered ? "check" : "clock"}
            text={t(status === "open" ? "prompt.notYours" : `prompt.closed.${status}`)}
          />
          {status === "open" && programme.byChild && manages && <HandOver />}
          <Button label={t("common.close")} onPress={() => goBack(back)} />
        </>
      )}
    </Screen>
  );
}

function PromptForm({ prompt, onSaved }: { prompt: Prompt; onSaved(): void }): ReactNode {
  const { t } = useLanguage();
  const { child } = useTheme();
  const { entries } = useAccount();
  const { view, me } = usePatient();
  const form = useForm({
    schema: answerFields,
    defaults: { note: "" } as AnswerFields,
    keepAs: prompt.id,
    save: (fields) => entries.answerPrompt(prompt, fields).then(feelSuccess).then(onSaved),
  });
  return (
    <>
      {!child && !me.isPatient && <Hint>{t("prompt.about", { name: view.patient.name })}</Hint>}
      <Card gap={20}>
        <ChoiceField
          form={form}
          name="activity"
          look={child ? "pictures" : "chips"}
          label={t(child ? "prompt.child.activity" : "prompt.activity")}
          options={activityOptions(t, child)}
        />
        {RATINGS.map((rating) => (
          <ChoiceField
            key={rating}
            form={form}
            name={rating}
            look="boxes"
            label={t(child ? `prompt.child.${rating}` : `rating.${rating}`)}
            hint={child ? undefined : t(`prompt.ends.${rating}`)}
            options={ratingOptions(t, rating, child)}
          />
        ))}
        {!child && (
          <TextField form={form} name="note" label={t("field.note")} hint={t("common.optional")} multiline />
        )}
        <Hint>{t(child ? "readers.childPrompt" : "readers.prompt")}</Hint>
      </Card>
      <Submit form={form} label={t("questionnaire.submit")} icon={child ? "check" : undefined} />
    </>
  );
}
