import { ApiError } from "../errors";

/** Far above real use. They bound what a sync cursor and a device must hold. */
export const QUOTAS = {
  patients: 500,
  members: 50,
  "open invites": 50,
  tasks: 100,
  rewards: 100,
  "open requests": 100,
} as const;

export function requireRoom(kind: keyof typeof QUOTAS, held: readonly unknown[]): void {
  if (held.length >= QUOTAS[kind])
    throw new ApiError("limit_reached", `The limit is ${QUOTAS[kind]} ${kind}`);
}
