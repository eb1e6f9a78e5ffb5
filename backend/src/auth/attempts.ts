import { MINUTE_MS, toInstant } from "@focus/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { ApiError } from "../errors";
import { digest } from "./secrets";

const PERIOD_MINUTES = 15;

/** Tries allowed in one period. A whole school may share a network address. */
export const ATTEMPT_LIMITS = {
  password: 10,
  passwordCheck: 10,
  mailCode: 10,
  inviteCode: 10,
  mail: 10,
  guessesFromAddress: 300,
  mailsFromAddress: 300,
  signupsFromAddress: 1_000,
} as const;

/** Each counter to raise, with whom or what it counts. */
type Counters = Partial<Record<keyof typeof ATTEMPT_LIMITS, string>>;

const keysOf = (counters: Counters): { keyHash: string; limit: number }[] =>
  Object.entries(counters).map(([kind, subject]) => ({
    keyHash: digest(`${kind}:${subject}`),
    limit: ATTEMPT_LIMITS[kind as keyof Counters],
  }));

export async function countAttempt({ db, clock }: Context, counters: Counters): Promise<void> {
  const now = clock();
  await db.deleteFrom("attempts").where("resetAt", "<=", toInstant(now)).execute();
  for (const { keyHash, limit } of keysOf(counters)) {
    const { count, resetAt } = await db
      .insertInto("attempts")
      .values({ keyHash, count: 1, resetAt: toInstant(now + PERIOD_MINUTES * MINUTE_MS) })
      .onConflict((conflict) => conflict.column("keyHash").doUpdateSet({ count: sql`attempts.count + 1` }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (count > limit) {
      const minutes = Math.ceil((Date.parse(resetAt) - now) / MINUTE_MS);
      throw new ApiError("rate_limited", `Too many tries. Try again in ${minutes} min`);
    }
  }
}

/** Counts before the guess is checked, so that parallel guesses cannot pass the limit. A right one is free. */
export async function limitGuess<T>(
  context: Context,
  counters: Counters,
  guess: () => Promise<T>,
): Promise<T> {
  await countAttempt(context, counters);
  const result = await guess();
  for (const { keyHash } of keysOf(counters)) {
    await context.db
      .updateTable("attempts")
      .set({ count: sql`count - 1` })
      .where("keyHash", "=", keyHash)
      .execute();
  }
  return result;
}
