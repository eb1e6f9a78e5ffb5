import { DAY_MS, LIMITS, toInstant, type InviteInput, type RedeemInviteInput } from "@focus/core";
import { limitGuess } from "../auth/attempts";
import { newCode } from "../auth/secrets";
import type { Context } from "../context";
import type { Member, Rows } from "../db/tables";
import { ApiError } from "../errors";
import { addMember } from "./memberships";
import { requireRoom } from "./quotas";
import { addRow, findRows, saveRow } from "./rows";
import { lockPatient, type Scope } from "./scope";
import { lockUser } from "./users";

type Invite = Rows["invites"];

const used = (): ApiError => new ApiError("invite_used", "code: This invite has already been used", "code");

const hasExpired = (invite: Invite, now: number): boolean => Date.parse(invite.expiresAt) <= now;

export async function createInvite(scope: Scope, input: InviteInput): Promise<Invite> {
  const invites = await findRows(scope, "invites");
  requireRoom(
    "open invites",
    invites.filter((invite) => !invite.usedBy && !hasExpired(invite, scope.now)),
  );
  return addRow(scope, "invites", {
    id: input.id,
    code: newCode(LIMITS.inviteCode),
    createdBy: scope.member.userId,
    expiresAt: toInstant(scope.now + LIMITS.inviteDays * DAY_MS),
    usedBy: null,
    canViewResults: input.canViewResults ?? false,
    isPatient: input.isPatient ?? false,
  });
}

export async function updateInvite(scope: Scope, invite: Invite, patch: Partial<Invite>): Promise<Invite> {
  if (invite.usedBy) throw used();
  return saveRow(scope, "invites", invite, patch);
}

export function redeemInvite(
  context: Context,
  userId: string,
  { code, setting = "other" }: RedeemInviteInput,
  address: string,
): Promise<Member> {
  return limitGuess(context, { guessesFromAddress: address, inviteCode: userId }, () =>
    context.db.transaction().execute(async (db) => {
      const user = await lockUser(db, userId);
      const found = await db
        .selectFrom("invites")
        .select("patientId")
        .where("code", "=", code)
        .executeTakeFirst();
      const lock = found && (await lockPatient(context, db, found.patientId));
      const [invite] = lock ? await findRows(lock, "invites", { code }) : [];
      if (!lock || !invite) throw new ApiError("invite_invalid", "code: No invite has this code", "code");
      const [member] = await findRows(lock, "memberships", { userId });
      if (member && invite.usedBy === userId) return member;
      if (invite.usedBy) throw used();
      if (hasExpired(invite, lock.now))
        throw new ApiError("invite_expired", "code: This invite has expired", "code");
      if (member) throw new ApiError("already_member", "code: You are already on this team", "code");
      await saveRow(lock, "invites", invite, { usedBy: userId });
      const { canViewResults, isPatient } = invite;
      return addMember(lock, user, { role: "helper", setting, canViewResults, isPatient });
    }),
  );
}
