import { addDays } from "./dates";
import { PERIODS, type Period, type Programme, type Prompt, type SamplingAnswer } from "./schemas/sampling";

export const PROGRAMME_DAYS = 7;
export const PROMPTS_PER_PERIOD = 3;
export const PROMPTS_PER_DAY = PROMPTS_PER_PERIOD * PERIODS.length;
export const PROMPT_GAP_MINUTES = 45;
export const PROMPT_OPEN_MINUTES = 30;

/** Minutes after midnight; the end is not part of the period. */
export const PERIOD_MINUTES: Record<Period, { from: number; to: number }> = {
  morning: { from: 8 * 60, to: 12 * 60 },
  afternoon: { from: 12 * 60, to: 18 * 60 },
  evening: { from: 18 * 60, to: 21 * 60 + 30 },
};

export interface PromptTime {
  period: Period;
  slot: number;
  /** Wall-clock minutes after midnight. */
  minute: number;
}

/**
 * One day's nine times. The gaps are set aside first and the times drawn in what is left of each
 * period, so no draw is ever rejected.
 */
export function drawPromptTimes(random: () => number): PromptTime[] {
  const times: PromptTime[] = [];
  let earliest = 0;
  for (const period of PERIODS) {
    const from = Math.max(PERIOD_MINUTES[period].from, earliest);
    const slack = PERIOD_MINUTES[period].to - from - (PROMPTS_PER_PERIOD - 1) * PROMPT_GAP_MINUTES;
    const offsets = Array.from({ length: PROMPTS_PER_PERIOD }, () => Math.floor(random() * slack));
    offsets.sort((a, b) => a - b);
    for (const [index, offset] of offsets.entries()) {
      const minute = from + offset + index * PROMPT_GAP_MINUTES;
      times.push({ period, slot: index + 1, minute });
      earliest = minute + PROMPT_GAP_MINUTES;
    }
  }
  return times;
}

/** Today until the first period begins, then tomorrow, so that all 63 prompts lie ahead. */
export const earliestStart = (today: string, minuteOfDay: number): string =>
  minuteOfDay < PERIOD_MINUTES.morning.from ? today : addDays(today, 1);

export function programmeState(
  programme: Pick<Programme, "state" | "startsAt" | "endsAt">,
  now: number,
): Programme["state"] {
  if (programme.state === "cancelled") return "cancelled";
  if (now < Date.parse(programme.startsAt)) return "scheduled";
  return now < Date.parse(programme.endsAt) ? "active" : "completed";
}

export const isRunning = (
  programme: Pick<Programme, "state" | "startsAt" | "endsAt">,
  now: number,
): boolean => ["scheduled", "active"].includes(programmeState(programme, now));

export type PromptStatus = "upcoming" | "open" | "answered" | "missed";

export function promptStatus(
  prompt: Pick<Prompt, "firesAt" | "expiresAt">,
  answered: boolean,
  now: number,
): PromptStatus {
  if (answered) return "answered";
  if (now < Date.parse(prompt.firesAt)) return "upcoming";
  return now < Date.parse(prompt.expiresAt) ? "open" : "missed";
}

export const RATINGS = ["mood", "focus", "restlessness"] as const;
export type Rating = (typeof RATINGS)[number];

export interface PeriodSummary {
  period: Period;
  count: number;
  /** Null where nothing was answered. */
  means: Record<Rating, number> | null;
}

export function summarisePeriods(
  prompts: readonly Prompt[],
  answers: readonly SamplingAnswer[],
): PeriodSummary[] {
  const periodOf = new Map(prompts.map((prompt) => [prompt.id, prompt.period]));
  return PERIODS.map((period) => {
    const given = answers.filter((answer) => periodOf.get(answer.promptId) === period);
    const mean = (rating: Rating): number =>
      given.reduce((sum, each) => sum + each[rating], 0) / given.length;
    const means = { mood: mean("mood"), focus: mean("focus"), restlessness: mean("restlessness") };
    return { period, count: given.length, means: given.length > 0 ? means : null };
  });
}
