import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { addDays } from "@focus/core";
import { expect, test } from "vitest";
import { BACKED_UP } from "../src/db/backup";
import { openStore } from "../src/db/open";
import { client, daily, family, times } from "./support/client";
import { useCommand } from "./support/use-command";

const command = await useCommand();

test("a backup holds every table but the short-lived ones", async () => {
  const db = await openStore({ file: ":memory:" });
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  expect([...BACKED_UP.map(([name]) => name), "attempts", "mailCodes"].sort()).toEqual(tables.sort());
  await db.destroy();
});

test("a backup taken during writes is consistent, and devices start afresh from its restore", async () => {
  const store = await command.newStore();
  const server = await command.serve(store);
  const { owner, at } = await family(server.url);
  const anchorDate = "1990-01-01";
  const task = await owner.post(`${at}/tasks`, daily({ points: 1, anchorDate }));
  let day = 0;
  const tick = () =>
    owner.post(`${at}/completions`, { taskId: task.id, occurrenceDate: addDays(anchorDate, day++) });
  while (day < 520) await Promise.all(times(10, tick));
  const { cursor } = await owner.sync();

  const file = join(command.newFolder(), "backup.sqlite");
  let finished = false;
  const backup = command.run(["backup", file], store).finally(() => (finished = true));
  while (!finished && day < 8_000) await tick();
  expect(await backup).toEqual({ status: 0, stdout: `Backed up to ${file}\n`, stderr: "" });
  expect(readdirSync(join(file, ".."))).toEqual(["backup.sqlite"]);

  const target = await command.newStore();
  expect((await command.run(["restore", file], target)).status).toBe(0);
  const restored = client((await command.serve(target)).url, owner.token);
  let page = await restored.get(`${at}/completions`);
  let ticks = page.items.length;
  while (page.next) {
    page = await restored.get(`${at}/completions?after=${page.next}`);
    ticks += page.items.length;
  }
  expect(ticks).toBeGreaterThanOrEqual(520);
  expect((await restored.sync(cursor)).changes).toMatchObject([
    { reset: true, patient: { pointsBalance: ticks }, records: { tasks: [task] } },
  ]);

  expect((await command.run(["restore", file], store)).stderr).toContain("already holds accounts");
  expect((await command.run(["backup", file], store)).stderr).toContain("exists already");
});

test("a missing store, a missing backup and a file that is no backup are refused", async () => {
  const DATA_DIR = command.newFolder();
  const file = join(command.newFolder(), "backup.sqlite");
  const complaint = async (verb) => (await command.run([verb, file], { DATA_DIR })).stderr;
  expect(await complaint("backup")).toContain("There is no data");
  expect(await complaint("restore")).toContain("There is no file");
  writeFileSync(file, "");
  expect(await complaint("restore")).toContain("is not a backup");
  expect(readdirSync(DATA_DIR)).toEqual([]);
});
