import { HOUR_MS, toInstant, twoDigits } from "@focus/core";
import { DateTime, IANAZone } from "luxon";
import { invalid } from "../errors";

export const isZone = (zone: string): boolean => IANAZone.isValidZone(zone);

export function requireZone(zone: string): void {
  if (!isZone(zone)) throw invalid("timeZone", "Unknown time zone");
}

/** The calendar date and the minutes after midnight that a clock in the zone shows. */
export function localTime(at: number, zone: string): { date: string; minute: number } {
  const { year, month, day, hour, minute } = DateTime.fromMillis(at, { zone });
  return { date: `${year}-${twoDigits(month)}-${twoDigits(day)}`, minute: hour * 60 + minute };
}

export const wallClockOf = (date: string, minute = 0): string =>
  `${date}T${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

export const instantOf = (wallClock: string, zone: string): number =>
  DateTime.fromISO(wallClock, { zone }).toMillis();

/** Today in the zone that is furthest ahead. A later date is in the future everywhere. */
export const latestToday = (now: number): string => toInstant(now + 14 * HOUR_MS).slice(0, 10);

/** An instant from a device, which cannot be later than its arrival. */
export function notAfter(now: number, instant?: string): string {
  const arrival = toInstant(now);
  return instant !== undefined && instant < arrival ? instant : arrival;
}
