/** What creating, updating and deleting mean in every collection: rights, repeats and deleted ids. */
import type { Collection } from "@focus/core";
import { sql } from "kysely";
import type { AnyRow } from "../db/bulk";
import { firstRow } from "../db/first-row";
import type { MarkerRow, Rows } from "../db/tables";
import { idTaken, notFound, wasDeleted } from "../errors";
import { mayRepeatCreate, readsMarker, requireRight, requireRole } from "./access";
import { selectReadable } from "./reading";
import type { Scope } from "./scope";

export type Create<C extends Collection, Input> = (scope: Scope, input: Input) => Promise<Rows[C]>;
export type Update<C extends Collection, Patch> = (
  scope: Scope,
  row: Rows[C],
  patch: Patch,
) => Promise<Rows[C]>;
export type Remove<C extends Collection> = (scope: Scope, row: Rows[C]) => Promise<void>;

async function markersOf({ db, patient }: Scope, collection: Collection, id: string): Promise<MarkerRow[]> {
  const { rows } = await sql<MarkerRow>`select * from markers where "patientId" = ${patient.id}
    and collection = ${collection} and id = ${id} and audience != 'withdrawn'`.execute(db);
  return rows;
}

/** Gives nothing for a deleted record. One that the member may not read is not found. */
export async function findRecord<C extends Collection>(
  scope: Scope,
  collection: C,
  id: string,
): Promise<Rows[C] | undefined> {
  const row = await selectReadable(scope, collection).where("id", "=", id).executeTakeFirst();
  if (row) return row as unknown as Rows[C];
  const markers = await markersOf(scope, collection, id);
  if (markers.some((marker) => readsMarker(scope.member, marker))) return undefined;
  throw notFound();
}

async function findRepeat<C extends Collection>(
  scope: Scope,
  collection: C,
  id: string,
): Promise<Rows[C] | undefined> {
  const row = await firstRow(scope.db, sql<AnyRow>`select * from ${sql.id(collection)} where id = ${id}`);
  if (row) {
    if (row.patientId !== scope.patient.id || !mayRepeatCreate(scope.member, collection, row))
      throw idTaken();
    return row as unknown as Rows[C];
  }
  if ((await markersOf(scope, collection, id)).length > 0) throw wasDeleted();
  return undefined;
}

export async function createRecord<C extends Collection, Input extends { id?: string }>(
  scope: Scope,
  collection: C,
  input: Input,
  create: Create<C, Input>,
): Promise<Rows[C]> {
  requireRole(scope.member, collection, "create");
  const repeat = input.id === undefined ? undefined : await findRepeat(scope, collection, input.id);
  return repeat ?? create(scope, input);
}

export async function updateRecord<C extends Collection, Patch>(
  scope: Scope,
  collection: C,
  id: string,
  patch: Patch,
  update: Update<C, Patch>,
): Promise<Rows[C]> {
  requireRole(scope.member, collection, "update");
  const row = await findRecord(scope, collection, id);
  if (!row) throw wasDeleted();
  requireRight(scope.member, collection, "update", row);
  return update(scope, row, patch);
}

export async function deleteRecord<C extends Collection>(
  scope: Scope,
  collection: C,
  id: string,
  remove: Remove<C>,
): Promise<void> {
  requireRole(scope.member, collection, "delete");
  const row = await findRecord(scope, collection, id);
  if (!row) return;
  requireRight(scope.member, collection, "delete", row);
  await remove(scope, row);
}
