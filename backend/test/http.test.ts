import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { sql } from "kysely";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { startStandIn } from "./stand-in";
import { client, family, signUp, tally, times } from "./support/client";
import { useServer } from "./support/server";

const folder = mkdtempSync(join(tmpdir(), "focus-web-"));
afterAll(() => rmSync(folder, { recursive: true }));
const FONT = "assets/__node_modules/@expo-google-fonts/inter/Inter.abc.ttf";
for (const [name, content] of Object.entries({
  "outside.txt": "not for the web",
  "web/index.html": "<title>App</title>",
  "web/favicon.ico": "icon",
  "web/_expo/entry-abc.js": "plain",
  "web/_expo/entry-abc.js.br": brotliCompressSync("compressed"),
  [`web/${FONT}`]: "font",
})) {
  mkdirSync(dirname(join(folder, name)), { recursive: true });
  writeFileSync(join(folder, name), content);
}

const server = await useServer({ webDir: join(folder, "web") });
const get = (url, headers = {}) => server.app.inject({ url, headers });

async function ownServer(options) {
  const own = await startStandIn(options);
  onTestFinished(own.close);
  return own;
}

describe("the web app", () => {
  test.each(["/", "/index.html", "/welcome", "/link", "/p/123/tasks?x=1", "/child/rewards"])(
    "%s is the page, never cached, under a policy that allows only its own scripts",
    async (url) => {
      const { statusCode, body, headers } = await get(url, {
        accept: "text/html,*/*",
        "accept-encoding": "br, gzip",
      });
      expect([statusCode, body, headers.etag]).toEqual([200, "<title>App</title>", undefined]);
      expect(headers).toMatchObject({
        "cache-control": "no-cache",
        "x-frame-options": "DENY",
        "referrer-policy": "no-referrer",
      });
      expect(headers["content-security-policy"]).toContain("default-src 'self';");
      expect(headers["content-security-policy"]).not.toMatch(/script-src|upgrade-insecure/);
    },
  );

  test("hashed files are immutable, and sent compressed where the build has done that", async () => {
    const script = await fetch(`${server.url}/_expo/entry-abc.js`, { headers: { "accept-encoding": "br" } });
    expect([await script.text(), script.headers.get("content-type")]).toEqual([
      "compressed",
      expect.stringContaining("javascript"),
    ]);
    for (const path of [FONT, FONT.replace("@", "%40")]) {
      const { body, headers } = await get(`/${path}`, { "accept-encoding": "br, gzip" });
      expect([body, headers["cache-control"]]).toEqual(["font", "public, max-age=31536000, immutable"]);
    }
    expect((await get("/favicon.ico")).body).toBe("icon");
  });

  test("anything else is a JSON refusal, and nothing outside the folder is served", async () => {
    for (const url of [
      "/nothing",
      "/_expo/old.js",
      "/_expo/",
      "/assets",
      "/favicon.ico/x",
      `/${"x".repeat(400)}`,
      "/%00",
      "/..%2foutside.txt",
      "/assets/..%2f..%2foutside.txt",
    ]) {
      const reply = await get(url, { "accept-encoding": "br" });
      expect([Math.floor(reply.statusCode / 100), typeof reply.json().code], url).toEqual([4, "string"]);
      expect(reply.body).not.toContain(folder);
    }
    expect(await client(server.url).outcome("POST", "/welcome", {})).toBe("404 not_found");
  });
});

describe("limits", () => {
  test("the longest note fits even when escaped, and a larger body is refused", async () => {
    const { owner, at } = await family(server.url);
    const headers = { authorization: `Bearer ${owner.token}`, "content-type": "application/json" };
    const body = `{"text":"${"\\ud83d\\ude00".repeat(500)}"}`;
    expect((await fetch(`${server.url}${at}/notes`, { method: "POST", headers, body })).status).toBe(201);
    expect(await owner.outcome("POST", `${at}/notes`, { text: "x".repeat(20_000) })).toBe("413 too_large");
  });

  const from = (own, address) => client(own.url, undefined, { "x-forwarded-for": address });

  test("requests are limited by address, with or without a session, and a forged header changes nothing", async () => {
    const own = await ownServer({ requestsPerMinute: 5 });
    const outcomes = times(8, (turn) => from(own, `192.0.2.${turn}`).outcome("GET", "/account"));
    expect(await tally(outcomes)).toEqual({ "401 unauthorized": 5, "429 rate_limited": 3 });
    expect(Number((await own.app.inject("/health")).headers["retry-after"])).toBeGreaterThan(0);
  });

  test("behind a trusted proxy each client has a limit of its own", async () => {
    const own = await ownServer({ requestsPerMinute: 5, trustProxy: "loopback" });
    const outcomes = times(8, (turn) => from(own, `198.51.100.${turn}, 192.0.2.1`).outcome("GET", "/health"));
    expect(await tally(outcomes)).toEqual({ 200: 5, "429 rate_limited": 3 });
    expect(await from(own, "192.0.2.2").outcome("GET", "/health")).toBe("200");
  });
});

test("API replies are not to be stored or sniffed, and the description is generated from the schemas", async () => {
  const reply = await get("/openapi.json");
  expect(reply.headers).toMatchObject({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
  const { schema } =
    reply.json().paths["/patients/{patientId}/responses"].post.requestBody.content["application/json"];
  expect(schema.properties.answers).toMatchObject({ minItems: 18, maxItems: 18 });
});

test("a fault is logged without the URL, the token or what the database said", async () => {
  const own = await ownServer({});
  const { owner, at, patient } = await family(own.url);
  await sql`create trigger broken before insert on notes begin select raise(abort, 'Sam slept badly'); end`.execute(
    own.db,
  );
  const reply = await owner.send("POST", `${at}/notes`, { text: "Sam slept badly" });
  expect([reply.status, reply.body.code]).toEqual([500, "internal"]);
  expect(own.logs).toEqual([
    expect.stringMatching(/^POST \/patients\/:patientId\/notes failed \(SQLITE_\w+\)\n {4}at /),
  ]);
  for (const secret of ["slept", owner.token, patient.id])
    expect(reply.text + own.logs).not.toContain(secret);
});

test("the stand-in's switches fail the API and leave the web app alone", async () => {
  const own = await ownServer({ webDir: join(folder, "web") });
  const ana = await signUp(own.url);
  own.faults.fail = true;
  expect([await ana.outcome("GET", "/account"), (await own.app.inject("/")).statusCode]).toEqual([
    "503 database_unavailable",
    200,
  ]);
  Object.assign(own.faults, { fail: false, unauthorized: true });
  expect(await ana.outcome("GET", "/account")).toBe("401 unauthorized");
});
