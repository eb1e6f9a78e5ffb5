import { LIMITS, MINUTE_MS, passwordCheckInput } from "@focus/core";
import { useEffect, useState, type ReactNode } from "react";
import { PASSWORD, PIN, TextField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice, Problem } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useForm } from "@/lib/hooks/use-form";
import { useAccount, useAccountState, useNow, useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { DeviceUnlockButton } from "./device-unlock";
import { pinSchema } from "./hand-over";

export function ExitScreen(): ReactNode {
  const { t } = useLanguage();
  const { childMode } = useAccount();
  const { clock, device } = useRuntime();
  const { wrongTries, lockedUntil } = useAccountState(({ lock }) => lock);
  const lockedMs = lockedUntil - useNow();
  const [forgot, setForgot] = useState(false);
  const form = useForm({
    schema: pinSchema,
    defaults: { pin: "" },
    save: ({ pin }) => childMode.leaveWithPin(pin),
  });
  const { setValue } = form;

  useEffect(() => setValue("pin", ""), [setValue, wrongTries, lockedUntil]);
  // The lock ends between two of the clock's minutes.
  useEffect(() => {
    if (lockedMs <= 0) return undefined;
    const timer = setTimeout(
      () => clock.setState(device.ports.now(), true),
      lockedUntil - device.ports.now(),
    );
    return () => clearTimeout(timer);
  }, [clock, device, lockedMs, lockedUntil]);

  return (
    <Screen title={t("child.exit")} back="/child">
      {lockedMs > 0 ? (
        <Notice
          tone="error"
          icon="lock"
          title={t("child.locked")}
          text={t("child.lockedText", { count: Math.ceil(lockedMs / MINUTE_MS) })}
        />
      ) : (
        <Card>
          <Text>{t("child.exitIntro")}</Text>
          <TextField form={form} name="pin" label={t("child.pin")} {...PIN} />
          <Problem
            text={wrongTries > 0 ? t("child.wrongPin", { count: LIMITS.pinTries - wrongTries }) : null}
          />
          <Submit form={form} label={t("child.unlock")} />
          <DeviceUnlockButton />
        </Card>
      )}
      <Button kind="link" label={t("child.forgot")} onPress={() => setForgot(true)} />
      {forgot && <ForgotSheet onClose={() => setForgot(false)} />}
    </Screen>
  );
}

function ForgotSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useLanguage();
  const { childMode } = useAccount();
  const form = useForm({
    schema: passwordCheckInput,
    defaults: { password: "" },
    save: ({ password }) => childMode.leaveWithPassword(password),
  });
  return (
    <Sheet title={t("child.forgot")} onClose={onClose}>
      <Text>{t("child.forgotText")}</Text>
      {/* A saved password must not be offered to the child who holds the device. */}
      <TextField
        form={form}
        name="password"
        label={t("field.password")}
        {...PASSWORD}
        autoComplete="off"
        importantForAutofill="no"
      />
      <Submit form={form} label={t("child.unlock")} />
    </Sheet>
  );
}
