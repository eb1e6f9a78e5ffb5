import { redeemInviteInput, type Setting } from "@focus/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ChoiceField, CODE, TextField } from "@/components/forms/fields";
import { settingOptions } from "@/components/forms/options";
import { Submit } from "@/components/forms/submit";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { Hint } from "@/components/ui/text";
import { useForm } from "@/lib/hooks/use-form";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";

const schema = redeemInviteInput.required();

export function JoinScreen(): ReactNode {
  const { t } = useLanguage();
  const { requests } = useAccount();
  const form = useForm<{ code: string; setting?: Setting }>({
    schema,
    defaults: { code: "" },
    keepAs: "join",
    save: async (values) => router.replace(patientHref(await requests.join(values))),
  });
  return (
    <Screen title={t("join.title")} back="/">
      <Card>
        <TextField form={form} name="code" label={t("field.code")} hint={t("join.codeHint")} {...CODE} />
        <ChoiceField
          form={form}
          name="setting"
          label={t("field.setting")}
          hint={t("join.settingHint")}
          options={settingOptions(t)}
        />
        <Hint>{t("readers.member")}</Hint>
      </Card>
      <Submit form={form} label={t("join.join")} />
    </Screen>
  );
}
