import type { Passwords } from "./auth/passwords";
import type { Db } from "./db/tables";
import type { Mailer } from "./mail/mailer";

/** Everything from outside that the services use. */
export interface Context {
  db: Db;
  /** Milliseconds since the epoch. */
  clock: () => number;
  /** For windows and prompts. Secrets and ids always come from `node:crypto`. */
  random: () => number;
  passwords: Passwords;
  mailer: Mailer;
  /** A function, because the port may be known only once the server listens. */
  publicUrl: () => string;
  log: (line: string) => void;
}
