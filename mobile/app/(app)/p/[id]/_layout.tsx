import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingScreen } from "@/components/shell/missing";
import { PatientProvider } from "@/components/shell/patient-provider";
import { useStackOptions } from "@/components/shell/stack-options";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";

export const unstable_settings = { anchor: "(tabs)" };

function Routes(): ReactNode {
  const { manages } = usePatient();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={manages}>
        <Stack.Screen name="edit" />
        <Stack.Screen name="task/[taskId]" />
      </Stack.Protected>
    </Stack>
  );
}

export default function PatientLayout(): ReactNode {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PatientProvider
      key={id}
      id={id}
      missing={<MissingScreen title={t("patient.title")} text={t("patient.missing")} back="/" />}
    >
      <Routes />
    </PatientProvider>
  );
}
