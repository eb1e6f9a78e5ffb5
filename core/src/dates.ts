/** Calendar arithmetic on `YYYY-MM-DD` strings. It runs in UTC, so clock changes cannot shift a day. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const dayNumber = (date: string): number => Date.parse(`${date}T00:00:00Z`) / DAY_MS;

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

export const toInstant = (ms: number): string => new Date(ms).toISOString();

export const addDays = (date: string, days: number): string =>
  toInstant((dayNumber(date) + days) * DAY_MS).slice(0, 10);

export const daysBetween = (from: string, to: string): number => dayNumber(to) - dayNumber(from);

/** 0 is Sunday. */
export const weekdayOf = (date: string): number => new Date(dayNumber(date) * DAY_MS).getUTCDay();

export const mondayOf = (date: string): string => addDays(date, -((weekdayOf(date) + 6) % 7));

/** The calendar date of an instant on this device. */
export function localDate(instant: number | string): string {
  const at = new Date(instant);
  return `${at.getFullYear()}-${twoDigits(at.getMonth() + 1)}-${twoDigits(at.getDate())}`;
}

/** Completed years. Someone born on 29 February has their birthday on 1 March in other years. */
export function ageOn(birthDate: string, date: string): number {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
