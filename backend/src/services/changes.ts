import { addDays, COLLECTIONS, DEVICE_HISTORY, type Collection, type PatientChanges } from "@focus/core";
import type { AnyRow } from "../db/bulk";
import { patientFor, readsMarker } from "./access";
import { cursorPart } from "./cursor";
import { presentRows, selectReadable, type RowQuery } from "./reading";
import type { View } from "./scope";

const newest = (query: RowQuery, column: string, count: number): Promise<AnyRow[]> =>
  query.orderBy(column, "desc").orderBy("id", "desc").limit(count).execute();

/** What a device starts from: everything, but only the recent part of what grows daily. */
async function snapshotRows(view: View, collection: Collection, today: string): Promise<AnyRow[]> {
  const all = selectReadable(view, collection);
  switch (collection) {
    case "completions":
      return all.where("occurrenceDate", ">=", addDays(today, -DEVICE_HISTORY.completionDays)).execute();
    case "notes":
      return newest(all, "createdAt", DEVICE_HISTORY.notes);
    case "redemptions":
      return [
        ...(await all.where("state", "=", "requested").execute()),
        ...(await newest(
          all.where("state", "!=", "requested"),
          "decidedAt",
          DEVICE_HISTORY.decidedRedemptions,
        )),
      ];
    case "prompts":
    case "answers": {
      const recent = selectReadable(view, "programmes")
        .clearSelect()
        .select("id")
        .where("startDate", ">=", addDays(today, -DEVICE_HISTORY.samplingDays));
      return all.where("programmeId", "in", recent).execute();
    }
    default:
      return all.execute();
  }
}

async function deletionsSince({ db, member }: View, since: number): Promise<PatientChanges["deleted"]> {
  const markers = await db
    .selectFrom("markers")
    .selectAll()
    .where("patientId", "=", member.patientId)
    .where("rev", ">", since)
    .execute();
  return markers.filter((marker) => readsMarker(member, marker));
}

/** What changed after revision `held`, or a snapshot. `view.db` must be one consistent read. */
export async function changesOf(
  view: View,
  held: number | undefined,
  today: string,
): Promise<PatientChanges> {
  const { db, member } = view;
  const patient = await db
    .selectFrom("patients")
    .selectAll()
    .where("id", "=", member.patientId)
    .executeTakeFirstOrThrow();
  const reset = held === undefined || held > patient.rev;
  const records: Record<string, unknown[]> = {};
  for (const collection of COLLECTIONS) {
    const rows = reset
      ? await snapshotRows(view, collection, today)
      : await selectReadable(view, collection).where("rev", ">", held).execute();
    if (rows.length > 0) records[collection] = presentRows(view, collection, rows);
  }
  return {
    patient: patientFor(member, patient),
    cursor: cursorPart(member.syncKey, patient.rev),
    reset,
    records,
    deleted: reset ? [] : await deletionsSince(view, held),
  };
}
