import { ITEM_COUNT, localDate, type Availability } from "@focus/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAvailability, useDraft } from "@/lib/hooks/use-questionnaire";
import { useLanguage, type LanguageTools } from "@/lib/language/language";

/** When answering is next possible: at the next window, or on Monday if that comes first. */
export function nextChanceText(
  { t, format }: LanguageTools,
  { upcoming, manual, nextWeek }: Availability,
): string {
  const start = upcoming[0]?.windowStart;
  const window = start && t("window.next", { when: format.dayAndTime(start) });
  if (manual) return [window, t("window.manual")].filter(Boolean).join(" ");
  if (window && localDate(start) < nextWeek) return window;
  return [t("window.again", { date: format.weekdayAndDate(nextWeek) }), window].filter(Boolean).join(" ");
}

/** Where this week's questionnaire stands. With `pendingOnly`, it shows only when one is waiting. */
export function WindowCard({ pendingOnly }: { pendingOnly?: boolean }): ReactNode {
  const tools = useLanguage();
  const { t, format } = tools;
  const { id } = usePatient().view.patient;
  const availability = useAvailability();
  const draft = useDraft();
  const { open, manual } = availability;
  const answerNow = (
    <Button
      kind={open ? "filled" : "plain"}
      label={t("window.answerNow")}
      onPress={() => router.push(`/p/${id}/questionnaire`)}
    />
  );

  if (draft) {
    return (
      <Notice
        tone="amber"
        icon="questionnaire"
        title={t("window.begun")}
        text={t("window.answeredSoFar", { done: draft.answers.length, total: ITEM_COUNT })}
      >
        <Button
          kind="filled"
          label={t("questionnaire.continue")}
          onPress={() => router.push(`/p/${id}/questionnaire?resume=1`)}
        />
      </Notice>
    );
  }
  if (open) {
    return (
      <Notice
        tone="amber"
        icon="questionnaire"
        title={t("window.open")}
        text={t("window.until", { when: format.dayAndTime(open.windowEnd) })}
      >
        {answerNow}
      </Notice>
    );
  }
  if (pendingOnly) return null;
  return (
    <Notice
      tone="card"
      icon="clock"
      title={t(manual ? "window.none" : "window.done")}
      text={nextChanceText(tools, availability)}
    >
      {manual && answerNow}
    </Notice>
  );
}
