import { hash, verify, type Options } from "@node-rs/argon2";

export interface Passwords {
  hash: (password: string) => Promise<string>;
  matches: (stored: string | null, password: string) => Promise<boolean>;
}

/** argon2id, which is the library's default algorithm, at 19 MiB and two passes. */
export function argon2Passwords(cost: Options = { memoryCost: 19_456, timeCost: 2 }): Passwords {
  // Keyboards differ in how they compose accented letters.
  const hashPassword = (password: string): Promise<string> => hash(password.normalize("NFKC"), cost);
  return {
    hash: hashPassword,
    async matches(stored, password) {
      if (stored !== null) return verify(stored, password.normalize("NFKC"));
      // Takes as long as a real check, so that timing does not tell which accounts exist.
      await hashPassword(password);
      return false;
    },
  };
}
