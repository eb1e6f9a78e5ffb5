import { addDays, localDate, mondayOf, toInstant, DAY_MS } from "../dates";
import type { AssessmentResponse, Schedule } from "../schemas/questionnaire";
import type { Records } from "../schemas/sync";

export type WindowState = "upcoming" | "open" | "answered" | "missed";

export const answeredWindowIds = (responses: readonly AssessmentResponse[]): Set<string | null> =>
  new Set(responses.map((response) => response.scheduleId));

export function windowState(schedule: Schedule, answered: boolean, now: number): WindowState {
  if (answered) return "answered";
  if (now < Date.parse(schedule.windowStart)) return "upcoming";
  return now < Date.parse(schedule.windowEnd) ? "open" : "missed";
}

export interface Availability {
  /** The older one, if two are open. */
  open: Schedule | undefined;
  /** Soonest first. */
  upcoming: Schedule[];
  /** Whether this week's one answer outside a window is still to be used. */
  manual: boolean;
  /** The date on which a used manual answer comes back. */
  nextWeek: string;
}

/** When one respondent can answer about one patient. */
export function availabilityOf(
  respondentId: string,
  { schedules, responses, memberships }: Pick<Records, "schedules" | "responses" | "memberships">,
  deviceNow: number,
): Availability {
  // The first window opens on joining, by the server's clock. A device that runs behind must see it open too.
  const joinedAt = memberships.find(({ userId }) => userId === respondentId)?.joinedAt;
  const now = joinedAt ? Math.max(deviceNow, Date.parse(joinedAt)) : deviceNow;
  const instant = toInstant(now);
  const monday = mondayOf(localDate(now));
  const own = responses.filter((response) => response.respondentId === respondentId);
  const answered = answeredWindowIds(own);
  const waiting = schedules
    .filter(
      (each) => each.respondentId === respondentId && each.windowEnd > instant && !answered.has(each.id),
    )
    .sort((a, b) => (a.windowStart < b.windowStart ? -1 : 1));
  const recent = toInstant(now - 8 * DAY_MS);
  return {
    open: waiting.find((each) => windowState(each, false, now) === "open"),
    upcoming: waiting.filter((each) => windowState(each, false, now) === "upcoming"),
    manual: !own.some(
      (each) => !each.scheduleId && each.submittedAt > recent && localDate(each.submittedAt) >= monday,
    ),
    nextWeek: addDays(monday, 7),
  };
}
