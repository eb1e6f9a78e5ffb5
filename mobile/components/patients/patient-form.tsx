import {
  INSTRUMENT_IDS,
  localDate,
  patientInput,
  pinInput,
  proposeFor,
  type InstrumentId,
  type Patient,
} from "@focus/core";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { any, boolean, object } from "zod";
import { ChoiceField, PickerField, PIN, TextField, ToggleField, useField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { Card } from "@/components/ui/card";
import { Hint } from "@/components/ui/text";
import { Toggle } from "@/components/ui/toggle";
import { useForm } from "@/lib/hooks/use-form";
import { useAccount, useNow } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

export interface PatientFields extends Pick<Patient, "name" | "birthDate" | "instrument" | "childMode"> {
  isPatient: boolean;
  childPinHash?: string;
}

interface Values extends Pick<PatientFields, "name" | "isPatient"> {
  birthDate: string | null;
  /** Null follows the birth date. */
  instrument: InstrumentId | null;
  childMode: boolean | null;
  pin: string;
}

/** The choices that hold: the owner's, or else what the birth date proposes. */
function settled(values: Partial<Values>, today: string): Pick<Patient, "instrument" | "childMode"> {
  const proposed = values.birthDate
    ? proposeFor(values.birthDate, today)
    : { instrument: "SNAP" as const, childMode: false };
  return {
    instrument: values.instrument ?? proposed.instrument,
    childMode: values.childMode ?? proposed.childMode,
  };
}

const BLANK: Values = {
  name: "",
  birthDate: null,
  instrument: null,
  childMode: null,
  isPatient: false,
  pin: "",
};

/** Adds a patient, or with `saved` edits one. A new child needs a PIN; an edit keeps the old one unless given. */
export function PatientForm({
  saved,
  keepAs,
  onSave,
}: {
  saved?: PatientFields;
  keepAs: string;
  onSave(fields: PatientFields): Promise<void>;
}): ReactNode {
  const { t } = useLanguage();
  const { childMode } = useAccount();
  const today = localDate(useNow());
  const { name, birthDate } = patientInput.shape;

  const form = useForm<Values>({
    schema: object({
      name,
      birthDate: birthDate.refine((date) => date <= today),
      childMode: boolean().nullable(),
      pin: any(),
    }).refine(
      (values) =>
        !settled(values, today).childMode || (saved && !values.pin) || pinInput.safeParse(values.pin).success,
      { path: ["pin"] },
    ),
    defaults: { ...BLANK, ...saved },
    keepAs,
    async save(values) {
      const choices = settled(values, today);
      const childPinHash = choices.childMode && values.pin ? await childMode.hashPin(values.pin) : undefined;
      await onSave({
        name: values.name,
        birthDate: values.birthDate ?? "",
        isPatient: values.isPatient,
        ...choices,
        childPinHash,
      });
    },
  });
  const choices = settled(useWatch({ control: form.control }), today);
  const childModeField = useField(form, "childMode");

  return (
    <>
      <Card>
        <TextField
          form={form}
          name="name"
          label={t("field.name")}
          hint={t("patient.nameHint")}
          autoComplete="off"
        />
        <PickerField form={form} name="birthDate" label={t("patient.birthDate")} mode="date" max={today} />
        <ToggleField form={form} name="isPatient" label={t("patient.isMe")} hint={t("patient.isMeHint")} />
        <ChoiceField
          form={form}
          name="instrument"
          look="segments"
          label={t("patient.instrument")}
          hint={t(saved ? "patient.instrumentEditHint" : "patient.instrumentHint")}
          options={INSTRUMENT_IDS.map((value) => ({ value, label: value }))}
          proposed={choices.instrument}
        />
        <Toggle
          label={t("patient.childMode")}
          hint={t("patient.childModeHint")}
          value={choices.childMode}
          onChange={childModeField.onChange}
        />
        {choices.childMode && (
          <TextField
            form={form}
            name="pin"
            label={t("child.pin")}
            hint={t(saved ? "patient.pinEditHint" : "child.pinHint")}
            {...PIN}
          />
        )}
        <Hint>{t("readers.patient")}</Hint>
      </Card>
      <Submit form={form} />
    </>
  );
}
