import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { buildServer } from "../../build.mjs";

/** Builds the real command, and runs it in child processes until `cleanUp`. */
export async function buildCommand() {
  // Inside the checkout, so that the bundle finds its native modules.
  const builds = fileURLToPath(new URL("../../.build", import.meta.url));
  mkdirSync(builds, { recursive: true });
  const folder = mkdtempSync(join(builds, "command-"));
  const bundle = join(folder, "server.mjs");
  await buildServer(bundle);
  const scratch = mkdtempSync(join(tmpdir(), "focus-test-"));
  const running = new Set<() => Promise<unknown>>();

  function launch(args, settings) {
    const child = spawn(process.execPath, [bundle, ...args], {
      env: { PORT: "0", DATA_DIR: scratch, ...settings },
    });
    const output = { stdout: "", stderr: "" };
    child.stdout.on("data", (text) => (output.stdout += text));
    child.stderr.on("data", (text) => (output.stderr += text));
    const ended = once(child, "close").then(([status]) => ({ status, ...output }));
    const stop = (signal: NodeJS.Signals = "SIGTERM") => {
      child.kill(signal);
      return ended;
    };
    running.add(() => stop("SIGKILL"));
    return { child, output, ended, stop };
  }

  return {
    newFolder: () => mkdtempSync(join(scratch, "data-")),
    run: (args, settings = {}) => launch(args, settings).ended,
    async serve(settings = {}, args = []) {
      const { child, output, ended, stop } = launch(args, settings);
      const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on("data", () => {
          const address = /^Open (\S+)\n/m.exec(output.stdout)?.[1];
          if (address) resolve(address);
        });
        void ended.then(({ stderr }) => reject(new Error(`The server stopped: ${stderr}`)));
      });
      return { url, output, stop, pid: child.pid };
    },
    async cleanUp() {
      await Promise.all([...running].map((stop) => stop()));
      for (const path of [folder, scratch]) rmSync(path, { recursive: true });
    },
  };
}
