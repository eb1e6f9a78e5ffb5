import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Db } from "./tables";

/** A lost connection fails the query that needs it. Without a listener it would also end the process. */
const ignore = (): void => {};

export function connectPostgres(connectionString: string): Db {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5_000,
    query_timeout: 60_000,
    keepAlive: true,
  });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
