import { sql } from "kysely";
import type { Context } from "../context";
import { firstRow } from "../db/first-row";
import type { Db, Member, PatientRow } from "../db/tables";
import { notFound } from "../errors";

/** One member's view of one patient at one moment. */
export interface View {
  db: Db;
  now: number;
  member: Member;
}

/** A transaction that holds one patient's lock. Rows written in it carry `patient.rev`. */
export interface PatientLock {
  db: Db;
  now: number;
  random: () => number;
  patient: PatientRow;
}

export interface Scope extends View, PatientLock {}

/** Everyone but a member is told that the patient does not exist. */
export async function requireMember(db: Db, userId: string, patientId: string): Promise<Member> {
  const member = await firstRow(
    db,
    sql<Member>`select * from memberships where "userId" = ${userId} and "patientId" = ${patientId}`,
  );
  if (!member) throw notFound();
  return member;
}

export const viewPatient = async (
  { db, clock }: Context,
  userId: string,
  patientId: string,
): Promise<View> => ({
  db,
  now: clock(),
  member: await requireMember(db, userId, patientId),
});

/**
 * Raising `rev` takes the patient's row lock. Writers to one patient therefore run one at a time, across
 * processes: checks hold until the commit, and revisions commit in order, which sync relies on.
 */
export async function lockPatient(context: Context, db: Db, id: string): Promise<PatientLock | undefined> {
  const patient = await firstRow(
    db,
    sql<PatientRow>`update patients set rev = rev + 1 where id = ${id} returning *`,
  );
  return patient && { db, patient, now: context.clock(), random: context.random };
}

/** One transaction on a patient, as one of their members. */
export function changePatient<T>(
  context: Context,
  userId: string,
  patientId: string,
  change: (scope: Scope) => Promise<T>,
): Promise<T> {
  return context.db.transaction().execute(async (db) => {
    const lock = await lockPatient(context, db, patientId);
    if (!lock) throw notFound();
    return change({ ...lock, member: await requireMember(db, userId, patientId) });
  });
}

/** Changes some or all of a user's patients within the caller's transaction, locking them in a fixed order. */
export async function changeEachPatient(
  context: Context,
  db: Db,
  userId: string,
  which: readonly string[] | "all",
  change: (scope: Scope) => Promise<unknown>,
): Promise<void> {
  const memberships = db.selectFrom("memberships").selectAll().where("userId", "=", userId);
  const ids = which === "all" ? (await memberships.execute()).map((member) => member.patientId) : which;
  for (const patientId of ids.toSorted()) {
    const lock = await lockPatient(context, db, patientId);
    // Read under the lock: an owner may have changed or removed the member meanwhile.
    const member = await memberships.where("patientId", "=", patientId).executeTakeFirst();
    if (lock && member) await change({ ...lock, member });
  }
}

export async function savePatient(lock: PatientLock, changes: Partial<PatientRow>): Promise<void> {
  await lock.db.updateTable("patients").set(changes).where("id", "=", lock.patient.id).execute();
  Object.assign(lock.patient, changes);
}
