import { toInstant, type Session } from "@focus/core";
import { sql } from "kysely";
import { firstRow } from "../db/first-row";
import type { Db, UserRow } from "../db/tables";
import { signedOut } from "../errors";
import { presentUser } from "../services/users";
import { digest, newToken } from "./secrets";

/** The signed-in user, with the session that the request came by. */
export interface Caller extends UserRow {
  tokenHash: string;
  byMail: boolean;
  signedInAt: string;
}

export async function startSession(db: Db, user: UserRow, now: number, byMail = false): Promise<Session> {
  const token = newToken();
  await db
    .insertInto("sessions")
    .values({ tokenHash: digest(token), userId: user.id, byMail, createdAt: toInstant(now) })
    .execute();
  return { token, user: presentUser(user) };
}

export async function authenticate(db: Db, authorization: string | undefined): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? "")?.[1];
  if (!token) throw signedOut();
  const caller = await firstRow(
    db,
    sql<Caller>`select users.*, "tokenHash", "byMail", sessions."createdAt" as "signedInAt"
      from sessions join users on users.id = "userId" where "tokenHash" = ${digest(token)}`,
  );
  if (!caller) throw signedOut();
  return caller;
}

export async function endSession(db: Db, caller: Caller): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", caller.tokenHash).execute();
}

export async function endSessionsOf(db: Db, userId: string, exceptTokenHash = ""): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("tokenHash", "!=", exceptTokenHash)
    .execute();
}
