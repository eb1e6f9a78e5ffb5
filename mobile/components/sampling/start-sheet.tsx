import { earliestStart, localDate, programmeInput } from "@focus/core";
import { useState, type ReactNode } from "react";
import { ChoiceField, PickerField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { Sheet } from "@/components/ui/sheet";
import { Hint, Text } from "@/components/ui/text";
import { useForm } from "@/lib/hooks/use-form";
import { useMemberName } from "@/lib/hooks/use-member-name";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount, useNow, useRuntime } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

const CHILD = "child";

export function StartSheet({
  onStarted,
  onClose,
}: {
  onStarted(id: string): void;
  onClose(): void;
}): ReactNode {
  const { t } = useLanguage();
  const { requests, newId } = useAccount();
  const { reminders } = useRuntime();
  const { view, me } = usePatient();
  const nameOf = useMemberName();
  const [id] = useState(newId);
  const now = new Date(useNow());
  const earliest = earliestStart(localDate(+now), now.getHours() * 60 + now.getMinutes());
  const { patient, memberships } = view;
  const options = [
    ...(patient.childMode ? [{ value: CHILD, label: t("sampling.child", { name: patient.name }) }] : []),
    ...memberships.map(({ userId }) => ({ value: userId, label: nameOf(userId) })),
  ];

  const form = useForm({
    schema: programmeInput,
    defaults: {
      startDate: earliest,
      who: memberships.find(({ isPatient }) => isPatient)?.userId ?? (patient.childMode ? CHILD : me.userId),
    },
    async save({ startDate, who }) {
      const byChild = who === CHILD;
      if (byChild || who === me.userId) void reminders.askPermission();
      await requests.create("programmes", patient.id, {
        id,
        startDate,
        byChild,
        respondentId: byChild ? undefined : who,
      });
      onStarted(id);
      onClose();
    },
  });

  return (
    <Sheet title={t("sampling.start")} onClose={onClose}>
      <Text>{t("sampling.intro")}</Text>
      <ChoiceField
        form={form}
        name="who"
        label={t("sampling.who")}
        hint={patient.childMode ? t("sampling.childHint") : undefined}
        options={options}
      />
      <PickerField form={form} name="startDate" mode="date" label={t("sampling.startDate")} min={earliest} />
      <Hint>{t("readers.prompt")}</Hint>
      <Submit form={form} label={t("questionnaire.start")} />
    </Sheet>
  );
}
