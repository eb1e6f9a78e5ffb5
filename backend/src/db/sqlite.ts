import Database from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteStatement } from "kysely";
import type { Db } from "./tables";

const CACHED_STATEMENTS = 400;

/** SQLite has no booleans or arrays. They are converted here, so that both databases give the same rows. */
const DECODERS: Record<string, (value: unknown) => unknown> = {
  boolean: (value) => value === 1,
  "integer[]": (value) => JSON.parse(String(value)),
};

const encode = (value: unknown): unknown =>
  typeof value === "boolean" ? Number(value) : Array.isArray(value) ? JSON.stringify(value) : value;

function convertingStatement(statement: Database.Statement): SqliteStatement {
  const decoders = (statement.reader ? statement.columns() : []).flatMap(({ name, type }) => {
    const decode = DECODERS[type?.toLowerCase() ?? ""];
    return decode ? [{ name, decode }] : [];
  });
  const all = (parameters: readonly unknown[]): unknown[] => {
    const rows = statement.all(parameters.map(encode)) as Record<string, unknown>[];
    for (const { name, decode } of decoders) for (const row of rows) row[name] = decode(row[name]);
    return rows;
  };
  return {
    reader: statement.reader,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters.map(encode)),
  };
}

/** Kysely assumes otherwise, and would leave half of a failed migration behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
}

export function connectSqlite(file: string): Db {
  const database = new Database(file);
  // FULL syncs each commit to disk; secure_delete overwrites deleted rows.
  database.exec("pragma synchronous = FULL; pragma foreign_keys = ON; pragma secure_delete = ON");
  // 2 MB in place of 16: the system caches the file as well.
  database.exec("pragma cache_size = -2000");
  const statements = new Map<string, SqliteStatement>();
  const prepare = (text: string): SqliteStatement => {
    const cached = statements.get(text);
    if (cached) return cached;
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    const statement = convertingStatement(database.prepare(text));
    statements.set(text, statement);
    return statement;
  };
  const dialect = new Dialect({
    database: {
      prepare,
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
  return new Kysely({ dialect });
}
