import { daysBetween, weekdayOf } from "./dates";
import type { Task } from "./schemas/tasks";

type Timing = Pick<Task, "recurrence" | "weekdays" | "anchorDate">;

export function occursOn({ recurrence, weekdays, anchorDate }: Timing, date: string): boolean {
  const days = daysBetween(anchorDate, date);
  if (days < 0) return false;
  if (recurrence === "daily") return true;
  if (!weekdays.includes(weekdayOf(date))) return false;
  return recurrence === "weekly" || Math.floor(days / 7) % 2 === 0;
}

/** Timed tasks first, by their time; then by title. */
export const byTimeOfDay = (a: Task, b: Task): number =>
  (a.timeOfDay ?? "99").localeCompare(b.timeOfDay ?? "99") || a.title.localeCompare(b.title);

export const tasksDueOn = (tasks: readonly Task[], date: string): Task[] =>
  tasks.filter((task) => task.active && occursOn(task, date)).sort(byTimeOfDay);
