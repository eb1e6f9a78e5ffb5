import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { usePatient } from "@/lib/hooks/use-patient";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";
import { newestFirst, NoteEntry } from "./note-entry";
import { NoteSheet } from "./note-sheet";

const SHOWN = 3;

export function RecentNotes(): ReactNode {
  const { t } = useLanguage();
  const { notes, patient } = usePatient().view;
  const [adding, setAdding] = useState(false);
  return (
    <Card title={t("notes.title")} gap={12}>
      {notes.length === 0 && <Text colour="quiet">{t("notes.empty")}</Text>}
      {newestFirst(notes)
        .slice(0, SHOWN)
        .map((note) => (
          <NoteEntry key={note.id} note={note} />
        ))}
      <Button icon="add" label={t("notes.add")} onPress={() => setAdding(true)} />
      {notes.length > SHOWN && (
        <Button
          kind="link"
          label={t("notes.all")}
          onPress={() => router.push(patientHref(patient.id, "notes"))}
        />
      )}
      {adding && <NoteSheet onClose={() => setAdding(false)} />}
    </Card>
  );
}
