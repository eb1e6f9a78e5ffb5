import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useLanguage } from "@/lib/language/language";

const ANDROID_12 = 31;

/** Without this permission Android may ring an hour late, which is longer than a prompt lives. */
export function ExactAlarmsNotice(): ReactNode {
  const { t } = useLanguage();
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12) return null;
  return (
    <Notice tone="card" text={t("reminders.exact")}>
      <Button
        kind="link"
        label={t("reminders.openExact")}
        onPress={() => void Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")}
      />
    </Notice>
  );
}
