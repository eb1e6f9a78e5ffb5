import { LIMITS, MINUTE_MS, type AccountPatch } from "@focus/core";
import { dropMailCodes } from "../auth/mail-sign-in";
import { checkPassword } from "../auth/password-sign-in";
import { endSessionsOf, type Caller } from "../auth/sessions";
import type { Context } from "../context";
import type { UserRow } from "../db/tables";
import { ApiError, signedOut } from "../errors";
import { anotherOwner, removeMember } from "./memberships";
import { erasePatient } from "./patients";
import { moveProgrammes } from "./programmes";
import { saveRow } from "./rows";
import { changeEachPatient } from "./scope";
import { requireZone } from "./time";
import { lockUser } from "./users";
import { moveWindows } from "./windows";

async function requirePasswordRight(
  context: Context,
  caller: Caller,
  currentPassword?: string,
): Promise<void> {
  const sessionAge = context.clock() - Date.parse(caller.signedInAt);
  const justProven = caller.byMail && sessionAge < LIMITS.mailCodeMinutes * MINUTE_MS;
  if (caller.passwordHash === null || justProven) return;
  const field = "currentPassword";
  if (!currentPassword) throw new ApiError("wrong_password", `${field}: Needed to set a new password`, field);
  await checkPassword(context, caller, currentPassword, field);
}

export async function updateAccount(context: Context, caller: Caller, patch: AccountPatch): Promise<UserRow> {
  if (patch.timeZone) requireZone(patch.timeZone);
  if (patch.password) await requirePasswordRight(context, caller, patch.currentPassword);
  const newHash = patch.password && (await context.passwords.hash(patch.password));
  return context.db.transaction().execute(async (db) => {
    const before = await lockUser(db, caller.id);
    if (newHash) {
      // Another session took the account over or changed the password while this one was being hashed.
      if (before.passwordHash !== caller.passwordHash || before.emailProven !== caller.emailProven)
        throw signedOut();
      await endSessionsOf(db, caller.id, caller.tokenHash);
    }
    const { displayName = before.displayName, timeZone = before.timeZone } = patch;
    const changes = { displayName, timeZone, passwordHash: newHash ?? before.passwordHash };
    await db.updateTable("users").set(changes).where("id", "=", caller.id).execute();
    const renamed = displayName !== before.displayName;
    const travelled = timeZone !== before.timeZone;
    if (renamed || travelled) {
      await changeEachPatient(context, db, caller.id, "all", async (scope) => {
        if (renamed) await saveRow(scope, "memberships", scope.member, { displayName });
        if (!travelled) return;
        await moveWindows(scope, scope.member, timeZone);
        await moveProgrammes(scope, caller.id, timeZone);
      });
    }
    return { ...before, ...changes };
  });
}

export function deleteAccount(context: Context, userId: string): Promise<void> {
  return context.db.transaction().execute(async (db) => {
    const { email } = await lockUser(db, userId);
    await changeEachPatient(context, db, userId, "all", async (scope) =>
      (await anotherOwner(scope, scope.member)) ? removeMember(scope, scope.member) : erasePatient(scope),
    );
    await dropMailCodes(db, email);
    await db.deleteFrom("users").where("id", "=", userId).execute();
  });
}
