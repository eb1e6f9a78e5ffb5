import { ITEM_COUNT } from "@focus/core";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { settingOptions } from "@/components/forms/options";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Choices } from "@/components/ui/choices";
import { Labelled } from "@/components/ui/input";
import { Pile } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Hint, Text } from "@/components/ui/text";
import { Toggle } from "@/components/ui/toggle";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAvailability, useDraft } from "@/lib/hooks/use-questionnaire";
import { useAccount, useDeviceState, useNow, useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";
import type { Draft } from "@/lib/store/account-state";
import { isStale } from "@/lib/store/drafts";
import { nextChanceText } from "./window-card";

export function StartPage({ onStart }: { onStart(draft: Draft): void }): ReactNode {
  const tools = useLanguage();
  const { t, format } = tools;
  const { view, me } = usePatient();
  const { questionnaires } = useAccount();
  const { device } = useRuntime();
  const autoAdvance = useDeviceState(({ preferences }) => preferences.autoAdvance);
  const availability = useAvailability();
  const saved = useDraft();
  const now = useNow();
  const [setting, setSetting] = useState(saved?.setting ?? me.setting);
  const { id, name, instrument } = view.patient;
  const canBegin = Boolean(availability.open) || availability.manual;
  const begin = (): void => onStart(questionnaires.begin(view, setting));

  return (
    <Screen title={t("questionnaire.title")} back={patientHref(id)}>
      <Card>
        <Pile gap={6}>
          <Text kind="question" level={2}>
            {me.isPatient ? t("questionnaire.aboutYou") : t("questionnaire.aboutName", { name })}
          </Text>
          <Text colour="quiet">{t("questionnaire.intro", { total: ITEM_COUNT, instrument })}</Text>
        </Pile>
        <Labelled label={t("questionnaire.where")}>
          <Choices
            label={t("questionnaire.where")}
            options={settingOptions(t)}
            value={setting}
            onChange={setSetting}
          />
        </Labelled>
        <Toggle
          label={t("questionnaire.autoAdvance")}
          value={autoAdvance}
          onChange={(value) => void device.prefer({ autoAdvance: value })}
        />
        <Hint>{t("readers.results")}</Hint>
      </Card>
      {saved ? (
        <>
          <Notice
            text={t("questionnaire.begun", {
              done: saved.answers.length,
              total: ITEM_COUNT,
              date: format.date(saved.startedAt),
            })}
          />
          <Button
            kind="filled"
            label={t("questionnaire.continue")}
            onPress={() => onStart({ ...saved, setting })}
          />
          {canBegin && isStale(saved, now) && <Button label={t("questionnaire.afresh")} onPress={begin} />}
        </>
      ) : canBegin ? (
        <Button kind="filled" label={t("questionnaire.start")} onPress={begin} />
      ) : (
        <Notice
          title={t("window.done")}
          icon="check"
          tone="good"
          text={nextChanceText(tools, availability)}
        />
      )}
      <Button kind="link" label={t("about.title")} onPress={() => router.push("/about")} />
    </Screen>
  );
}
