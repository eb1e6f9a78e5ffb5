import { DAY_MS, localDate, MINUTE_MS, type InstrumentId } from "@focus/core";

type When = number | string;

export interface Formats {
  /** "3 March", with the year when it is not this one. Takes an instant or a calendar date. */
  date(when: When): string;
  shortDate(when: When): string;
  monthAndYear(when: When): string;
  fullDate(when: When): string;
  weekdayAndDate(when: When): string;
  time(when: When): string;
  /** Of an `HH:mm`. */
  timeOfDay(time: string): string;
  dayAndTime(when: When): string;
  /** 0 is Sunday. */
  weekday(day: number, length: "short" | "long"): string;
  number(value: number): string;
  score(value: number, instrument: InstrumentId): string;
  /** Signed, with a real minus sign. */
  change(value: number, instrument: InstrumentId): string;
}

const SUNDAY = Date.UTC(2023, 0, 1);

/** An instant's wall clock on this device, as if it were UTC. A calendar date stays the day it is. */
function wallClock(when: When): number {
  const at = new Date(when);
  return typeof when === "string" && when.length === 10 ? +at : +at - at.getTimezoneOffset() * MINUTE_MS;
}

export function createFormats(locale: string): Formats {
  /** Formatters are slow to make, and would remember the zone that they were made in, so they work in UTC. */
  function formatter(options: Intl.DateTimeFormatOptions): (utc: number) => string {
    let made: Intl.DateTimeFormat | undefined;
    return (utc) => (made ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" })).format(utc);
  }
  function local(options: Intl.DateTimeFormatOptions): (when: When) => string {
    const format = formatter(options);
    return (when) => format(wallClock(when));
  }
  function withYearIfOther(options: Intl.DateTimeFormatOptions): (when: When) => string {
    const [plain, withYear] = [local(options), local({ ...options, year: "numeric" })];
    const thisYear = (when: When): boolean =>
      localDate(Date.now()).startsWith(String(new Date(wallClock(when)).getUTCFullYear()));
    return (when) => (thisYear(when) ? plain : withYear)(when);
  }

  const clock = { hour: "numeric", minute: "2-digit" } as const;
  const time = formatter(clock);
  const weekdays = { short: formatter({ weekday: "short" }), long: formatter({ weekday: "long" }) };
  let decimals: Intl.NumberFormat | undefined;
  const number = (value: number): string =>
    (decimals ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 2,
    })).format(value);
  const score: Formats["score"] = (value, instrument) =>
    instrument === "SNAP" ? number(value) : String(value);

  return {
    date: withYearIfOther({ day: "numeric", month: "long" }),
    shortDate: local({ day: "numeric", month: "short" }),
    monthAndYear: local({ month: "short", year: "numeric" }),
    fullDate: local({ day: "numeric", month: "long", year: "numeric" }),
    weekdayAndDate: local({ weekday: "long", day: "numeric", month: "long" }),
    time: (when) => time(wallClock(when)),
    timeOfDay: (value) => time(Date.parse(`2023-01-01T${value}:00Z`)),
    dayAndTime: local({ weekday: "short", day: "numeric", month: "short", ...clock }),
    weekday: (day, length) => weekdays[length](SUNDAY + day * DAY_MS),
    number,
    score,
    change: (value, instrument) => `${value < 0 ? "\u2212" : "+"}${score(Math.abs(value), instrument)}`,
  };
}
