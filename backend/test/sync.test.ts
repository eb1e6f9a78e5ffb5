import { addDays, DEVICE_HISTORY } from "@focus/core";
import { expect, test } from "vitest";
import { seedHistory } from "./seed";
import { client, daily, family, ids, PASSWORD, signUp, snap } from "./support/client";
import { device, expectConverged } from "./support/device";
import { fullRecord } from "./support/record";
import { TODAY, useServer } from "./support/server";

const server = await useServer();

async function seeded(email, options) {
  const { token, patientIds } = await seedHistory(server, { email, password: PASSWORD, ...options });
  return { ...client(server.url, token), patientIds, at: `/patients/${patientIds[0]}` };
}

test("after a snapshot, only changes and deletions are sent", async () => {
  const { owner, at, patient } = await family(server.url);
  const doomed = await owner.post(`${at}/tasks`, daily());
  const first = await owner.sync();
  expect(first).toMatchObject({ patientIds: [patient.id], changes: [{ reset: true, cursor: first.cursor }] });
  const response = await owner.post(`${at}/responses`, snap());
  await owner.delete(`${at}/tasks/${doomed.id}`);
  const second = await owner.sync(first.cursor);
  const deleted = [{ collection: "tasks", id: doomed.id }];
  expect(second.changes).toEqual([
    { patient, cursor: second.cursor, reset: false, records: { responses: [response] }, deleted },
  ]);
  expect(await owner.sync(second.cursor)).toEqual({
    cursor: second.cursor,
    user: first.user,
    changes: [],
    more: false,
  });
});

test("a sync with nothing new is under 1 kB with its headers, whatever the history", async () => {
  const person = await seeded("long@example.org", { weeks: 100, respondents: 3, dailyTasks: 2 });
  const { cursor } = await person.sync();
  const response = await fetch(`${server.url}/sync?cursor=${cursor}`, {
    headers: { authorization: `Bearer ${person.token}` },
  });
  const headers = [...response.headers].map(([name, value]) => `${name}: ${value}\r\n`).join("");
  expect(headers.length + (await response.text()).length).toBeLessThan(600);
});

test("a snapshot holds every result, but only recent ticks, notes, decisions and prompts", async () => {
  const person = await seeded("bounds@example.org", { weeks: 30, dailyTasks: 1 });
  const { at } = person;
  await person.post(`${at}/programmes`, { startDate: TODAY });
  const rewardId = (await person.post(`${at}/rewards`, { title: "Film", cost: 1 })).id;
  const notes = [];
  for (let count = 0; count < 55; count++) {
    server.clock.advance(1_000);
    notes.push(await person.post(`${at}/notes`, { text: "Note" }));
    const { id } = await person.post(`${at}/redemptions`, { rewardId });
    if (count >= 25) await person.patch(`${at}/redemptions/${id}`, { state: "declined" });
  }
  const { records, patient } = (await person.sync()).changes[0];
  expect(patient.pointsBalance).toBe(210);
  expect(records.responses).toHaveLength(30);
  expect(records.completions).toHaveLength(DEVICE_HISTORY.completionDays);
  expect(ids(records.notes)).toEqual(ids(notes.slice(-DEVICE_HISTORY.notes)));
  expect(records.redemptions).toHaveLength(25 + DEVICE_HISTORY.decidedRedemptions);
  expect(records.prompts).toHaveLength(63);

  server.travelTo(`${addDays(TODAY, DEVICE_HISTORY.samplingDays + 2)}T12:00:00Z`);
  const later = (await person.sync()).changes[0].records;
  expect([later.programmes.length, later.prompts]).toEqual([1, undefined]);
});

test("a large reply is cut between patients, and a part left out brings back that patient alone", async () => {
  const teacher = await seeded("pupils@example.org", {
    patients: 8,
    weeks: 100,
    respondents: 2,
    role: "helper",
  });
  const phone = device(teacher);
  const first = await phone.sync();
  expect(first).toMatchObject({ more: true, patientIds: teacher.patientIds.toSorted() });
  const last = await phone.sync();
  expect([last.more, phone.patients.size]).toEqual([false, 8]);

  const [evicted, ...kept] = last.cursor.split(".");
  expect((await teacher.sync(kept.reverse().join("."))).changes).toMatchObject([
    { reset: true, cursor: evicted },
  ]);
});

test("a cursor that is garbled, ahead of the server or someone else's gives a snapshot of one's own", async () => {
  const { owner, patient } = await family(server.url);
  const { cursor } = await owner.sync();
  const foreign = (await (await family(server.url)).owner.sync()).cursor;
  for (const bad of [
    "..x",
    cursor.slice(0, 8),
    `${cursor}zzzzzzzzzzzzzzzz`,
    `${cursor.slice(0, 8)}-1`,
    foreign,
  ]) {
    expect((await owner.sync(bad)).changes, bad).toMatchObject([{ reset: true, patient }]);
  }
  expect((await (await signUp(server.url)).sync()).patientIds).toEqual([]);
});

test.each(["removed", "deleted"])("when a helper is %s, their phone is left with nothing", async (how) => {
  const { owner, at, join } = await family(server.url);
  const helper = await join();
  const phone = device(helper);
  await phone.sync();
  await owner.delete(how === "removed" ? helper.membership : at);
  expect(await phone.sync()).toMatchObject({ cursor: "", patientIds: [], changes: [] });
  expect(phone.patients.size).toBe(0);
});

test("a change of rights replaces what the device holds", async () => {
  const { owner, join, patient } = await fullRecord(server);
  const member = await join();
  const phone = device(member);
  await phone.sync();
  for (const [patch, responses, invites] of [
    [{ canViewResults: true }, 1, 0],
    [{ role: "owner" }, 1, 2],
    [{ role: "helper", canViewResults: false }, 0, 0],
  ]) {
    await owner.patch(member.membership, patch);
    await expectConverged(phone, member);
    expect(["responses", "invites"].map((name) => phone.records(patient.id, name).length)).toEqual([
      responses,
      invites,
    ]);
  }
});

test("a helper is not sent even the id of a deleted record that they could not see", async () => {
  const { owner, at, join, records } = await fullRecord(server);
  const [helper, viewer] = [await join(), await join({ canViewResults: true })];
  const note = await owner.post(`${at}/notes`, { text: "Unshared" });
  const cursors = [(await helper.sync()).cursor, (await viewer.sync()).cursor];
  for (const name of ["responses", "invites", "programmes"])
    await owner.delete(`${at}/${name}/${records[name].id}`);
  await owner.delete(`${at}/notes/${note.id}`);
  expect((await helper.sync(cursors[0])).changes[0].deleted).toEqual([]);
  const { deleted } = (await viewer.sync(cursors[1])).changes[0];
  expect(new Set(deleted.map(({ collection }) => collection))).toEqual(
    new Set(["responses", "programmes", "prompts", "answers"]),
  );
});

test("a note that is no longer shared leaves its readers' devices, but not its author's or an owner's", async () => {
  const { owner, at, join, patient } = await family(server.url);
  const [author, viewer, helper] = [
    await join({ canViewResults: true }),
    await join({ canViewResults: true }),
    await join(),
  ];
  const phones = [owner, author, viewer, helper].map(device);
  const slowPhone = device(viewer);
  const { id } = await author.post(`${at}/notes`, { text: "Hello", shared: true });
  await slowPhone.sync();
  for (const shared of [true, false, true, false]) {
    await author.patch(`${at}/notes/${id}`, { shared });
    const replies = await Promise.all(phones.map((phone) => phone.sync()));
    expect(phones.map((phone) => phone.records(patient.id, "notes").length)).toEqual([
      1,
      1,
      Number(shared),
      0,
    ]);
    expect(JSON.stringify(replies[3])).not.toContain(id);
  }
  await author.delete(`${at}/notes/${id}`);
  await slowPhone.sync();
  expect(slowPhone.records(patient.id, "notes")).toEqual([]);
});

test("a new display name reaches the other members", async () => {
  const { owner, join } = await family(server.url);
  const teacher = await join();
  const { cursor } = await owner.sync();
  await teacher.patch("/account", { displayName: "Ms Kaya" });
  expect((await owner.sync(cursor)).changes[0].records).toMatchObject({
    memberships: [{ displayName: "Ms Kaya" }],
  });
});
