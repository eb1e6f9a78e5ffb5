import {
  addDays,
  drawPromptTimes,
  MINUTE_MS,
  PERIOD_MINUTES,
  PROGRAMME_DAYS,
  PROMPT_GAP_MINUTES,
  PROMPT_OPEN_MINUTES,
  toInstant,
} from "@focus/core";
import type { Rows } from "../db/tables";
import { addRows, findRows, saveRow } from "./rows";
import type { PatientLock } from "./scope";
import { instantOf, localTime, wallClockOf } from "./time";

type Programme = Rows["programmes"];

const firingAt = (at: number): { firesAt: string; expiresAt: string } => ({
  firesAt: toInstant(at),
  expiresAt: toInstant(at + PROMPT_OPEN_MINUTES * MINUTE_MS),
});

export async function drawPrompts(lock: PatientLock, programme: Programme, zone: string): Promise<void> {
  const { id: programmeId, respondentId, startDate } = programme;
  const prompts = Array.from({ length: PROGRAMME_DAYS }, (_, index) =>
    drawPromptTimes(lock.random).map(({ period, slot, minute }) => {
      const wallClock = wallClockOf(addDays(startDate, index), minute);
      const times = firingAt(instantOf(wallClock, zone));
      return {
        programmeId,
        respondentId,
        day: index + 1,
        period,
        slot,
        wallClock,
        answered: false,
        ...times,
      };
    }),
  );
  await addRows(lock, "prompts", prompts.flat());
}

export async function unfiredPrompts(lock: PatientLock, programme: Programme): Promise<Rows["prompts"][]> {
  const prompts = await findRows(lock, "prompts", { programmeId: programme.id, answered: false });
  return prompts.filter((prompt) => Date.parse(prompt.firesAt) > lock.now);
}

/**
 * Places the unfired prompts at their wall-clock times in a new zone. Going east skips some of those times.
 * A skipped prompt keeps its instant if that is in prompt hours and clear of the others; otherwise it is missed.
 */
export async function movePrompts(lock: PatientLock, programme: Programme, zone: string): Promise<void> {
  const moves = (await unfiredPrompts(lock, programme)).map((prompt) => ({
    prompt,
    to: instantOf(prompt.wallClock, zone),
  }));
  const ahead = moves.map(({ to }) => to).filter((to) => to > lock.now);
  const canStay = (at: number): boolean => {
    const { minute } = localTime(at, zone);
    return (
      minute >= PERIOD_MINUTES.morning.from &&
      minute < PERIOD_MINUTES.evening.to &&
      at < Date.parse(programme.endsAt) &&
      ahead.every((other) => Math.abs(other - at) >= PROMPT_GAP_MINUTES * MINUTE_MS)
    );
  };
  for (const { prompt, to } of moves) {
    if (to > lock.now || !canStay(Date.parse(prompt.firesAt)))
      await saveRow(lock, "prompts", prompt, firingAt(to));
  }
}
