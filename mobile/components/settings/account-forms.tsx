import { accountPatch, LIMITS } from "@focus/core";
import type { ReactNode } from "react";
import { NEW_PASSWORD, PASSWORD, TextField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Notice } from "@/components/ui/notice";
import { useForm } from "@/lib/hooks/use-form";
import { useAccount, useAccountState, useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { isOnlyOwner } from "@/lib/store/selectors";

export function NameForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useLanguage();
  const { requests } = useAccount();
  const displayName = useAccountState(({ user }) => user.displayName);
  const form = useForm({
    schema: accountPatch,
    defaults: { displayName },
    keepAs: "name",
    save: (values) => requests.editAccount(values).then(onSaved),
  });
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label={t("field.name")}
        hint={t("readers.team")}
        autoComplete="name"
      />
      <Submit form={form} />
    </>
  );
}

export function PasswordForm({ askCurrent, onSaved }: { askCurrent?: boolean; onSaved(): void }): ReactNode {
  const { t } = useLanguage();
  const { requests } = useAccount();
  const form = useForm({
    schema: accountPatch,
    defaults: { password: "", currentPassword: askCurrent ? "" : undefined },
    save: (values) => requests.editAccount(values).then(onSaved),
  });
  return (
    <>
      {askCurrent && (
        <TextField form={form} name="currentPassword" label={t("password.current")} {...PASSWORD} />
      )}
      <TextField
        form={form}
        name="password"
        label={t("password.new")}
        hint={t("field.passwordHint", { limit: LIMITS.passwordMin })}
        {...NEW_PASSWORD}
      />
      <Submit form={form} />
    </>
  );
}

export function DeleteAccount(): ReactNode {
  const { t } = useLanguage();
  const { device } = useRuntime();
  const listed = useAccountState((state) => state.listed);
  const names = useAccountState(({ views, user }) =>
    Object.values(views)
      .filter((view) => isOnlyOwner(view, user.id))
      .map(({ patient }) => patient.name)
      .join(", "),
  );
  return (
    // Until the server has listed the patients, the sheet could not name those that would go.
    <ConfirmButton
      label={t("settings.delete")}
      text={t("settings.deleteText")}
      confirm={t("settings.deleteConfirm")}
      disabled={!listed}
      onConfirm={device.deleteAccount}
    >
      {!listed && <Notice text={t("errors.offline")} />}
      {names !== "" && <Notice tone="error" text={t("settings.deletePatients", { names })} />}
    </ConfirmButton>
  );
}
