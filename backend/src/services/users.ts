import { randomUUID } from "node:crypto";
import { toInstant, type User } from "@focus/core";
import type { Db, UserRow } from "../db/tables";
import { signedOut } from "../errors";
import { requireZone } from "./time";

export const presentUser = (user: UserRow): User => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  timeZone: user.timeZone,
  hasPassword: user.passwordHash !== null,
  createdAt: user.createdAt,
});

type NewUser = Pick<UserRow, "email" | "displayName" | "passwordHash" | "emailProven"> & {
  timeZone?: string;
};

/** Gives nothing if the address is taken. */
export function addUser(db: Db, user: NewUser, now: number): Promise<UserRow | undefined> {
  const { email, displayName, passwordHash, emailProven, timeZone = "UTC" } = user;
  requireZone(timeZone);
  return db
    .insertInto("users")
    .values({
      id: randomUUID(),
      email,
      displayName,
      passwordHash,
      emailProven,
      timeZone,
      createdAt: toInstant(now),
    })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export const findUser = (db: Db, email: string): Promise<UserRow | undefined> =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

export async function zoneOf(db: Db, userId: string): Promise<string> {
  const user = await db
    .selectFrom("users")
    .select("timeZone")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return user.timeZone;
}

/** Holds the user's row until the transaction ends. Take it before any patient's, so that no two wait on each other. */
export async function lockUser(db: Db, id: string): Promise<UserRow> {
  const user = await db
    .updateTable("users")
    .set((row) => ({ createdAt: row.ref("createdAt") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
  if (!user) throw signedOut();
  return user;
}
