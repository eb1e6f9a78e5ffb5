import { randomUUID } from "node:crypto";
import { COLLECTIONS } from "@focus/core";
import { describe, expect, test } from "vitest";
import { client, family, ids, ratings, signUp, snap } from "./support/client";
import { dump } from "./support/databases";
import { aim, fullRecord, routesOf, validBodies } from "./support/record";
import { TODAY, useServer } from "./support/server";

const server = await useServer();

const READERS = ["owner", "viewer", "helper", "removed", "stranger", "nobody"];

const same = (status) => Array(6).fill(status);
const signedIn = (status) => [...Array(5).fill(status), 401];
const members = (status) => [status, status, status, 404, 404, 401];
const owners = (status) => [status, 403, 403, 404, 404, 401];
/** The owner's own record, which a helper without `canViewResults` cannot tell exists. */
const results = (status) => [status, 403, 404, 404, 404, 401];
const P = "/patients/{patientId}";

/** The status for each of `READERS`. */
const TABLE = {
  "GET /health": same(200),
  "GET /openapi.json": same(200),
  "POST /auth/signup": [201, 409, 409, 409, 409, 409],
  "POST /auth/login": same(401),
  "POST /auth/magic-link": same(200),
  "POST /auth/logout": signedIn(204),
  "GET /account": signedIn(200),
  "PATCH /account": signedIn(200),
  "DELETE /account": signedIn(204),
  "POST /account/password-check": signedIn(204),
  "GET /sync": signedIn(200),
  "GET /patients": signedIn(200),
  "POST /patients": signedIn(201),
  "POST /invites/redeem": [409, 409, 409, 201, 409, 401],
  [`GET ${P}`]: members(200),
  [`PATCH ${P}`]: owners(200),
  [`DELETE ${P}`]: [204, 403, 403, 404, 404, 401],
  [`GET ${P}/memberships`]: members(200),
  [`PATCH ${P}/memberships/{id}`]: owners(200),
  [`DELETE ${P}/memberships/{id}`]: owners(409),
  [`GET ${P}/invites`]: owners(200),
  [`POST ${P}/invites`]: owners(201),
  [`PATCH ${P}/invites/{id}`]: owners(200),
  [`DELETE ${P}/invites/{id}`]: owners(204),
  [`GET ${P}/tasks`]: members(200),
  [`POST ${P}/tasks`]: owners(201),
  [`PATCH ${P}/tasks/{id}`]: owners(200),
  [`DELETE ${P}/tasks/{id}`]: owners(204),
  [`GET ${P}/completions`]: members(200),
  [`POST ${P}/completions`]: members(201),
  [`DELETE ${P}/completions/{id}`]: members(204),
  [`GET ${P}/rewards`]: members(200),
  [`POST ${P}/rewards`]: owners(201),
  [`PATCH ${P}/rewards/{id}`]: owners(200),
  [`DELETE ${P}/rewards/{id}`]: owners(204),
  [`GET ${P}/redemptions`]: members(200),
  [`POST ${P}/redemptions`]: members(201),
  [`PATCH ${P}/redemptions/{id}`]: owners(200),
  [`DELETE ${P}/redemptions/{id}`]: owners(204),
  [`GET ${P}/schedules`]: members(200),
  [`GET ${P}/responses`]: members(200),
  [`POST ${P}/responses`]: members(201),
  [`PATCH ${P}/responses/{id}`]: results(200),
  [`DELETE ${P}/responses/{id}`]: results(204),
  [`GET ${P}/programmes`]: members(200),
  [`POST ${P}/programmes`]: owners(201),
  [`PATCH ${P}/programmes/{id}`]: owners(200),
  [`DELETE ${P}/programmes/{id}`]: owners(204),
  [`GET ${P}/prompts`]: members(200),
  [`GET ${P}/answers`]: members(200),
  [`POST ${P}/answers`]: results(201),
  [`PATCH ${P}/answers/{id}`]: results(200),
  [`DELETE ${P}/answers/{id}`]: results(204),
  [`GET ${P}/notes`]: members(200),
  [`POST ${P}/notes`]: members(201),
  [`PATCH ${P}/notes/{id}`]: results(200),
  [`DELETE ${P}/notes/{id}`]: results(204),
};

async function cast() {
  const world = await fullRecord(server);
  const people = {
    owner: world.owner,
    viewer: await world.join({ canViewResults: true }),
    helper: await world.join(),
    removed: await world.join({ canViewResults: true }),
    stranger: await signUp(server.url),
    nobody: client(server.url),
  };
  await world.owner.delete(people.removed.membership);
  return { ...world, people };
}

test("the table names every route of the server", () => {
  expect(Object.keys(TABLE).sort()).toEqual(routesOf(server).sort());
});

test.each(Object.entries(TABLE))("%s", async (route, expected) => {
  const world = await cast();
  // On a patient's routes the owner goes last, so that the others meet the record as it was.
  const order = route.includes(P) ? READERS.toReversed() : READERS;
  const statuses = {};
  for (const reader of order) {
    const reply = await world.people[reader].send(...aim(route, world), validBodies(world)[route]);
    statuses[reader] = reply.status;
    const outsider = ["removed", "stranger", "nobody"].includes(reader) && route !== "POST /invites/redeem";
    if (outsider) expect(reply.text).not.toContain(world.patient.id);
  }
  expect(READERS.map((reader) => statuses[reader])).toEqual(expected);
});

describe("what each reader receives, by list and by sync", () => {
  const TEAM = ["memberships", "tasks", "completions", "rewards", "redemptions"];
  const RESULTS = ["schedules", "responses", "programmes", "prompts", "answers", "notes"];

  test.each([
    ["owner", COLLECTIONS],
    ["viewer", [...TEAM, ...RESULTS]],
    ["helper", TEAM],
  ])("%s", async (reader, readable) => {
    const { people, at, records, owner } = await cast();
    const childPinHash = `${"a".repeat(32)}:${"b".repeat(64)}`;
    await owner.patch(at, { childPinHash });
    await owner.post(`${at}/notes`, { text: "An unshared note" });
    const synced = await people[reader].sync();
    const received = [synced, await people[reader].get(at), await people[reader].get("/patients")];
    for (const collection of COLLECTIONS) {
      const { items = [] } = (await people[reader].send("GET", `${at}/${collection}`)).body;
      received.push(items);
      expect(ids(items), collection).toEqual(ids(synced.changes[0].records[collection]));
      expect(ids(items).includes(records[collection].id), collection).toBe(readable.includes(collection));
    }
    const text = JSON.stringify(received);
    for (const secret of [
      childPinHash,
      records.invites.code,
      owner.email,
      "An unshared note",
      "private prompt note",
    ]) {
      expect(text.includes(secret), secret).toBe(reader === "owner");
    }
    expect(text).not.toMatch(/syncKey|passwordHash|tokenHash|"rev"/);
  });
});

test("an id from another patient gives no access and no data", async () => {
  const victim = await fullRecord(server);
  const { owner, patient, at } = await family(server.url);
  const before = await dump(server.db);
  const bodies = validBodies(victim);
  for (const route of routesOf(server).filter(
    (each) => each.startsWith("POST /patients") || each.endsWith("{id}"),
  )) {
    const [method, path] = aim(route, { patient, records: victim.records });
    const id = (victim.records[path.split("/")[3]] ?? victim.patient).id;
    const body = method === "POST" ? { ...bodies[route], id } : bodies[route];
    expect(await owner.outcome(method, path, body), route).toBe(
      method === "POST" ? "409 id_taken" : "404 not_found",
    );
  }
  for (const collection of ["completions", "redemptions", "answers"]) {
    expect(await owner.outcome("POST", `${at}/${collection}`, bodies[`POST ${P}/${collection}`])).toBe(
      "404 not_found",
    );
  }
  const scheduleId = victim.records.schedules.id;
  expect(await owner.outcome("POST", `${at}/responses`, snap(1, { scheduleId }))).toBe("400 invalid_input");
  expect(await owner.list(`${at}/prompts?programmeId=${victim.records.programmes.id}`)).toEqual([]);
  expect(await dump(server.db)).toEqual(before);
});

test("not even an owner writes in another member's name", async () => {
  const { owner, at, join } = await family(server.url);
  const teacher = await join();
  const response = await teacher.post(
    `${at}/responses`,
    snap(1, { id: randomUUID(), respondentId: owner.id }),
  );
  const note = await teacher.post(`${at}/notes`, { text: "Mine" });
  expect(response.respondentId).toBe(teacher.id);
  expect(await owner.outcome("POST", `${at}/responses`, snap(3, { id: response.id }))).toBe("409 id_taken");
  expect(await owner.outcome("PATCH", `${at}/responses/${response.id}`, { setting: "home" })).toBe(
    "403 forbidden",
  );
  expect(await owner.outcome("PATCH", `${at}/notes/${note.id}`, { text: "Yours" })).toBe("403 forbidden");

  await owner.post(`${at}/programmes`, { startDate: TODAY, respondentId: teacher.id });
  const [prompt] = await teacher.list(`${at}/prompts`);
  server.travelTo(prompt.firesAt);
  expect(await owner.outcome("POST", `${at}/answers`, ratings(prompt.id))).toBe("403 forbidden");
  expect((await teacher.post(`${at}/answers`, ratings(prompt.id, { note: "Busy" }))).note).toBe("Busy");
});
