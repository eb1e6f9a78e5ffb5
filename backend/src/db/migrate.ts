import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from "kysely";
import { SetupError } from "../errors";
import * as initial from "./migrations/0001-initial";
import type { Db } from "./tables";

/** A released migration is never edited. A change of schema is a new entry. */
const MIGRATIONS = { "0001-initial": initial };

export const SCHEMA_VERSION = Object.keys(MIGRATIONS).length;

/** The store's schema version, 0 if it is empty. It only reads, and refuses a store from a later release. */
export async function checkVersion(db: Db): Promise<number> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return 0;
  const { rows } = await sql`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  if (rows.length > SCHEMA_VERSION) {
    throw new SetupError(
      `The data has schema version ${rows.length}, newer than this release's ${SCHEMA_VERSION}. Install a newer release.`,
    );
  }
  return rows.length;
}

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
