/** A backup is one SQLite file, whichever database it comes from or goes to. */
import { existsSync } from "node:fs";
import { copyFile, mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { COLLECTIONS } from "@focus/core";
import { sql } from "kysely";
import { codeOf, SetupError } from "../errors";
import { newSyncKey } from "../services/cursor";
import { anyTable, BATCH_ROWS, insertRows, readConsistently, type AnyRow } from "./bulk";
import { migrate, SCHEMA_VERSION } from "./migrate";
import { inspectStore, openStore, type Store } from "./open";
import type { Db, Tables } from "./tables";

/** Each table with its primary key, parents first. Mail codes and counters of tries are not worth keeping. */
export const BACKED_UP: [keyof Tables, ...string[]][] = [
  ["users", "id"],
  ["sessions", "tokenHash"],
  ["patients", "id"],
  ["deletedPatients", "id"],
  ...COLLECTIONS.map((collection): [keyof Tables, string] => [collection, "id"]),
  ["completionAliases", "patientId", "id"],
  ["markers", "patientId", "collection", "id", "audience"],
];

async function copyTables(from: Db, to: Db): Promise<void> {
  for (const [table, ...key] of BACKED_UP) {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    const firstBatch = anyTable(from)
      .selectFrom(table as string)
      .selectAll()
      .orderBy(columns)
      .limit(BATCH_ROWS);
    let rows: AnyRow[] = await firstBatch.execute();
    while (rows.length > 0) {
      await insertRows(to, table, rows as unknown as Tables[typeof table][]);
      const last = sql.join(key.map((column) => rows.at(-1)?.[column]));
      rows = await firstBatch.where(sql`(${columns})`, ">", sql`(${last})`).execute();
    }
  }
}

async function closing<T>(db: Db, use: (db: Db) => Promise<T>): Promise<T> {
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}

async function withScratchFile(parent: string, use: (file: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(join(parent, ".focus-")).catch((error: unknown) => {
    throw new SetupError(`Cannot write to ${parent} (${codeOf(error)}).`);
  });
  await use(join(folder, "backup.sqlite")).finally(() => rm(folder, { recursive: true }));
}

/** Copies one consistent view, while a server goes on writing. The file appears only when it is complete. */
export async function backUp(store: Store, file: string): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose a new name.`);
  if ("file" in store && !existsSync(store.file))
    throw new SetupError(`There is no data at ${store.file}. Check DATA_DIR.`);
  const { db, version } = await inspectStore(store);
  await closing(db, async (source) => {
    if (version !== SCHEMA_VERSION) {
      throw new SetupError(
        `The data has schema version ${version}. Back it up with the release that serves it.`,
      );
    }
    await withScratchFile(dirname(file), async (scratch) => {
      await closing((await inspectStore({ file: scratch })).db, async (target) => {
        await migrate(target);
        await target.transaction().execute((to) => readConsistently(source, (from) => copyTables(from, to)));
      });
      await rename(scratch, file);
    });
  });
}

async function load(backup: Db, db: Db): Promise<void> {
  if (await db.selectFrom("users").select("id").limit(1).executeTakeFirst()) {
    throw new SetupError("The store already holds accounts. Restore into an empty DATA_DIR or database.");
  }
  await copyTables(backup, db);
  // Devices may hold revisions that the backup never reached, and that new writes will use again.
  for (const { id } of await db.selectFrom("memberships").select("id").execute()) {
    await db.updateTable("memberships").set({ syncKey: newSyncKey() }).where("id", "=", id).execute();
  }
}

/** All or nothing, and never over existing data. An older backup is migrated on a copy. */
export async function restore(file: string, store: Store): Promise<void> {
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  const { db: original, version } = await inspectStore({ file });
  await original.destroy();
  if (version === 0) throw new SetupError(`${file} is not a backup of this app.`);
  await withScratchFile(tmpdir(), async (scratch) => {
    await copyFile(file, scratch);
    await closing(await openStore({ file: scratch }), async (backup) =>
      closing(await openStore(store), (target) => target.transaction().execute((db) => load(backup, db))),
    );
  });
}
