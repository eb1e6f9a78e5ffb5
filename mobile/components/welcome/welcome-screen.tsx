import { loginInput, signupInput, LIMITS } from "@focus/core";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { EMAIL, NEW_PASSWORD, PASSWORD, TextField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { LanguageChoice } from "@/components/settings/language-choice";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Choices } from "@/components/ui/choices";
import { Line, Pile } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { Column, Frame } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useForm } from "@/lib/hooks/use-form";
import { useDeviceState, useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { useTheme } from "@/lib/theme/theme";
import { BrandMark } from "./brand-mark";

const MODES = ["signIn", "signUp"] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useLanguage();
  const { device } = useRuntime();
  const other = useTheme().scheme === "dark" ? "light" : "dark";
  const expired = useDeviceState((state) => state.expired);
  const [mode, setMode] = useState<(typeof MODES)[number]>("signIn");
  const creating = mode === "signUp";
  const form = useForm({
    schema: creating ? signupInput : loginInput,
    defaults: { displayName: "", email: "", password: "" },
    save: ({ displayName, ...login }) =>
      creating ? device.signUp({ ...login, displayName }) : device.signIn(login),
  });

  return (
    <Frame title={t("welcome.title")}>
      <Column>
        <Line style={styles.switches}>
          <IconButton
            label={t(`welcome.${other}`)}
            icon={other}
            onPress={() => void device.prefer({ scheme: other })}
          />
          <LanguageChoice />
        </Line>
        <Pile gap={20} style={styles.middle}>
          <Pile gap={6} style={styles.brand}>
            <BrandMark />
            <Text kind="title" level={1} centred>
              {t("app.name")}
            </Text>
            <Text colour="quiet" centred>
              {t("welcome.tagline")}
            </Text>
          </Pile>
          <Card>
            <Choices
              look="segments"
              label={t("welcome.mode")}
              options={MODES.map((value) => ({ value, label: t(`welcome.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
            {expired && <Notice text={t("welcome.expired")} />}
            {creating && (
              <TextField form={form} name="displayName" label={t("field.name")} autoComplete="name" />
            )}
            <TextField form={form} name="email" label={t("field.email")} {...EMAIL} />
            <TextField
              form={form}
              name="password"
              label={t("field.password")}
              hint={creating ? t("field.passwordHint", { limit: LIMITS.passwordMin }) : undefined}
              {...(creating ? NEW_PASSWORD : PASSWORD)}
            />
            <Submit form={form} label={t(`welcome.${mode}`)} />
            {!creating && (
              <Line spread gap={0}>
                <Button kind="link" label={t("mail.title")} onPress={() => router.push("/link")} />
                <Button kind="link" label={t("welcome.forgot")} onPress={() => router.push("/link")} />
              </Line>
            )}
          </Card>
        </Pile>
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({
  switches: { justifyContent: "flex-end" },
  middle: { flexGrow: 1, justifyContent: "center", paddingBottom: 40 },
  brand: { alignItems: "center" },
});
