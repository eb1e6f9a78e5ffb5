import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";
import { PatientForm, type PatientFields } from "./patient-form";

export function AddPatientScreen(): ReactNode {
  const { t } = useLanguage();
  const { requests, childMode, newId } = useAccount();
  const [id] = useState(newId);

  async function add(fields: PatientFields): Promise<void> {
    await requests.addPatient({ ...fields, id });
    if (fields.childPinHash) await childMode.enter(id, fields.childPinHash);
    else router.replace(patientHref(id));
  }

  return (
    <Screen title={t("patients.add")} back="/">
      <PatientForm keepAs="patient" onSave={add} />
    </Screen>
  );
}
