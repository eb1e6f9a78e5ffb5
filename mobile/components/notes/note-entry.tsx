import type { Note } from "@focus/core";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Line, Pile } from "@/components/ui/layout";
import { Hint, Text } from "@/components/ui/text";
import { useMemberName } from "@/lib/hooks/use-member-name";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { NoteSheet } from "./note-sheet";

export const newestFirst = (notes: readonly Note[]): Note[] =>
  [...notes].sort((a, b) => b.createdAt.localeCompare(a.createdAt));

/** `onChange` tells a list that is not read from the store what became of the note. */
export function NoteEntry({ note, onChange }: { note: Note; onChange?(note: Note | null): void }): ReactNode {
  const { t, format } = useLanguage();
  const { entries } = useAccount();
  const { me, manages } = usePatient();
  const nameOf = useMemberName();
  const [editing, setEditing] = useState(false);
  const own = note.authorId === me.userId;
  const facts = [
    nameOf(note.authorId),
    t(`setting.${note.setting}`),
    format.date(note.createdAt),
    note.shared && t("notes.shared"),
  ];

  return (
    <Pile gap={2}>
      <Hint>{facts.filter(Boolean).join(" · ")}</Hint>
      <Text selectable>{note.text}</Text>
      {(own || manages) && (
        <Line gap={12} style={{ marginLeft: -4 }}>
          {own && <Button kind="link" label={t("notes.edit")} onPress={() => setEditing(true)} />}
          <ConfirmButton
            label={t("notes.delete")}
            text={t("notes.deleteText")}
            confirm={t("common.delete")}
            onConfirm={() => entries.removeNote(note).then(() => onChange?.(null))}
          />
        </Line>
      )}
      {editing && (
        <NoteSheet
          note={note}
          onSaved={(fields) => onChange?.({ ...note, ...fields })}
          onClose={() => setEditing(false)}
        />
      )}
    </Pile>
  );
}
