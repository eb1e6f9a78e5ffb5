import { CURSOR_SEPARATOR, type PatientChanges, type SyncResult } from "@focus/core";
import type { Caller } from "../auth/sessions";
import type { Context } from "../context";
import { readConsistently } from "../db/bulk";
import type { Db, Member, UserRow } from "../db/tables";
import { updateAccount } from "./accounts";
import { changesOf } from "./changes";
import { cursorPart, parseCursor } from "./cursor";
import { changeEachPatient } from "./scope";
import { isZone, localTime } from "./time";
import { presentUser } from "./users";
import { drawWindows, horizon, needsWindows } from "./windows";

/** A reply takes no further patient once it holds this many records. */
export const REPLY_RECORDS = 2_000;

type Followed = Member & { patientRev: number };

const followedBy = (db: Db, userId: string): Promise<Followed[]> =>
  db
    .selectFrom("memberships")
    .innerJoin("patients", "patients.id", "memberships.patientId")
    .selectAll("memberships")
    .select("patients.rev as patientRev")
    .where("userId", "=", userId)
    .orderBy("patientId")
    .execute();

/** Draws the windows that have come into range, and gives the user's memberships as they are afterwards. */
export async function topUpWindows(context: Context, user: UserRow): Promise<Followed[]> {
  const followed = await followedBy(context.db, user.id);
  const until = horizon(context.clock(), user.timeZone);
  const due = followed.filter((member) => needsWindows(member, until)).map((member) => member.patientId);
  if (due.length === 0) return followed;
  await context.db
    .transaction()
    .execute((db) =>
      changeEachPatient(context, db, user.id, due, (scope) => drawWindows(scope, scope.member)),
    );
  return followedBy(context.db, user.id);
}

type Held = ReturnType<typeof parseCursor>;

const isCurrent = (member: Followed, held: Held): boolean => held.get(member.syncKey) === member.patientRev;

function reply(user: UserRow, followed: Followed[], held: Held, changes: PatientChanges[]): SyncResult {
  const sent = new Map(changes.map(({ patient, cursor }) => [patient.id, cursor]));
  const parts = followed.flatMap(({ patientId, syncKey }) => {
    const rev = held.get(syncKey);
    return sent.get(patientId) ?? (rev === undefined ? [] : cursorPart(syncKey, rev));
  });
  const samePatients =
    held.size > 0 && held.size === followed.length && followed.every(({ syncKey }) => held.has(syncKey));
  return {
    cursor: parts.join(CURSOR_SEPARATOR),
    user: presentUser(user),
    changes,
    patientIds: samePatients ? undefined : followed.map((member) => member.patientId),
    more: followed.some((member) => !sent.has(member.patientId) && !isCurrent(member, held)),
  };
}

export async function sync(
  context: Context,
  caller: Caller,
  { cursor = "", timeZone }: { cursor?: string; timeZone?: string },
): Promise<SyncResult> {
  // A zone that the phone knows and this server does not must not stop the phone from syncing.
  const travelled = timeZone !== undefined && timeZone !== caller.timeZone && isZone(timeZone);
  const user = travelled ? await updateAccount(context, caller, { timeZone }) : caller;
  const held = parseCursor(cursor);
  const latest = await topUpWindows(context, user);
  if (latest.every((member) => isCurrent(member, held))) return reply(user, latest, held, []);

  const now = context.clock();
  const today = localTime(now, user.timeZone).date;
  return readConsistently(context.db, async (db) => {
    const followed = await followedBy(db, user.id);
    const changes: PatientChanges[] = [];
    let size = 0;
    for (const member of followed) {
      if (size >= REPLY_RECORDS || isCurrent(member, held)) continue;
      const change = await changesOf({ db, now, member }, held.get(member.syncKey), today);
      changes.push(change);
      size += Object.values(change.records).reduce((sum, rows) => sum + rows.length, change.deleted.length);
    }
    return reply(user, followed, held, changes);
  });
}
