import { noteInput, type Note } from "@focus/core";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ChoiceField, TextField, ToggleField } from "@/components/forms/fields";
import { settingOptions } from "@/components/forms/options";
import { Submit } from "@/components/forms/submit";
import { Sheet } from "@/components/ui/sheet";
import { useForm } from "@/lib/hooks/use-form";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import type { NoteFields } from "@/lib/store/entries";

interface Props {
  note?: Note;
  onSaved?(fields: NoteFields): void;
  onClose(): void;
}

export function NoteSheet({ note, onSaved, onClose }: Props): ReactNode {
  const { t } = useLanguage();
  const { entries } = useAccount();
  const { me } = usePatient();
  const form = useForm<NoteFields>({
    schema: noteInput,
    defaults: { text: note?.text ?? "", setting: note?.setting ?? me.setting, shared: note?.shared ?? false },
    keepAs: note?.id ?? `note/${me.patientId}`,
    async save(fields) {
      await (note ? entries.editNote(note, fields) : entries.addNote(me.patientId, fields));
      onSaved?.(fields);
      onClose();
    },
  });
  const shared = useWatch({ control: form.control, name: "shared" });

  return (
    <Sheet title={t(note ? "notes.edit" : "notes.add")} onClose={onClose}>
      <TextField form={form} name="text" label={t("field.note")} multiline />
      <ChoiceField form={form} name="setting" label={t("field.setting")} options={settingOptions(t)} />
      <ToggleField
        form={form}
        name="shared"
        label={t("notes.share")}
        hint={t(shared ? "readers.results" : "readers.owners")}
      />
      <Submit form={form} />
    </Sheet>
  );
}
