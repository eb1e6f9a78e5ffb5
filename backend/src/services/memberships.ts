import { toInstant, type MembershipPatch } from "@focus/core";
import type { Member, UserRow } from "../db/tables";
import { ApiError } from "../errors";
import { requireMembershipRight } from "./access";
import { newSyncKey } from "./cursor";
import { cancelProgrammes } from "./programmes";
import { requireRoom } from "./quotas";
import { addRow, findRows, removeRows, saveRow } from "./rows";
import { savePatient, type PatientLock, type Scope } from "./scope";
import { dropPendingWindows, openFirstWindow } from "./windows";

type Terms = Pick<Member, "role" | "setting" | "canViewResults" | "isPatient">;

/** Only one member is the patient: marking another moves the mark. */
async function clearPatientMark(lock: PatientLock): Promise<void> {
  for (const marked of await findRows(lock, "memberships", { isPatient: true })) {
    await saveRow(lock, "memberships", marked, { isPatient: false });
  }
}

/** The caller holds the user's lock as well as the patient's. */
export async function addMember(lock: PatientLock, user: UserRow, terms: Terms): Promise<Member> {
  requireRoom("members", await findRows(lock, "memberships"));
  requireRoom(
    "patients",
    await lock.db.selectFrom("memberships").select("id").where("userId", "=", user.id).execute(),
  );
  if (terms.isPatient) await clearPatientMark(lock);
  const member = await addRow(lock, "memberships", {
    ...terms,
    userId: user.id,
    displayName: user.displayName,
    email: user.email,
    answersWeekly: true,
    joinedAt: toInstant(lock.now),
    syncKey: newSyncKey(),
    drawnUntil: null,
  });
  await openFirstWindow(lock, member, user.timeZone);
  return member;
}

export async function anotherOwner(lock: PatientLock, member: Member): Promise<Member | undefined> {
  return (await findRows(lock, "memberships", { role: "owner" })).find((owner) => owner.id !== member.id);
}

/** Their unused invites go too, or they could use one to come back. */
async function endOwnership(lock: PatientLock, member: Member): Promise<void> {
  const successor = await anotherOwner(lock, member);
  if (!successor) throw new ApiError("last_owner", "A patient needs an owner. Make another member one first");
  if (lock.patient.ownerId === member.userId) await savePatient(lock, { ownerId: successor.userId });
  const invites = await findRows(lock, "invites", { createdBy: member.userId });
  await removeRows(
    lock,
    "invites",
    invites.filter((invite) => invite.usedBy === null),
  );
  await cancelProgrammes(lock, { respondentId: member.userId, byChild: true });
}

export async function updateMember(scope: Scope, member: Member, patch: MembershipPatch): Promise<Member> {
  requireMembershipRight(scope.member, patch);
  const next = { ...member, ...patch };
  if (member.role === "owner" && next.role !== "owner") await endOwnership(scope, member);
  if (next.isPatient && !member.isPatient) await clearPatientMark(scope);
  if (member.answersWeekly && !next.answersWeekly) await dropPendingWindows(scope, member);
  const rightsChanged = next.role !== member.role || next.canViewResults !== member.canViewResults;
  return saveRow(scope, "memberships", member, {
    ...patch,
    syncKey: rightsChanged ? newSyncKey() : member.syncKey,
    drawnUntil: next.answersWeekly ? member.drawnUntil : null,
  });
}

export async function removeMember(lock: PatientLock, member: Member): Promise<void> {
  if (member.role === "owner") await endOwnership(lock, member);
  await cancelProgrammes(lock, { respondentId: member.userId });
  await dropPendingWindows(lock, member);
  await removeRows(lock, "memberships", [member]);
}
