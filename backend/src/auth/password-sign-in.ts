import type { LoginInput, Session, SignupInput } from "@focus/core";
import type { Context } from "../context";
import { ApiError } from "../errors";
import { addUser, findUser, lockUser } from "../services/users";
import { countAttempt, limitGuess } from "./attempts";
import { startSession, type Caller } from "./sessions";

export async function signUp(context: Context, input: SignupInput, address: string): Promise<Session> {
  await countAttempt(context, { signupsFromAddress: address });
  const passwordHash = await context.passwords.hash(input.password);
  const now = context.clock();
  return context.db.transaction().execute(async (db) => {
    const user = await addUser(db, { ...input, passwordHash, emailProven: false }, now);
    if (!user) throw new ApiError("email_taken", "email: An account with this address exists", "email");
    return startSession(db, user, now);
  });
}

export function logIn(context: Context, { email, password }: LoginInput, address: string): Promise<Session> {
  const refusal = (): ApiError => new ApiError("invalid_credentials", "Wrong e-mail address or password");
  return limitGuess(context, { guessesFromAddress: address, password: email }, async () => {
    const found = await findUser(context.db, email);
    const matches = await context.passwords.matches(found?.passwordHash ?? null, password);
    if (!found || !matches) throw refusal();
    return context.db.transaction().execute(async (db) => {
      // The password may have been replaced while it was being checked.
      const user = await lockUser(db, found.id);
      if (user.passwordHash !== found.passwordHash) throw refusal();
      return startSession(db, user, context.clock());
    });
  });
}

export function checkPassword(
  context: Context,
  caller: Caller,
  password: string,
  field: string,
): Promise<void> {
  return limitGuess(context, { passwordCheck: caller.id }, async () => {
    if (await context.passwords.matches(caller.passwordHash, password)) return;
    throw new ApiError("wrong_password", `${field}: Wrong password`, field);
  });
}
