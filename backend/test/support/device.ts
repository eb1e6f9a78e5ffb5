import { COLLECTIONS } from "@focus/core";
import { expect } from "vitest";

/** The least that a device does with sync: it keeps a cursor and applies each reply. */
export function device(person) {
  const patients = new Map();
  let cursor = "";

  function apply({ patient, reset, records, deleted }) {
    const held = reset ? new Map() : patients.get(patient.id).records;
    for (const { collection, id } of deleted) held.delete(`${collection}/${id}`);
    for (const collection of COLLECTIONS) {
      for (const record of records[collection] ?? []) held.set(`${collection}/${record.id}`, record);
    }
    patients.set(patient.id, { patient, records: held });
  }

  return {
    patients,
    async sync(through = person) {
      const reply = await through.sync(cursor);
      cursor = reply.cursor;
      reply.changes.forEach(apply);
      for (const id of patients.keys()) if (reply.patientIds?.includes(id) === false) patients.delete(id);
      return reply;
    },
    records: (patientId, collection) =>
      [...patients.get(patientId).records]
        .filter(([key]) => key.startsWith(`${collection}/`))
        .map(([, record]) => record),
  };
}

export async function expectConverged(held, person) {
  const fresh = device(person);
  await fresh.sync();
  await held.sync();
  expect(held.patients).toEqual(fresh.patients);
}
