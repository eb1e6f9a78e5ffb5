import { inviteInput, LIMITS, type Invite } from "@focus/core";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { Platform, Share } from "react-native";
import { ToggleField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Line } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { Hint, Text } from "@/components/ui/text";
import { useForm } from "@/lib/hooks/use-form";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

export function InviteSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useLanguage();
  const { requests, newId } = useAccount();
  const { patient, memberships } = usePatient().view;
  const [id] = useState(newId);
  const form = useForm({
    schema: inviteInput,
    defaults: { canViewResults: false, isPatient: false },
    save: (fields) => requests.create("invites", patient.id, { ...fields, id }).then(onClose),
  });
  return (
    <Sheet title={t("invite.title")} onClose={onClose}>
      <Text>{t("invite.intro", { days: LIMITS.inviteDays })}</Text>
      <ToggleField form={form} name="canViewResults" label={t("team.canView")} hint={t("team.canViewHint")} />
      {!memberships.some(({ isPatient }) => isPatient) && (
        <ToggleField
          form={form}
          name="isPatient"
          label={t("invite.forPatient", { name: patient.name })}
          hint={t("invite.forPatientHint")}
        />
      )}
      <Submit form={form} label={t("invite.create")} />
    </Sheet>
  );
}

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { t, format } = useLanguage();
  const { requests } = useAccount();
  const [copied, setCopied] = useState(false);
  const code = `${invite.code.slice(0, 4)}-${invite.code.slice(4)}`;
  const facts = [
    t("invite.until", { when: format.dayAndTime(invite.expiresAt) }),
    invite.isPatient && t("team.patient"),
    invite.canViewResults && t("team.seesResults"),
  ];
  return (
    <Card title={t("invite.code")} gap={8}>
      <Text kind="title" selectable>
        {code}
      </Text>
      <Hint>{facts.filter(Boolean).join(" · ")}</Hint>
      <Line gap={12}>
        <Button
          grow
          icon={copied ? "check" : undefined}
          label={t(copied ? "invite.copied" : "invite.copy")}
          onPress={() => void setStringAsync(code).then(setCopied)}
        />
        {Platform.OS !== "web" && (
          <Button
            grow
            label={t("invite.share")}
            onPress={() => void Share.share({ message: t("invite.message", { code }) })}
          />
        )}
        <ConfirmButton
          label={t("invite.withdraw")}
          text={t("invite.withdrawText")}
          confirm={t("invite.withdraw")}
          onConfirm={() => requests.remove("invites", invite)}
        />
      </Line>
    </Card>
  );
}
