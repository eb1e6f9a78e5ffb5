import { spawn, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const MOBILE = join(ROOT, "mobile");
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));

export function fail(message, status = 1) {
  console.error(message);
  process.exit(status);
}

/** The command line for an installed package's program. It needs no shell and nothing on PATH. */
export function tool(packageName, program = packageName) {
  const manifest = createRequire(join(MOBILE, "package.json")).resolve(`${packageName}/package.json`);
  const { bin } = readJson(manifest);
  return [process.execPath, join(dirname(manifest), typeof bin === "string" ? bin : bin[program])];
}

/** Runs a command to its end, and stops this script if it fails. */
export function run(title, [program, ...args], { env, ...options } = {}) {
  console.log(`\n> ${title}`);
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: "inherit",
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) fail(`${title} failed${error ? `: ${error.message}` : "."}`, status ?? 1);
}

/** Starts a long-running command that stops with this script. This script stops with it too. */
export function launch([program, ...args], { env, ...options } = {}) {
  const child = spawn(program, args, { stdio: "inherit", env: { ...process.env, ...env }, ...options });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill(signal));
  process.on("exit", () => child.kill());
  child.on("error", (error) => fail(error.message));
  child.on("exit", (status) => process.exit(status ?? 1));
}
