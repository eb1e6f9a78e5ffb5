import { ageOn, localDate, type Membership, type Patient } from "@focus/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { Line, Pile } from "@/components/ui/layout";
import { LinkCard } from "@/components/ui/link-card";
import { Hint, Text } from "@/components/ui/text";
import { useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";

export type Waiting = "draft" | "window" | "prompt" | undefined;

export function PatientCard({
  patient,
  me,
  waiting,
}: {
  patient: Patient;
  me?: Membership;
  waiting: Waiting;
}): ReactNode {
  const { t } = useLanguage();
  const age = ageOn(patient.birthDate, localDate(useNow()));
  const role = t(`role.${me?.role ?? "helper"}`);
  const mark = waiting && t(`patients.waiting.${waiting}`);
  return (
    <LinkCard
      label={[patient.name, role, mark].filter(Boolean).join(", ")}
      onPress={() => router.push(patientHref(patient.id))}
    >
      <Pile gap={0}>
        <Text kind="heading">{patient.name}</Text>
        <Hint>{[t("patients.age", { age }), me && t(`setting.${me.setting}`)].join(" · ")}</Hint>
      </Pile>
      <Line>
        <Badge text={role} />
        {mark && <Badge tone="amber" icon="clock" text={mark} />}
      </Line>
    </LinkCard>
  );
}
