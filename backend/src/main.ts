import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import manifest from "../../package.json";
import { backUp, restore } from "./db/backup";
import { seedDemo } from "./demo/family";
import { SetupError } from "./errors";
import { serve } from "./serve";
import { readSettings, storeOf } from "./settings";

const USAGE = `Usage: ${manifest.name} [command]

  (none)          Serve the API and the web app
  demo            The same, with a made-up family in a store that is thrown away
  backup <file>   Copy all data to a new file. Safe while the server runs
  restore <file>  Load a backup into an empty store
  --help, --version

Settings are environment variables:

  HOST, PORT      Where to listen (127.0.0.1, 4000)
  DATA_DIR        The folder for the SQLite file (the user's data folder)
  DATABASE_URL    Use this PostgreSQL database instead
  SMTP_URL        The mail server (unset: mail is printed here)
  MAIL_FROM       The sender of mail
  PUBLIC_URL      The address that links in mail lead to
  TRUST_PROXY     The addresses of reverse proxies, such as loopback
  RATE_LIMIT      API requests a minute from one address (12000)`;

async function run(args: string[]): Promise<void> {
  const [command, file] = args;
  if (args.includes("--help") || args.includes("-h")) return console.log(USAGE);
  if (args.includes("--version")) return console.log(manifest.version);

  // Data files and backups are for this user's eyes only.
  process.umask(0o077);
  const settings = readSettings(process.env);
  const webDir = join(fileURLToPath(import.meta.url), "../web");

  if (args.length === 0) {
    const where = settings.DATABASE_URL ? "Data is in PostgreSQL" : `Data folder: ${settings.DATA_DIR}`;
    await serve(settings, storeOf(settings), webDir, async () => [where]);
  } else if (command === "demo" && args.length === 1) {
    await serve({ ...settings, SMTP_URL: undefined }, { file: ":memory:" }, webDir, seedDemo);
  } else if (command === "backup" && file && args.length === 2) {
    await backUp(storeOf(settings), resolve(file));
    console.log(`Backed up to ${resolve(file)}`);
  } else if (command === "restore" && file && args.length === 2) {
    await restore(resolve(file), storeOf(settings));
    console.log(`Restored from ${resolve(file)}`);
  } else {
    throw new SetupError(`Expected demo, backup <file> or restore <file>. See ${manifest.name} --help.`);
  }
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : `Stopped by an error: ${String(error)}`);
  process.exit(1);
});
