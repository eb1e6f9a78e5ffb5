import { LIMITS, MINUTE_MS, toInstant, type MagicLinkInput, type MailSent, type Session } from "@focus/core";
import type { Context } from "../context";
import type { Db } from "../db/tables";
import { ApiError, codeOf } from "../errors";
import { signInMail } from "../mail/sign-in-mail";
import { addUser } from "../services/users";
import { countAttempt, limitGuess } from "./attempts";
import { digest, newCode } from "./secrets";
import { endSessionsOf, startSession } from "./sessions";

const hashOf = (email: string, code: string): string => digest(`${email}:${code}`);

/** It never looks at the accounts, so neither the answer nor its timing tells who has one. */
export async function mailCode(context: Context, input: MagicLinkInput, address: string): Promise<MailSent> {
  const { db, mailer } = context;
  const { email } = input;
  await countAttempt(context, { mailsFromAddress: address, mail: email });
  const now = context.clock();
  const code = newCode(LIMITS.mailCode);
  const expiresAt = toInstant(now + LIMITS.mailCodeMinutes * MINUTE_MS);
  await db.deleteFrom("mailCodes").where("expiresAt", "<=", toInstant(now)).execute();
  await db
    .insertInto("mailCodes")
    .values({ codeHash: hashOf(email, code), email, expiresAt })
    .execute();
  try {
    await mailer.send(signInMail(context.publicUrl(), email, code, input.language ?? "en"));
  } catch (error) {
    context.log(`Sending mail failed (${codeOf(error)})`);
    throw new ApiError("mail_unavailable", "The mail could not be sent. Try again later");
  }
  return { delivery: mailer.delivery };
}

export async function dropMailCodes(db: Db, email: string): Promise<void> {
  await db.deleteFrom("mailCodes").where("email", "=", email).execute();
}

async function useCode(db: Db, email: string, code: string, now: number): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom("mailCodes")
    .where("codeHash", "=", hashOf(email, code))
    .where("expiresAt", ">", toInstant(now))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ApiError("invalid_code", "code: Wrong, used or expired", "code");
  await dropMailCodes(db, email);
}

export function confirmCode(
  context: Context,
  { email, code, timeZone }: MagicLinkInput & { code: string },
  address: string,
): Promise<Session> {
  return limitGuess(context, { guessesFromAddress: address, mailCode: email }, () =>
    context.db.transaction().execute(async (db) => {
      const now = context.clock();
      await useCode(db, email, code, now);
      const displayName = email.slice(0, Math.min(email.indexOf("@"), LIMITS.name));
      await addUser(db, { email, displayName, timeZone, passwordHash: null, emailProven: true }, now);
      // Whoever signed up with an address that was never proven may not be the person who reads its mail.
      const claimed = await db
        .updateTable("users")
        .set({ emailProven: true, passwordHash: null })
        .where("email", "=", email)
        .where("emailProven", "=", false)
        .returning("id")
        .executeTakeFirst();
      if (claimed) await endSessionsOf(db, claimed.id);
      const user = await db
        .selectFrom("users")
        .selectAll()
        .where("email", "=", email)
        .executeTakeFirstOrThrow();
      return startSession(db, user, now, true);
    }),
  );
}
