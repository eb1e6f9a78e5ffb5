import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { family, signUp } from "./support/client";
import { tablesMentioning } from "./support/databases";
import { fullRecord } from "./support/record";
import { useServer } from "./support/server";

const server = await useServer();

test.each([
  ["2014-03-04", "SNAP", true],
  ["2014-03-03", "SNAP", false],
  ["2009-03-04", "SNAP", false],
  ["2009-03-03", "ASRS", false],
])("someone born on %s gets %s, with child mode %s", async (birthDate, instrument, childMode) => {
  const ana = await signUp(server.url);
  const patient = await ana.post("/patients", { name: "Kim", birthDate });
  expect(patient).toMatchObject({ instrument, childMode, pointsBalance: 0, ownerId: ana.id });
  expect((await ana.patch(`/patients/${patient.id}`, { birthDate: "1990-01-01" })).instrument).toBe(
    instrument,
  );
});

test("a birth date in the future is refused", async () => {
  const { owner, at } = await family(server.url);
  const refusal = { status: 400, body: { field: "birthDate" } };
  expect(await owner.send("POST", "/patients", { name: "Kim", birthDate: "2027-03-05" })).toMatchObject(
    refusal,
  );
  expect(await owner.send("PATCH", at, { birthDate: "2027-03-05" })).toMatchObject(refusal);
});

test("text comes back as it was typed", async () => {
  const { owner, at } = await family(server.url);
  const text = `Çağrı 李 مريم 👨‍👩‍👧 "it's" <b>; -- \\ %_`;
  await owner.patch(at, { name: text });
  await owner.post(`${at}/notes`, { text });
  expect((await owner.get(at)).name).toBe(text);
  expect(await owner.list(`${at}/notes`)).toMatchObject([{ text }]);
});

test("a repeated create is a no-op, and revives no deleted patient", async () => {
  const ana = await signUp(server.url);
  const input = { id: randomUUID(), name: "Me", birthDate: "1990-01-01", isPatient: true };
  const at = `/patients/${input.id}`;
  const [first, second] = await Promise.all([ana.post("/patients", input), ana.post("/patients", input)]);
  expect(second).toEqual(first);
  expect(await ana.list(`${at}/memberships`)).toMatchObject([{ role: "owner", isPatient: true }]);
  await ana.delete(at);
  expect(await ana.outcome("DELETE", at)).toBe("204");
  expect(await ana.outcome("POST", "/patients", input)).toBe("410 deleted");
  expect(await ana.outcome("PATCH", at, { name: "Back" })).toBe("410 deleted");
  expect(await ana.list("/patients")).toEqual([]);
});

test("after a patient is deleted, one row of two ids is all that is left", async () => {
  const { owner, at, patient, records } = await fullRecord(server);
  const { taskId, occurrenceDate } = records.completions;
  await owner.post(`${at}/completions`, { id: randomUUID(), taskId, occurrenceDate });
  await owner.delete(`${at}/notes/${(await owner.post(`${at}/notes`, { text: "Gone" })).id}`);
  const everyTable = (await server.db.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => name === "patientId"),
  );
  expect(await tablesMentioning(server.db, patient.id)).toEqual(
    [...everyTable.map(({ name }) => name), "patients"].sort(),
  );

  await owner.delete(at);
  expect(await tablesMentioning(server.db, patient.id)).toEqual(["deletedPatients"]);
  for (const { id } of Object.values(records)) expect(await tablesMentioning(server.db, id)).toEqual([]);
});
