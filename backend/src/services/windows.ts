import { addDays, DAY_MS, daysBetween, mondayOf, toInstant } from "@focus/core";
import type { Member, Rows } from "../db/tables";
import { addRows, findRows, removeRows, saveRow, type NewRow } from "./rows";
import type { PatientLock } from "./scope";
import { instantOf, localTime, wallClockOf } from "./time";
import { zoneOf } from "./users";

const WEEKS_AHEAD = 4;
const FIRST_MINUTE = 8 * 60;
const STARTS_PER_DAY = 12 * 60;

type Window = NewRow<"schedules">;

const openFrom = (start: number): Pick<Window, "windowStart" | "windowEnd"> => ({
  windowStart: toInstant(start),
  windowEnd: toInstant(start + DAY_MS),
});

/** A start chosen uniformly among the week's that lie after `after`. There is none late on Sunday. */
export function drawWindow(
  respondentId: string,
  weekStart: string,
  zone: string,
  after: number,
  random: () => number,
): Window | undefined {
  const { date, minute } = localTime(after, zone);
  const passedToday = Math.min(Math.max(minute + 1 - FIRST_MINUTE, 0), STARTS_PER_DAY);
  const passed = Math.max(daysBetween(weekStart, date) * STARTS_PER_DAY + passedToday, 0);
  const left = 7 * STARTS_PER_DAY - passed;
  if (left <= 0) return undefined;
  const start = passed + Math.floor(random() * left);
  const day = addDays(weekStart, Math.floor(start / STARTS_PER_DAY));
  const wallClock = wallClockOf(day, FIRST_MINUTE + (start % STARTS_PER_DAY));
  return { respondentId, weekStart, wallClock, ...openFrom(instantOf(wallClock, zone)) };
}

/** The member's windows that can still be open or lie ahead, and a few before them. */
const recentWindows = ({ db, now }: PatientLock, member: Member): Promise<Rows["schedules"][]> =>
  db
    .selectFrom("schedules")
    .selectAll()
    .where("patientId", "=", member.patientId)
    .where("respondentId", "=", member.userId)
    .where("weekStart", ">=", toInstant(now - 14 * DAY_MS).slice(0, 10))
    .execute();

/** A week that has a window keeps it, as when a member leaves and comes back. */
async function addMissing(lock: PatientLock, member: Member, windows: Window[]): Promise<void> {
  const held = new Set((await recentWindows(lock, member)).map((window) => window.weekStart));
  await addRows(
    lock,
    "schedules",
    windows.filter((window) => !held.has(window.weekStart)),
  );
}

/** The joining week's window opens at once, to give a baseline on the first day. */
export async function openFirstWindow(lock: PatientLock, member: Member, zone: string): Promise<void> {
  const { date, minute } = localTime(lock.now, zone);
  const window = {
    respondentId: member.userId,
    weekStart: mondayOf(date),
    wallClock: wallClockOf(date, minute),
  };
  await addMissing(lock, member, [{ ...window, ...openFrom(lock.now) }]);
}

/** The Monday of the last week that should have a window by now. */
export const horizon = (now: number, zone: string): string =>
  addDays(mondayOf(localTime(now, zone).date), 7 * WEEKS_AHEAD);

export const needsWindows = (member: Pick<Member, "answersWeekly" | "drawnUntil">, until: string): boolean =>
  member.answersWeekly && (member.drawnUntil ?? "") < until;

export async function drawWindows(lock: PatientLock, member: Member): Promise<void> {
  const zone = await zoneOf(lock.db, member.userId);
  const until = horizon(lock.now, zone);
  if (!needsWindows(member, until)) return;
  const windows = Array.from({ length: WEEKS_AHEAD + 1 }, (_, index) =>
    addDays(until, 7 * (index - WEEKS_AHEAD)),
  )
    .filter((week) => week > (member.drawnUntil ?? ""))
    .flatMap((week) => drawWindow(member.userId, week, zone, lock.now, lock.random) ?? []);
  await addMissing(lock, member, windows);
  await lock.db.updateTable("memberships").set({ drawnUntil: until }).where("id", "=", member.id).execute();
}

/** Removes the windows that the member could still miss. */
export async function dropPendingWindows(lock: PatientLock, member: Member): Promise<void> {
  for (const window of await recentWindows(lock, member)) {
    if (Date.parse(window.windowEnd) <= lock.now) continue;
    const responses = await findRows(lock, "responses", { scheduleId: window.id });
    if (responses.length === 0) await removeRows(lock, "schedules", [window]);
  }
}

/** A window whose hour has already passed in the new zone opens now, so that it lasts its full day. */
export async function moveWindows(lock: PatientLock, member: Member, zone: string): Promise<void> {
  for (const window of await recentWindows(lock, member)) {
    if (Date.parse(window.windowStart) <= lock.now) continue;
    await saveRow(lock, "schedules", window, openFrom(Math.max(instantOf(window.wallClock, zone), lock.now)));
  }
}
