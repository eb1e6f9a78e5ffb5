import { existsSync } from "node:fs";
import { join } from "node:path";
import { fail, readJson, ROOT, run } from "./run.mjs";

function checkNode() {
  const needed = readJson(join(ROOT, "package.json")).engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(needed, "en", { numeric: true }) < 0) {
    fail(`Node ${needed} or newer is needed, and this is ${process.versions.node}.`);
  }
}

/** npm lists what it installed in a lock file of its own. Optional packages differ by platform. */
function matchesLock() {
  const record = join(ROOT, "node_modules/.package-lock.json");
  if (!existsSync(record)) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson(join(ROOT, "package-lock.json")).packages).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes("node_modules/") ||
      (installed[path] ? installed[path].version === version : optional || devOptional),
  );
}

/** Runs `npm ci` unless what is installed agrees with the lock file. */
export function install() {
  checkNode();
  if (matchesLock()) return;
  // An outer `npm pack --dry-run` or `npm install --global` hands its flags down, so they are reset.
  const flags = ["--include=dev", "--global=false", "--dry-run=false", "--no-audit", "--no-fund"];
  run("Installing packages", ["npm", "ci", ...flags], {
    env: { FOCUS_SKIP_PREPARE: "1" },
    shell: process.platform === "win32",
  });
}
