import { createHash, randomBytes, randomInt } from "node:crypto";
import { CODE_ALPHABET } from "@focus/core";

export const digest = (secret: string): string => createHash("sha256").update(secret).digest("base64url");

export const newToken = (): string => randomBytes(32).toString("base64url");

/** A code that a person reads and types. */
export const newCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join("");
