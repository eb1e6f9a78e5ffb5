import { randomUUID } from "node:crypto";
import pg from "pg";
import { anyTable } from "../../src/db/bulk";

/** A superuser's URL of a throw-away PostgreSQL. With it, the API tests run there instead of on SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** An empty PostgreSQL database, or no `url` when the tests run on SQLite. */
export async function freshDatabase() {
  if (!POSTGRES_URL) return { url: undefined, drop: async () => {} };
  const name = `focus_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Every row of every table, as sorted JSON. */
export async function dump(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await anyTable(db).selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

export const tablesMentioning = async (db, text) =>
  Object.entries(await dump(db))
    .filter(([, rows]) => String(rows).includes(text))
    .map(([name]) => name)
    .sort();
