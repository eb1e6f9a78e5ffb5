import type { Collection, Page, RecordOf } from "@focus/core";
import { sql, type SelectQueryBuilder } from "kysely";
import { anyTable, type AnyRow } from "../db/bulk";
import type { Rows } from "../db/tables";
import { readableRows, requireRole } from "./access";
import { present } from "./present";
import type { View } from "./scope";

export const PAGE_SIZE = 200;

/** Lists run oldest first by this column, and notes newest first. */
const LIST_ORDER: { [C in Collection]: keyof Rows[C] & string } = {
  memberships: "joinedAt",
  invites: "expiresAt",
  tasks: "createdAt",
  completions: "occurrenceDate",
  rewards: "createdAt",
  redemptions: "requestedAt",
  schedules: "windowStart",
  responses: "submittedAt",
  programmes: "startsAt",
  prompts: "firesAt",
  answers: "answeredAt",
  notes: "createdAt",
};

export type RowQuery = SelectQueryBuilder<Record<string, AnyRow>, string, AnyRow>;

/** Where every read on a member's behalf starts. */
export const selectReadable = ({ db, member }: View, collection: Collection): RowQuery =>
  anyTable(db)
    .selectFrom(collection as string)
    .selectAll()
    .where(readableRows(member, collection));

export const presentRows = <C extends Collection>(view: View, collection: C, rows: AnyRow[]): RecordOf<C>[] =>
  rows.map((row) => present(view, collection, row as unknown as Rows[C]));

export interface ListQuery {
  /** `<order value>_<id>` of the last row seen, so that a page survives the deletion of that row. */
  after?: string;
  programmeId?: string;
}

export async function listRecords<C extends Collection>(
  view: View,
  collection: C,
  { after, programmeId }: ListQuery,
): Promise<Page<RecordOf<C>>> {
  requireRole(view.member, collection, "read");
  const column: string = LIST_ORDER[collection];
  const [direction, beyond] = collection === "notes" ? (["desc", "<"] as const) : (["asc", ">"] as const);
  let query = selectReadable(view, collection).orderBy(column, direction).orderBy("id", direction);
  if (programmeId) query = query.where("programmeId", "=", programmeId);
  if (after) query = query.where(sql`(${sql.ref(column)}, id)`, beyond, sql`(${sql.join(after.split("_"))})`);
  const rows = await query.limit(PAGE_SIZE + 1).execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: presentRows(view, collection, rows.slice(0, PAGE_SIZE)),
    next: last ? `${last[column]}_${last.id}` : null,
  };
}
