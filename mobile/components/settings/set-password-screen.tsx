import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAccountState, useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { PasswordForm } from "./account-forms";

/** Follows a sign-in by e-mail. It can be skipped only by an account that has a password. */
export function SetPasswordScreen(): ReactNode {
  const { t } = useLanguage();
  const { device } = useRuntime();
  const hasPassword = useAccountState(({ user }) => user.hasPassword);
  const finish = (): void => device.store.setState({ byMail: false });
  return (
    <Screen title={t("password.set")}>
      <Card>
        <Text>{t(hasPassword ? "password.optional" : "password.needed")}</Text>
        <PasswordForm onSaved={finish} />
      </Card>
      {hasPassword ? (
        <Button label={t("password.skip")} onPress={finish} />
      ) : (
        <Button label={t("settings.signOut")} onPress={() => void device.signOut()} />
      )}
    </Screen>
  );
}
