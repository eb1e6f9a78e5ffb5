import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { COLLECTIONS } from "@focus/core";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { inspectStore } from "../src/db/open";
import { storeOf } from "../src/settings";
import { client, family, snap } from "./support/client";
import { dump } from "./support/databases";
import { useCommand } from "./support/use-command";

const command = await useCommand();

const oneLine = (pattern) => ({
  status: 1,
  stdout: "",
  stderr: expect.stringMatching(new RegExp(`^.*${pattern}.*\\n$`)),
});

async function logIn(url, email, password) {
  return client(url, (await client(url).post("/auth/login", { email, password })).token);
}

test("what was saved is there after a restart, and the output holds none of it", async () => {
  const store = await command.newStore();
  const first = await command.serve(store);
  const { owner, at } = await family(first.url);
  const response = await owner.post(`${at}/responses`, snap());
  const where = store.DATABASE_URL ? "Data is in PostgreSQL" : `Data folder: ${store.DATA_DIR}`;
  expect(await first.stop()).toEqual({ status: 0, stdout: `${where}\nOpen ${first.url}\n`, stderr: "" });
  const second = await command.serve(store);
  expect(await client(second.url, owner.token).list(`${at}/responses`)).toEqual([response]);
});

test("the data file is private, and keeps no trace of a deleted patient", async () => {
  const DATA_DIR = command.newFolder();
  const server = await command.serve({ DATA_DIR });
  const { owner, at } = await family(server.url);
  await owner.post(`${at}/notes`, { text: "A very private matter" });
  await owner.delete(at);
  await server.stop();
  expect(readdirSync(DATA_DIR)).toEqual(["focus.sqlite"]);
  expect(statSync(join(DATA_DIR, "focus.sqlite")).mode & 0o077).toBe(0);
  expect(readFileSync(join(DATA_DIR, "focus.sqlite"), "latin1")).not.toContain("private matter");
});

test("without a mail server the mail is printed, with a link to PUBLIC_URL", async () => {
  const server = await command.serve({
    DATA_DIR: command.newFolder(),
    PUBLIC_URL: "https://focus.example.org/",
  });
  await client(server.url).post("/auth/magic-link", { email: "ana@example.org" });
  expect((await server.stop()).stdout).toContain(
    "https://focus.example.org/link#email=ana%40example.org&code=",
  );
});

test("the demo serves a made-up family with the sign-ins that it prints, and stores nothing", async () => {
  const DATA_DIR = command.newFolder();
  const { url, output } = await command.serve({ DATA_DIR }, ["demo"]);
  const password = /password (\S+)/.exec(output.stdout)[1];
  const people = await Promise.all(
    output.stdout.match(/\S+@example\.org/g).map((email) => logIn(url, email, password)),
  );
  const [parent, teacher, doctor] = await Promise.all(
    people.map(async (each) => (await each.sync()).changes[0].records),
  );
  expect([parent, teacher, doctor].map(({ responses }) => responses.length)).toEqual([46, 22, 46]);
  expect(parent.programmes).toMatchObject([{ state: "completed" }]);
  expect(COLLECTIONS.filter((name) => !parent[name])).toEqual(["invites"]);
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test("--help and --version answer, and an unknown command is refused", async () => {
  expect((await command.run(["--help"])).stdout).toContain("restore <file>");
  expect((await command.run(["--version"])).stdout).toMatch(/^\d+\.\d+\.\d+\n$/);
  expect(await command.run(["backup"])).toEqual(oneLine("--help"));
});

describe("it stops with one clear line", () => {
  test.each([
    ["PORT", "eighty"],
    ["PORT", "70000"],
    ["DATABASE_URL", "mysql://user:secret@127.0.0.1/focus"],
    ["SMTP_URL", "127.0.0.1:25"],
    ["MAIL_FROM", "nobody"],
    ["PUBLIC_URL", "focus.example.org"],
    ["TRUST_PROXY", "true"],
    ["RATE_LIMIT", "0"],
  ])("on %s=%s", async (name, value) => {
    const result = await command.run([], { [name]: value });
    expect(result).toEqual(oneLine(`${name} must`));
    expect(result.stderr).not.toContain("secret");
  });

  test("on a taken port, and on a database that does not answer", async () => {
    const other = await command.serve({ DATA_DIR: command.newFolder() });
    const PORT = new URL(other.url).port;
    expect(await command.run([], { PORT })).toEqual(oneLine(`Port ${PORT} is already in use`));
    await other.stop();
    const result = await command.run([], { DATABASE_URL: `postgres://user:secret@127.0.0.1:${PORT}/focus` });
    expect(result).toEqual(oneLine("Cannot open the database at DATABASE_URL"));
    expect(result.stderr).not.toContain("secret");
  });

  test("on a data folder that cannot be written, and on a file that is not a database", async () => {
    const DATA_DIR = command.newFolder();
    const file = join(DATA_DIR, "focus.sqlite");
    writeFileSync(file, "Not a database. ".repeat(20));
    expect(await command.run([], { DATA_DIR: join(file, "below") })).toEqual(
      oneLine("Cannot write to the data folder"),
    );
    expect(await command.run([], { DATA_DIR })).toEqual(oneLine("not a database"));
  });
});

describe("schema versions", () => {
  /** A backup made by the first release. It is never regenerated. */
  const SAMPLE = new URL("fixtures/schema-1.sqlite", import.meta.url);

  function withSample() {
    const DATA_DIR = command.newFolder();
    const file = join(DATA_DIR, "focus.sqlite");
    copyFileSync(SAMPLE, file);
    return { DATA_DIR, file };
  }

  test.each(["opens", "restores"])("the stored sample of version 1 %s", async (how) => {
    const { DATA_DIR, file } = withSample();
    const store = how === "opens" ? { DATA_DIR } : await command.newStore();
    if (how === "restores") expect((await command.run(["restore", file], store)).status).toBe(0);
    const parent = await logIn((await command.serve(store)).url, "parent@example.org", "demo-password");
    const [{ id, name }] = await parent.list("/patients");
    expect(name).toBe("Sam (made up)");
    for (const collection of COLLECTIONS)
      expect(await parent.list(`/patients/${id}/${collection}`), collection).not.toEqual([]);
    await parent.post(`/patients/${id}/responses`, snap());
    expect(await parent.list(`/patients/${id}/responses`)).toHaveLength(47);
  });

  const FROM_THE_FUTURE = "insert into kysely_migration values ('9999-later', '2199-01-01')";

  test("a newer file is refused, byte for byte untouched", async () => {
    const { DATA_DIR, file } = withSample();
    new Database(file).exec(FROM_THE_FUTURE).close();
    const before = readFileSync(file);
    expect(await command.run([], { DATA_DIR })).toEqual(oneLine("newer than this release"));
    expect(await command.run(["restore", file], await command.newStore())).toEqual(
      oneLine("newer than this release"),
    );
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test("a store that a newer release has served is refused, with its rows untouched", async () => {
    const store = await command.newStore();
    await command.run(["restore", withSample().file], store);
    const { db } = await inspectStore(storeOf(store));
    await sql.raw(FROM_THE_FUTURE).execute(db);
    const before = await dump(db);
    expect(await command.run([], store)).toEqual(oneLine("newer than this release"));
    expect(await dump(db)).toEqual(before);
    await db.destroy();
  });
});
