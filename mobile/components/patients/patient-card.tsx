import { ageOn, localDate, type Membership, type Patient } from "@focus/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/ui/badge";
import { useCardStyles } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Line, Pile } from "@/components/ui/layout";
import { Hint, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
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
  const { card } = useCardStyles();
  const { t } = useLanguage();
  const age = ageOn(patient.birthDate, localDate(useNow()));
  const role = t(`role.${me?.role ?? "helper"}`);
  const mark = waiting && t(`patients.waiting.${waiting}`);
  return (
    <Touchable
      label={[patient.name, role, mark].filter(Boolean).join(", ")}
      onPress={() => router.push(patientHref(patient.id))}
      style={[card, styles.card]}
    >
      <Pile gap={8} style={styles.text}>
        <Pile gap={0}>
          <Text kind="heading">{patient.name}</Text>
          <Hint>{[t("patients.age", { age }), me && t(`setting.${me.setting}`)].join(" · ")}</Hint>
        </Pile>
        <Line>
          <Badge text={role} />
          {mark && <Badge tone="amber" icon="clock" text={mark} />}
        </Line>
      </Pile>
      <Icon name="forward" colour="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", marginTop: 12, paddingVertical: 16 },
  text: { flex: 1 },
});
