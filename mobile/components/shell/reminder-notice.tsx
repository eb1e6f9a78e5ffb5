import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useDeviceState, useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

/** Shown where a reminder is due but could not ring: asks for permission, or says that it was denied. */
export function ReminderNotice({ askOnly }: { askOnly?: boolean }): ReactNode {
  const { t } = useLanguage();
  const { reminders } = useRuntime();
  const permission = useStore(reminders.permission);
  const wanted = useDeviceState(({ preferences }) => preferences.reminders);

  if (wanted && permission === "undetermined") {
    return (
      <Notice tone="card" text={t("reminders.ask")}>
        <Button
          kind="link"
          icon="reminder"
          label={t("reminders.turnOn")}
          onPress={() => void reminders.askPermission()}
        />
      </Notice>
    );
  }
  if (!wanted || permission !== "denied" || askOnly) return null;
  return (
    <Notice tone="card" text={t("reminders.denied")}>
      {Platform.OS !== "web" && (
        <Button kind="link" label={t("reminders.openSettings")} onPress={() => void Linking.openSettings()} />
      )}
    </Notice>
  );
}
