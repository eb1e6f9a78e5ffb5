import { sql } from "kysely";
import { codeOf, SetupError } from "../errors";
import { checkVersion, migrate } from "./migrate";
import { connectPostgres } from "./postgres";
import { connectSqlite } from "./sqlite";
import type { Db } from "./tables";

export type Store = { file: string } | { url: string };

/** Connects and reads the schema version, changing nothing. */
export async function inspectStore(store: Store): Promise<{ db: Db; version: number }> {
  let db: Db | undefined;
  try {
    db = "url" in store ? connectPostgres(store.url) : connectSqlite(store.file);
    return { db, version: await checkVersion(db) };
  } catch (error) {
    await db?.destroy();
    if (error instanceof SetupError) throw error;
    const name = "url" in store ? "the database at DATABASE_URL" : store.file;
    throw new SetupError(`Cannot open ${name}: ${(error as Error).message || codeOf(error)}`);
  }
}

/** Connects and brings the schema up to date. */
export async function openStore(store: Store): Promise<Db> {
  const { db } = await inspectStore(store);
  if ("file" in store) await sql`pragma journal_mode = WAL`.execute(db);
  await migrate(db);
  return db;
}
