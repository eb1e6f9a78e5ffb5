import type { Note } from "@focus/core";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Problem } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Hint } from "@/components/ui/text";
import { useAction } from "@/lib/hooks/use-action";
import { usePatient } from "@/lib/hooks/use-patient";
import { useAccount } from "@/lib/hooks/use-runtime";
import { useLanguage } from "@/lib/language/language";
import { patientHref } from "@/lib/routes";
import { newestFirst, NoteEntry } from "./note-entry";

/** The notes on the device and, on request, older ones from the server. */
export function NotesScreen(): ReactNode {
  const { t } = useLanguage();
  const { requests } = useAccount();
  const { notes, patient } = usePatient().view;
  const [older, setOlder] = useState<Note[]>([]);
  // Undefined before the first page, null after the last.
  const [next, setNext] = useState<string | null>();
  const { run, busy, error } = useAction();
  const isOlder = (note: Note): boolean => !notes.some(({ id }) => id === note.id);

  async function loadOlder(after: string | undefined): Promise<void> {
    let page = await requests.list("notes", patient.id, { after });
    while (page.next && !page.items.some(isOlder))
      page = await requests.list("notes", patient.id, { after: page.next });
    const found = page.items.filter(isOlder);
    setOlder((held) => [...held, ...found]);
    setNext(page.next);
  }

  return (
    <Screen title={t("notes.title")} back={patientHref(patient.id)}>
      <Card>
        {newestFirst([...notes, ...older.filter(isOlder)]).map((note) => (
          <NoteEntry
            key={note.id}
            note={note}
            onChange={(changed) =>
              setOlder(older.flatMap((each) => (each.id === note.id ? (changed ?? []) : each)))
            }
          />
        ))}
        <Problem text={error} />
        {next === null ? (
          <Hint centred>{t("notes.end")}</Hint>
        ) : (
          <Button label={t("notes.older")} busy={busy} onPress={() => run(() => loadOlder(next))} />
        )}
      </Card>
    </Screen>
  );
}
