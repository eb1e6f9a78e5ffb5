import { membershipPatch, ROLES, type Membership } from "@focus/core";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChoiceField, ToggleField } from "@/components/forms/fields";
import { settingOptions } from "@/components/forms/options";
import { Submit } from "@/components/forms/submit";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Sheet } from "@/components/ui/sheet";
import { Hint } from "@/components/ui/text";
import { changedFields } from "@/lib/changed-fields";
import { useForm } from "@/lib/hooks/use-form";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { isOnlyOwner } from "@/lib/store/selectors";

export function MemberSheet({ member, onClose }: { member: Membership; onClose(): void }): ReactNode {
  const { t } = useLanguage();
  const { requests } = useAccount();
  const { view, me, manages } = usePatient();
  const [opened] = useState(member);
  const self = member.id === me.id;
  const onlyOwner = isOnlyOwner(view, member.userId);
  const form = useForm({
    schema: membershipPatch,
    defaults: opened,
    save: (fields) => requests.update("memberships", member, changedFields(opened, fields)).then(onClose),
  });
  const role = useWatch({ control: form.control, name: "role" });

  async function remove(): Promise<void> {
    await requests.remove("memberships", member);
    if (self) router.dismissTo("/");
  }

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      {member.email !== null && <Hint>{member.email}</Hint>}
      {manages && !onlyOwner && (
        <ChoiceField
          form={form}
          name="role"
          look="segments"
          label={t("team.role")}
          hint={t("team.roleHint")}
          options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
        />
      )}
      <ChoiceField form={form} name="setting" label={t("field.setting")} options={settingOptions(t)} />
      {manages && role === "helper" && (
        <ToggleField
          form={form}
          name="canViewResults"
          label={t("team.canView")}
          hint={t("team.canViewHint")}
        />
      )}
      <ToggleField
        form={form}
        name="answersWeekly"
        label={t("team.answersWeekly")}
        hint={t("team.answersWeeklyHint")}
      />
      <Submit form={form} />
      {onlyOwner ? (
        <Hint>{t("errors.last_owner")}</Hint>
      ) : (
        <ConfirmButton
          label={t(self ? "team.leave" : "team.remove")}
          text={t(self ? "team.leaveText" : "team.removeText")}
          confirm={t(self ? "team.leaveConfirm" : "common.remove")}
          onConfirm={remove}
        />
      )}
    </Sheet>
  );
}
