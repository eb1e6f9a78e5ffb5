import { accessSync, constants, mkdirSync } from "node:fs";
import { isIP } from "node:net";
import { join, resolve } from "node:path";
import envPaths from "env-paths";
import * as z from "zod";
import type { Store } from "./db/open";
import { codeOf, SetupError } from "./errors";

const wholeNumber = (min: number, max: number): z.ZodType<number, string> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().min(min, error).max(max, error));
};

const startingWith = (...schemes: string[]): z.ZodString =>
  z
    .string()
    .refine(
      (value) => schemes.some((scheme) => value.startsWith(scheme)) && URL.canParse(value),
      `must be a URL that starts with ${schemes.join(" or ")}`,
    );

const isProxy = (entry: string): boolean =>
  ["loopback", "linklocal", "uniquelocal"].includes(entry) ||
  isIP(entry) !== 0 ||
  z.union([z.cidrv4(), z.cidrv6()]).safeParse(entry).success;

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(4000),
  DATA_DIR: z
    .string()
    .default(envPaths("adhd-focus-tracking", { suffix: "" }).data)
    .transform((path) => resolve(path)),
  DATABASE_URL: startingWith("postgres://", "postgresql://").optional(),
  SMTP_URL: startingWith("smtp://", "smtps://").optional(),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address").default("no-reply@localhost"),
  PUBLIC_URL: startingWith("https://", "http://")
    .transform((url) => url.replace(/\/+$/, ""))
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(",").every((entry) => isProxy(entry.trim())),
      "must list the proxies' addresses, such as loopback or 10.0.0.0/8",
    )
    .optional(),
  RATE_LIMIT: wholeNumber(1, 1_000_000_000).default(12_000),
});

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. A message never quotes a value, which may hold a password. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new SetupError(`${error.issues[0]?.path.join()} ${error.issues[0]?.message}.`);
}

/** Where the settings say that the data is. It makes the data folder if SQLite needs one. */
export function storeOf({ DATABASE_URL, DATA_DIR }: Settings): Store {
  if (DATABASE_URL) return { url: DATABASE_URL };
  try {
    mkdirSync(DATA_DIR, { recursive: true });
    accessSync(DATA_DIR, constants.W_OK);
  } catch (error) {
    throw new SetupError(
      `Cannot write to the data folder ${DATA_DIR} (${codeOf(error)}). Set DATA_DIR to another.`,
    );
  }
  return { file: join(DATA_DIR, "focus.sqlite") };
}
