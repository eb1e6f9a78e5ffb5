import { pinInput } from "@focus/core";
import { useState, type ReactNode } from "react";
import { object } from "zod";
import { PIN, TextField } from "@/components/forms/fields";
import { Submit } from "@/components/forms/submit";
import { Button } from "@/components/ui/button";
import { Problem } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/lib/hooks/use-action";
import { useForm } from "@/lib/hooks/use-form";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";

export const pinSchema = object({ pin: pinInput });

/** Puts this device in child mode, asking for a PIN first if none is set. */
export function HandOver(): ReactNode {
  const { t } = useLanguage();
  const { childMode } = useAccount();
  const { id, name, childPinHash } = usePatient().view.patient;
  const [asking, setAsking] = useState(false);
  const { run, error } = useAction();
  return (
    <>
      <Button
        icon="lock"
        label={t("child.handTo", { name })}
        onPress={() => (childPinHash ? run(() => childMode.enter(id, childPinHash)) : setAsking(true))}
      />
      <Problem text={error} />
      {asking && <FirstPinSheet patientId={id} onClose={() => setAsking(false)} />}
    </>
  );
}

function FirstPinSheet({ patientId, onClose }: { patientId: string; onClose(): void }): ReactNode {
  const { t } = useLanguage();
  const { childMode, requests } = useAccount();
  const form = useForm({
    schema: pinSchema,
    defaults: { pin: "" },
    async save({ pin }) {
      const childPinHash = await childMode.hashPin(pin);
      await requests.editPatient(patientId, { childPinHash });
      await childMode.enter(patientId, childPinHash);
    },
  });
  return (
    <Sheet title={t("child.choosePin")} onClose={onClose}>
      <TextField form={form} name="pin" label={t("child.pin")} hint={t("child.pinHint")} {...PIN} />
      <Submit form={form} />
    </Sheet>
  );
}
