import type { Kysely } from "kysely";
import type { Db, Tables } from "./tables";

export type AnyRow = Record<string, unknown>;

/** For code that treats every table alike. Its callers restore the row type. */
export const anyTable = (db: Db): Kysely<Record<string, AnyRow>> =>
  db as unknown as Kysely<Record<string, AnyRow>>;

/** Keeps a statement well under both databases' limits on parameters. */
export const BATCH_ROWS = 500;

export async function insertRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Tables[T][],
): Promise<void> {
  for (let from = 0; from < rows.length; from += BATCH_ROWS) {
    const batch = rows.slice(from, from + BATCH_ROWS) as unknown as AnyRow[];
    await anyTable(db).insertInto<string>(table).values(batch).execute();
  }
}

/** Runs reads on one unchanging view of the database. */
export const readConsistently = <T>(db: Db, read: (view: Db) => Promise<T>): Promise<T> =>
  db.transaction().setIsolationLevel("repeatable read").execute(read);
