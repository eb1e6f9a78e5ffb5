import Constants from "expo-constants";
import { useState, type ReactNode } from "react";
import { DeviceUnlockToggle } from "@/components/child/device-unlock";
import { ReminderNotice } from "@/components/shell/reminder-notice";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Choices } from "@/components/ui/choices";
import { Labelled } from "@/components/ui/input";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { ConfirmSheet, Sheet } from "@/components/ui/sheet";
import { Hint } from "@/components/ui/text";
import { Toggle } from "@/components/ui/toggle";
import { useAccountState, useDeviceState, useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { DeleteAccount, NameForm, PasswordForm } from "./account-forms";
import { LanguageChoice } from "./language-choice";

const SCHEMES = ["system", "light", "dark"] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useLanguage();
  const { device } = useRuntime();
  const preferences = useDeviceState((state) => state.preferences);
  const user = useAccountState((state) => state.user);
  const unsent = useAccountState(({ queue }) => queue.length);
  const [sheet, setSheet] = useState<"name" | "password" | "signOut" | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Screen title={t("settings.title")} back="/">
      <Card title={t("settings.device")}>
        <Labelled label={t("settings.language")}>
          <LanguageChoice />
        </Labelled>
        <Labelled label={t("settings.theme")}>
          <Choices
            look="segments"
            label={t("settings.theme")}
            options={SCHEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={preferences.scheme ?? "system"}
            onChange={(value) => void device.prefer({ scheme: value === "system" ? null : value })}
          />
        </Labelled>
        <Toggle
          label={t("settings.notifications")}
          hint={t("settings.notificationsHint")}
          value={preferences.reminders}
          onChange={(reminders) => void device.prefer({ reminders })}
        />
        <ReminderNotice />
        <DeviceUnlockToggle />
      </Card>
      <Card title={t("settings.account")} gap={8}>
        <Hint>{user.email}</Hint>
        <Row
          icon="person"
          title={t("field.name")}
          detail={user.displayName}
          onPress={() => setSheet("name")}
        />
        <Row icon="password" title={t("password.change")} onPress={() => setSheet("password")} />
      </Card>
      <Button
        icon="signOut"
        label={t("settings.signOut")}
        onPress={() => (unsent > 0 ? setSheet("signOut") : void device.signOut())}
      />
      <DeleteAccount />
      <Hint centred>{t("settings.version", { version: Constants.expoConfig?.version })}</Hint>

      {sheet === "name" && (
        <Sheet title={t("settings.yourName")} onClose={close}>
          <NameForm onSaved={close} />
        </Sheet>
      )}
      {sheet === "password" && (
        <Sheet title={t("password.change")} onClose={close}>
          <PasswordForm askCurrent onSaved={close} />
        </Sheet>
      )}
      {sheet === "signOut" && (
        <ConfirmSheet
          title={t("settings.signOut")}
          text={t("settings.unsent", { count: unsent })}
          confirm={t("settings.signOutAnyway")}
          onConfirm={device.signOut}
          onClose={close}
        />
      )}
    </Screen>
  );
}
