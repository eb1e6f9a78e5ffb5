import type { NoteInput, NotePatch } from "@focus/core";
import type { Rows } from "../db/tables";
import { addRow, editRow } from "./rows";
import type { Scope } from "./scope";
import { notAfter } from "./time";

type Note = Rows["notes"];

export function createNote(scope: Scope, input: NoteInput): Promise<Note> {
  const createdAt = notAfter(scope.now, input.createdAt);
  return addRow(scope, "notes", {
    id: input.id,
    authorId: scope.member.userId,
    setting: input.setting ?? scope.member.setting,
    text: input.text,
    shared: input.shared ?? false,
    createdAt,
    editedAt: createdAt,
  });
}

/** A note that stops being shared leaves a marker, which takes it off its former readers' devices. */
export async function updateNote(scope: Scope, before: Note, patch: NotePatch): Promise<Note> {
  const note = await editRow(scope, "notes", before, patch);
  if (note.shared === before.shared) return note;
  const key = { patientId: note.patientId, collection: "notes", id: note.id, audience: "withdrawn" } as const;
  if (note.shared)
    await scope.db
      .deleteFrom("markers")
      .where((eb) => eb.and(key))
      .execute();
  else
    await scope.db
      .insertInto("markers")
      .values({ ...key, authorId: note.authorId, rev: note.rev })
      .execute();
  return note;
}
