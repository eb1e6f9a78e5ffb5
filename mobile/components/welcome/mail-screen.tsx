import { LIMITS, loginInput, mailCode, type MailSent } from "@focus/core";
import { useState, type ReactNode } from "react";
import { object } from "zod";
import { CODE, EMAIL, TextField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useForm } from "@/lib/hooks/use-form";
import { useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

interface Step {
  email: string;
  code: string;
  from: MailSent["delivery"] | "link";
}

const addressSchema = loginInput.pick({ email: true });
const codeSchema = object({ code: mailCode });

/** Signing in by e-mail, which is also the way back from a forgotten password. `link` is what a mail's link held. */
export function MailScreen({ link }: { link?: { email: string; code: string } }): ReactNode {
  const { t } = useLanguage();
  const [step, setStep] = useState<Step | null>(link ? { ...link, from: "link" } : null);
  const [email, setEmail] = useState("");

  function startOver(): void {
    setEmail(step?.email ?? "");
    setStep(null);
  }

  return (
    <Screen title={t("mail.title")} back="/welcome">
      <Card>
        {step ? (
          <CodeForm step={step} onStartOver={startOver} />
        ) : (
          <AddressForm email={email} onSent={setStep} />
        )}
      </Card>
    </Screen>
  );
}

function AddressForm({ email, onSent }: { email: string; onSent(step: Step): void }): ReactNode {
  const { t, language } = useLanguage();
  const { device } = useRuntime();
  const form = useForm({
    schema: addressSchema,
    defaults: { email },
    async save(values) {
      const { delivery } = await device.askForMail(values.email, language);
      onSent({ email: values.email, code: "", from: delivery });
    },
  });
  return (
    <>
      <Text>{t("mail.intro")}</Text>
      <TextField form={form} name="email" label={t("field.email")} {...EMAIL} />
      <Submit form={form} label={t("mail.send")} />
    </>
  );
}

/** Opening a link uses nothing up: the code is spent only when this form is submitted. */
function CodeForm({
  step: { email, code, from },
  onStartOver,
}: {
  step: Step;
  onStartOver(): void;
}): ReactNode {
  const { t } = useLanguage();
  const { device } = useRuntime();
  const form = useForm({
    schema: codeSchema,
    defaults: { code },
    save: (values) => device.signInWithCode(email, values.code),
  });
  return (
    <>
      <Text>{t(`mail.${from}`, { email, minutes: LIMITS.mailCodeMinutes })}</Text>
      <TextField form={form} name="code" label={t("field.code")} {...CODE} />
      <Submit form={form} label={t("welcome.signIn")} />
      <Button kind="link" label={t("mail.again")} onPress={onStartOver} />
    </>
  );
}
