import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@focus/core";
import { describe, expect, test } from "vitest";
import { ATTEMPT_LIMITS } from "../src/auth/attempts";
import { argon2Passwords } from "../src/auth/passwords";
import { client, family, PASSWORD, signUp, snap, tally, times } from "./support/client";
import { tablesMentioning } from "./support/databases";
import { useServer } from "./support/server";

const server = await useServer();
const nobody = client(server.url);

const logIn = (email, password = PASSWORD) => nobody.outcome("POST", "/auth/login", { email, password });

async function askForCode(email, more = {}) {
  await nobody.post("/auth/magic-link", { email, ...more });
  return /code=(\w{8})/.exec(server.mails.at(-1).text)[1];
}

async function signInByMail(email) {
  const { token, user } = await nobody.post("/auth/magic-link", { email, code: await askForCode(email) });
  return { ...client(server.url, token), user };
}

describe("passwords", () => {
  test("an address is the same in any case and with spaces round it", async () => {
    const ana = await signUp(server.url, { email: " Ana@Example.org " });
    expect(ana.email).toBe("ana@example.org");
    expect(await logIn("ANA@example.org ")).toBe("200");
    const again = { email: "ana@example.org", password: PASSWORD, displayName: "Other" };
    expect(await nobody.outcome("POST", "/auth/signup", again)).toBe("409 email_taken");
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await signUp(server.url);
    const wrong = await nobody.send("POST", "/auth/login", { email, password: "not this one" });
    expect(wrong).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
    expect(await nobody.send("POST", "/auth/login", { email: "x@example.org", password: PASSWORD })).toEqual(
      wrong,
    );
  });

  test("passwords are stored as argon2id, and tokens as hashes", async () => {
    const { token } = await signUp(server.url);
    expect(await argon2Passwords().hash(PASSWORD)).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
    expect(await tablesMentioning(server.db, PASSWORD)).toEqual([]);
    expect(await tablesMentioning(server.db, token)).toEqual([]);
  });

  test("a password matches however its accents were composed", async () => {
    const { email } = await signUp(server.url, { password: "şifrem güçlü".normalize("NFD") });
    expect(await logIn(email, "şifrem güçlü".normalize("NFC"))).toBe("200");
  });

  test("signing out ends that session only", async () => {
    const ana = await signUp(server.url);
    const { token } = await nobody.post("/auth/login", { email: ana.email, password: PASSWORD });
    await ana.post("/auth/logout");
    expect(await ana.outcome("GET", "/account")).toBe("401 unauthorized");
    expect(await client(server.url, token).outcome("GET", "/account")).toBe("200");
  });

  test("a change needs the current password, and ends the other sessions", async () => {
    const ana = await signUp(server.url);
    const { token } = await nobody.post("/auth/login", { email: ana.email, password: PASSWORD });
    const password = "a new password";
    expect(await ana.outcome("PATCH", "/account", { password })).toBe("403 wrong_password");
    expect(await ana.outcome("PATCH", "/account", { password, currentPassword: "no" })).toBe(
      "403 wrong_password",
    );
    await ana.patch("/account", { password, currentPassword: PASSWORD });
    expect(await ana.outcome("GET", "/account")).toBe("200");
    expect(await client(server.url, token).outcome("GET", "/account")).toBe("401 unauthorized");
    expect([await logIn(ana.email), await logIn(ana.email, password)]).toEqual([
      "401 invalid_credentials",
      "200",
    ]);
  });

  test("guesses are limited even in parallel, and allowed again after 15 minutes", async () => {
    const { email } = await signUp(server.url);
    expect(await tally(times(25, () => logIn(email, "a guess")))).toEqual({
      "401 invalid_credentials": ATTEMPT_LIMITS.password,
      "429 rate_limited": 25 - ATTEMPT_LIMITS.password,
    });
    expect(await logIn(email)).toBe("429 rate_limited");
    server.clock.advance(15 * MINUTE_MS);
    expect(await logIn(email)).toBe("200");
  });

  test("right passwords do not count against the limit on checking one", async () => {
    const ana = await signUp(server.url);
    const check = (password) => ana.outcome("POST", "/account/password-check", { password });
    for (let turn = 0; turn < 12; turn++) expect(await check(PASSWORD)).toBe("204");
    expect(await tally(times(12, () => check("a guess")))).toEqual({
      "403 wrong_password": 10,
      "429 rate_limited": 2,
    });
  });
});

describe("signing in by mail", () => {
  test("known and unknown addresses are answered alike, and confirming makes the account", async () => {
    const { email } = await signUp(server.url);
    const known = await nobody.send("POST", "/auth/magic-link", { email });
    expect(known.body).toEqual({ delivery: "console" });
    expect(await nobody.send("POST", "/auth/magic-link", { email: "new.person@example.org" })).toEqual(known);
    const person = await signInByMail("new.person@example.org");
    expect(person.user).toMatchObject({ displayName: "new.person", hasPassword: false });
    server.clock.advance(60 * MINUTE_MS);
    expect((await person.patch("/account", { password: PASSWORD })).hasPassword).toBe(true);
  });

  test("a mail scanner opens the link first, and the person still signs in, once", async () => {
    const email = "a+b@example.org";
    const code = await askForCode(email, { language: "tr" });
    const { subject, text } = server.mails.at(-1);
    const link = `${server.url}/link#email=a%2Bb%40example.org&code=${code}`;
    expect([subject, text.split("\n")[1]]).toEqual(["Giriş kodunuz", link]);
    await (await fetch(link)).text();
    const typed = `${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    const confirm = () => nobody.outcome("POST", "/auth/magic-link", { email, code: typed });
    expect(await tally(times(4, confirm))).toEqual({ 200: 1, "400 invalid_code": 3 });
  });

  test("a code is good for its own address and 15 minutes, and guesses are limited", async () => {
    const email = `${randomUUID()}@example.org`;
    const code = await askForCode(email);
    const confirm = (fields) => nobody.outcome("POST", "/auth/magic-link", { email, code, ...fields });
    expect(await confirm({ email: "other@example.org" })).toBe("400 invalid_code");
    server.clock.advance(15 * MINUTE_MS);
    expect(await tally(times(11, confirm))).toEqual({ "400 invalid_code": 10, "429 rate_limited": 1 });
  });

  test("one address cannot be flooded with mail", async () => {
    const ask = () => nobody.outcome("POST", "/auth/magic-link", { email: "flood@example.org" });
    expect(await tally(times(12, ask))).toEqual({ 200: 10, "429 rate_limited": 2 });
  });

  test("the first one ends the sessions and password of whoever signed up with the address", async () => {
    const squatter = await signUp(server.url);
    const holder = await signInByMail(squatter.email);
    expect(holder.user).toMatchObject({ id: squatter.id, hasPassword: false });
    expect(await squatter.outcome("GET", "/account")).toBe("401 unauthorized");
    expect(await logIn(squatter.email)).toBe("401 invalid_credentials");
  });

  test("a forgotten password is replaced within 15 minutes of signing in by mail", async () => {
    const email = `${randomUUID()}@example.org`;
    const first = await signInByMail(email);
    await first.patch("/account", { password: PASSWORD });
    const second = await signInByMail(email);
    expect(second.user.hasPassword).toBe(true);
    expect(await first.outcome("GET", "/account")).toBe("200");
    await second.patch("/account", { password: "remembered now" });
    server.clock.advance(15 * MINUTE_MS);
    expect(await second.outcome("PATCH", "/account", { password: "yet another" })).toBe("403 wrong_password");
  });
});

test("deleting an account deletes the patients it alone owns, and leaves its answers about others", async () => {
  const shared = await family(server.url);
  const leaver = await shared.join({ role: "owner", displayName: "Zeynep Leaver" });
  await leaver.post(`${shared.at}/responses`, snap());
  const own = await leaver.post("/patients", { name: "Only Mine", birthDate: "2015-01-01" });
  await askForCode(leaver.email);
  await leaver.delete("/account");

  expect(await leaver.outcome("GET", "/account")).toBe("401 unauthorized");
  expect(await shared.owner.list(`${shared.at}/responses`)).toMatchObject([
    { respondentId: leaver.id, setting: "school" },
  ]);
  for (const gone of ["Zeynep Leaver", leaver.email, "Only Mine"])
    expect(await tablesMentioning(server.db, gone)).toEqual([]);
  expect(await tablesMentioning(server.db, own.id)).toEqual(["deletedPatients"]);
});
