import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fail, run, tool } from "./run.mjs";

/** The environment in which Playwright finds a browser. Without one at hand, Playwright installs its own. */
export function chromiumEnv() {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) fail(`CHROMIUM_PATH names no file: ${chosen}`);
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => ["chromium", "chromium-browser"].map((name) => join(folder, name)))
    .find((path) => existsSync(path));
  if (chosen || onPath) return { CHROMIUM_PATH: chosen || onPath };
  run("Installing Chromium", [...tool("@playwright/test", "playwright"), "install", "chromium"]);
  return {};
}
