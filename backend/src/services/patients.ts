import { randomUUID } from "node:crypto";
import {
  proposeFor,
  toInstant,
  type Page,
  type Patient,
  type PatientInput,
  type PatientPatch,
} from "@focus/core";
import type { Context } from "../context";
import type { Db, PatientRow } from "../db/tables";
import { ApiError, idTaken, invalid, notFound, wasDeleted } from "../errors";
import { patientFor, requireOwner } from "./access";
import { addMember, updateMember } from "./memberships";
import { unlessStale } from "./rows";
import { changePatient, savePatient, type Scope } from "./scope";
import { latestToday, localTime } from "./time";
import { lockUser } from "./users";

function requireBorn(birthDate: string | undefined, now: number): void {
  if (birthDate && birthDate > latestToday(now)) throw invalid("birthDate", "Must not be in the future");
}

async function patientsOf(db: Db, userId: string, id?: string): Promise<Patient[]> {
  const query = db
    .selectFrom("memberships")
    .innerJoin("patients", "patients.id", "memberships.patientId")
    .selectAll("patients")
    .select("role")
    .where("userId", "=", userId)
    .orderBy("joinedAt");
  const rows = await (id ? query.where("patientId", "=", id) : query).execute();
  return rows.map((row) => patientFor(row, row));
}

/** The quota on patients keeps this to one page. */
export const listPatients = async (db: Db, userId: string): Promise<Page<Patient>> => ({
  items: await patientsOf(db, userId),
  next: null,
});

export async function getPatient(db: Db, userId: string, id: string): Promise<Patient> {
  const [patient] = await patientsOf(db, userId, id);
  if (!patient) throw notFound();
  return patient;
}

async function deleterOf(db: Db, id: string): Promise<string | undefined> {
  return (await db.selectFrom("deletedPatients").selectAll().where("id", "=", id).executeTakeFirst())
    ?.deletedBy;
}

export function createPatient(context: Context, userId: string, input: PatientInput): Promise<Patient> {
  return context.db.transaction().execute(async (db) => {
    const user = await lockUser(db, userId);
    const { id = randomUUID(), name, birthDate, setting = "home", isPatient = false } = input;
    const [repeat] = await patientsOf(db, userId, id);
    if (repeat) return repeat;
    if (await deleterOf(db, id)) throw wasDeleted();
    const now = context.clock();
    requireBorn(birthDate, now);
    const proposed = proposeFor(birthDate, localTime(now, user.timeZone).date);
    const patient: PatientRow = {
      id,
      rev: 1,
      ownerId: userId,
      name,
      birthDate,
      instrument: input.instrument ?? proposed.instrument,
      childMode: input.childMode ?? proposed.childMode,
      childPinHash: input.childPinHash ?? null,
      pointsBalance: 0,
      createdAt: toInstant(now),
      editedAt: toInstant(now),
    };
    const insert = db
      .insertInto("patients")
      .values(patient)
      .onConflict((conflict) => conflict.doNothing());
    if (!(await insert.returning("id").executeTakeFirst())) throw idTaken();
    const lock = { db, now, random: context.random, patient };
    await addMember(lock, user, { role: "owner", setting, canViewResults: true, isPatient });
    return patient;
  });
}

/** Gives nothing if this user has deleted the patient. Anyone else still hears "not found". */
async function changeAsOwner<T>(
  context: Context,
  userId: string,
  id: string,
  change: (scope: Scope) => Promise<T>,
): Promise<T | undefined> {
  try {
    return await changePatient(context, userId, id, (scope) => {
      requireOwner(scope.member);
      return change(scope);
    });
  } catch (error) {
    if (error instanceof ApiError && (await deleterOf(context.db, id)) === userId) return undefined;
    throw error;
  }
}

export async function updatePatient(
  context: Context,
  userId: string,
  id: string,
  patch: PatientPatch,
): Promise<Patient> {
  const patient = await changeAsOwner(context, userId, id, async (scope) => {
    requireBorn(patch.birthDate, scope.now);
    const edit = unlessStale(scope.now, scope.patient, patch);
    if (!edit) return scope.patient;
    const { isPatient, ...changes } = edit;
    await savePatient(scope, changes);
    if (isPatient !== undefined) await updateMember(scope, scope.member, { isPatient });
    return scope.patient;
  });
  if (!patient) throw wasDeleted();
  return patient;
}

/** Every record goes with the patient, by foreign key. Two ids stay, so that a late repeat revives nothing. */
export async function erasePatient({ db, patient, member }: Scope): Promise<void> {
  await db.deleteFrom("patients").where("id", "=", patient.id).execute();
  await db.insertInto("deletedPatients").values({ id: patient.id, deletedBy: member.userId }).execute();
}

export const deletePatient = (context: Context, userId: string, id: string): Promise<void> =>
  changeAsOwner(context, userId, id, erasePatient);
