import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { test } from "@playwright/test";
import { answerAll, button, expect, startAsNewUser, tile } from "./support";

/** The built command as `npm start` runs it, or the one that was installed from the tarball. */
async function serve(DATA_DIR, PORT) {
  const env = { PATH: process.env.PATH, DATA_DIR, PORT };
  const child = spawn(process.execPath, [process.env.INSTALLED_COMMAND ?? "dist/server.mjs"], {
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const stop = () => child.kill() && once(child, "exit");
  for await (const line of createInterface(child.stdout)) {
    const [, url] = /^Open (\S+)/.exec(line) ?? [];
    if (url) return { url, stop };
  }
  throw new Error("The server did not start");
}

test("a result is still there after the server restarts", async ({ page }, testInfo) => {
  let server = await serve(testInfo.outputPath("data"), "0");
  try {
    await startAsNewUser(page, server, "2010-05-01");
    await page.getByRole("radio", { name: "SNAP" }).click();
    await button(page, "Save").click();
    const saved = page.waitForResponse((reply) => reply.url().endsWith("/responses") && reply.ok(), {
      timeout: 90_000,
    });
    await answerAll(page, () => "Quite a bit");
    await saved;
    await server.stop();
    server = await serve(testInfo.outputPath("data"), new URL(server.url).port);

    // Without the device's copy, the result can only come from the server.
    await page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith("user/"))
        .forEach((key) => localStorage.removeItem(key)),
    );
    await page.reload();
    await expect(tile(page, "Inattention")).toContainText(/2\.0.*high/);
  } finally {
    await server.stop();
  }
});
