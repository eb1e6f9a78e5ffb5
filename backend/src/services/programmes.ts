import {
  addDays,
  earliestStart,
  isRunning,
  PROGRAMME_DAYS,
  toInstant,
  type ProgrammeInput,
} from "@focus/core";
import type { Rows } from "../db/tables";
import { ApiError, invalid } from "../errors";
import { presentProgramme } from "./present";
import { drawPrompts, movePrompts, unfiredPrompts } from "./prompts";
import { addRow, findRows, removeRows, saveRow } from "./rows";
import type { PatientLock, Scope } from "./scope";
import { instantOf, localTime, wallClockOf } from "./time";
import { zoneOf } from "./users";

type Programme = Rows["programmes"];

const runsAt = (programme: Programme, now: number): boolean =>
  isRunning(presentProgramme(programme, now), now);

async function findRunning(lock: PatientLock, values: Partial<Programme>): Promise<Programme[]> {
  return (await findRows(lock, "programmes", values)).filter((programme) => runsAt(programme, lock.now));
}

const spanOf = (startDate: string, zone: string): Pick<Programme, "startsAt" | "endsAt"> => ({
  startsAt: toInstant(instantOf(wallClockOf(startDate), zone)),
  endsAt: toInstant(instantOf(wallClockOf(addDays(startDate, PROGRAMME_DAYS)), zone)),
});

function settleStart(asked: string, now: number, zone: string): string {
  const { date: today, minute } = localTime(now, zone);
  if (asked < today) throw new ApiError("start_too_early", "startDate: Must not be in the past", "startDate");
  return asked === today ? earliestStart(today, minute) : asked;
}

export async function startProgramme(scope: Scope, input: ProgrammeInput): Promise<Programme> {
  const { id, respondentId = scope.member.userId, byChild = false } = input;
  const [respondent] = await findRows(scope, "memberships", { userId: respondentId });
  if (!respondent) throw invalid("respondentId", "Not a member of this patient's team");
  if (byChild && respondent.role !== "owner")
    throw invalid("respondentId", "A child's programme runs under an owner");
  if ((await findRunning(scope, byChild ? { byChild } : { byChild, respondentId })).length > 0) {
    throw new ApiError("programme_active", "This person already has a programme running");
  }
  const zone = await zoneOf(scope.db, respondentId);
  const startDate = settleStart(input.startDate, scope.now, zone);
  const span = spanOf(startDate, zone);
  const programme = await addRow(scope, "programmes", {
    id,
    respondentId,
    byChild,
    startDate,
    ...span,
    cancelled: false,
  });
  await drawPrompts(scope, programme, zone);
  return programme;
}

/** Prompts that have fired stay, so that an answer still on an offline phone has somewhere to go. */
export async function cancelProgramme(lock: PatientLock, programme: Programme): Promise<Programme> {
  if (!runsAt(programme, lock.now)) return programme;
  await removeRows(lock, "prompts", await unfiredPrompts(lock, programme));
  return saveRow(lock, "programmes", programme, { cancelled: true });
}

export async function cancelProgrammes(lock: PatientLock, values: Partial<Programme>): Promise<void> {
  for (const programme of await findRunning(lock, values)) await cancelProgramme(lock, programme);
}

export async function deleteProgramme(lock: PatientLock, programme: Programme): Promise<void> {
  for (const collection of ["answers", "prompts"] as const) {
    await removeRows(lock, collection, await findRows(lock, collection, { programmeId: programme.id }));
  }
  await removeRows(lock, "programmes", [programme]);
}

export async function moveProgrammes(lock: PatientLock, respondentId: string, zone: string): Promise<void> {
  for (const programme of await findRunning(lock, { respondentId })) {
    const span = spanOf(programme.startDate, zone);
    const begun = Date.parse(programme.startsAt) <= lock.now;
    const moved = await saveRow(lock, "programmes", programme, begun ? { endsAt: span.endsAt } : span);
    await movePrompts(lock, moved, zone);
  }
}
