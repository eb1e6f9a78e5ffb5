import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Input } from "@/components/ui/input";
import { Screen } from "@/components/ui/screen";
import { changedFields } from "@/lib/changed-fields";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { goBack, patientHref } from "@/lib/routes";
import { PatientForm, type PatientFields } from "./patient-form";

/** A name as people type it again: without regard to case, accents, spacing or the keyboard's apostrophe. */
const loosely = (name: string): string =>
  name
    .normalize("NFD")
    .toUpperCase()
    .replace(/[\u0300-\u036f\s'\u2018\u2019\ufe0f]/g, "");

export function EditPatientScreen(): ReactNode {
  const { t } = useLanguage();
  const { view, me } = usePatient();
  const { requests } = useAccount();
  const [typed, setTyped] = useState("");
  const { id, name, birthDate, instrument, childMode } = view.patient;
  const [saved] = useState<PatientFields>({
    name,
    birthDate,
    instrument,
    childMode,
    isPatient: me.isPatient,
  });
  const back = patientHref(id, "team");

  async function save(fields: PatientFields): Promise<void> {
    await requests.editPatient(id, changedFields(saved, fields));
    goBack(back);
  }

  async function remove(): Promise<void> {
    await requests.removePatient(id);
    router.dismissTo("/");
  }

  return (
    <Screen title={t("patient.edit")} back={back}>
      <PatientForm saved={saved} keepAs={id} onSave={save} />
      <ConfirmButton
        label={t("patient.delete")}
        text={t("patient.deleteText", { name })}
        confirm={t("common.delete")}
        disabled={loosely(typed) !== loosely(name)}
        onConfirm={remove}
      >
        <Input
          label={t("patient.typeName", { name })}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          autoComplete="off"
        />
      </ConfirmButton>
    </Screen>
  );
}
