/** A cursor has one part a patient: the membership's sync key, then the patient's revision in base 36. */
import { randomBytes } from "node:crypto";
import { CURSOR_SEPARATOR } from "@focus/core";

const KEY_LENGTH = 8;

/** A new key makes every cursor with the old one unusable, so that the device is sent the patient afresh. */
export const newSyncKey = (): string => randomBytes(KEY_LENGTH).toString("base64url").slice(0, KEY_LENGTH);

export const cursorPart = (syncKey: string, rev: number): string => syncKey + rev.toString(36);

/** Revisions by sync key. A part that cannot be read has none, and counts as unknown. */
export function parseCursor(cursor: string): Map<string, number | undefined> {
  const parts = cursor.split(CURSOR_SEPARATOR).filter(Boolean);
  return new Map(
    parts.map((part) => {
      const rev = part.slice(KEY_LENGTH);
      return [part.slice(0, KEY_LENGTH), /^[0-9a-z]+$/.test(rev) ? parseInt(rev, 36) : undefined];
    }),
  );
}
