/** The only way that a patient's records are written, so that each change reaches sync. */
import { randomUUID } from "node:crypto";
import type { Collection } from "@focus/core";
import { anyTable, insertRows, type AnyRow } from "../db/bulk";
import type { RowBase, Rows } from "../db/tables";
import { readersOf } from "./access";
import type { PatientLock } from "./scope";
import { notAfter } from "./time";

export type NewRow<C extends Collection> = Omit<Rows[C], keyof RowBase> & { id?: string };

const stamp = <C extends Collection>({ patient }: PatientLock, row: NewRow<C>): Rows[C] =>
  ({ ...row, id: row.id ?? randomUUID(), patientId: patient.id, rev: patient.rev }) as unknown as Rows[C];

export async function addRows<C extends Collection>(
  lock: PatientLock,
  collection: C,
  rows: readonly NewRow<C>[],
): Promise<Rows[C][]> {
  const stamped = rows.map((row) => stamp<C>(lock, row));
  await insertRows<Collection>(lock.db, collection, stamped);
  return stamped;
}

export async function addRow<C extends Collection>(
  lock: PatientLock,
  collection: C,
  row: NewRow<C>,
): Promise<Rows[C]> {
  const [added] = await addRows(lock, collection, [row]);
  return added as Rows[C];
}

/** The patient's rows that have all the given values. */
export async function findRows<C extends Collection>(
  { db, patient }: PatientLock,
  collection: C,
  values: Partial<Rows[C]> = {},
): Promise<Rows[C][]> {
  const rows = await anyTable(db)
    .selectFrom(collection as string)
    .selectAll()
    .where((eb) => eb.and({ ...(values as AnyRow), patientId: patient.id }))
    .execute();
  return rows as unknown as Rows[C][];
}

export async function saveRow<C extends Collection>(
  { db, patient }: PatientLock,
  collection: C,
  row: Rows[C],
  changes: Partial<Rows[C]>,
): Promise<Rows[C]> {
  const saved = await anyTable(db)
    .updateTable(collection as string)
    .set({ ...(changes as AnyRow), rev: patient.rev })
    .where("id", "=", row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return saved as unknown as Rows[C];
}

export async function removeRows<C extends Collection>(
  { db, patient }: PatientLock,
  collection: C,
  rows: readonly Rows[C][],
): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map((row) => row.id);
  await anyTable(db)
    .deleteFrom(collection as string)
    .where("id", "in", ids)
    .execute();
  const marker = { collection, patientId: patient.id, rev: patient.rev };
  await insertRows(
    db,
    "markers",
    rows.map((row) => ({ ...marker, id: row.id, ...readersOf(collection, row) })),
  );
}

/** The patch with its time settled, or nothing if the record holds a later edit. A tie goes to the patch. */
export function unlessStale<P extends { editedAt?: string }>(
  now: number,
  row: { editedAt: string },
  patch: P,
): (P & { editedAt: string }) | undefined {
  const editedAt = notAfter(now, patch.editedAt);
  return editedAt < row.editedAt ? undefined : { ...patch, editedAt };
}

type Editable = "tasks" | "rewards" | "responses" | "answers" | "notes";

/** Saves an edit unless a later one has been saved. */
export async function editRow<C extends Editable>(
  lock: PatientLock,
  collection: C,
  row: Rows[C],
  patch: Partial<Rows[C]>,
): Promise<Rows[C]> {
  const changes = unlessStale(
    lock.now,
    row as Rows[Editable],
    patch as Partial<Rows[C]> & { editedAt?: string },
  );
  return changes ? saveRow(lock, collection, row, changes) : row;
}
