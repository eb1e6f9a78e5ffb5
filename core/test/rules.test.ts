import fc from "fast-check";
import { describe, expect, test } from "vitest";
import * as core from "../src";

fc.configureGlobal({ seed: 63, numRuns: 200 });

describe("recurrence", () => {
  test("a biweekly Monday task keeps its weeks across a clock change", () => {
    const task = { recurrence: "biweekly", weekdays: [1], anchorDate: "2027-03-08" };
    const dates = ["2027-02-22", "2027-03-08", "2027-03-15", "2027-03-22"];
    expect(dates.map((date) => core.occursOn(task, date))).toEqual([false, true, false, true]);
  });

  test("agrees with walking the local calendar day by day", () => {
    const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
    fc.assert(
      fc.property(fc.constantFrom(...core.RECURRENCES), weekdays, fc.nat(800), (recurrence, days, start) => {
        const noon = (offset) => new Date(2027, 0, 1 + start + offset, 12);
        const task = { recurrence, weekdays: days, anchorDate: core.localDate(+noon(0)) };
        for (let offset = -8; offset < 60; offset++) {
          const chosen = days.includes(noon(offset).getDay());
          const due = { daily: true, weekly: chosen, biweekly: chosen && offset % 14 < 7 }[recurrence];
          expect(core.occursOn(task, core.localDate(+noon(offset)))).toBe(offset >= 0 && due);
        }
      }),
    );
  });
});

describe("prompt times", () => {
  test("three in each period, at least 45 minutes apart across the day", () => {
    const draws = fc.array(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), {
      minLength: 9,
      maxLength: 9,
    });
    const hours = { morning: [8, 12], afternoon: [12, 18], evening: [18, 21.5] };
    fc.assert(
      fc.property(draws, (numbers) => {
        const times = core.drawPromptTimes(() => numbers.pop());
        expect(times.map(({ period, slot }) => period[0] + slot).join("")).toBe("m1m2m3a1a2a3e1e2e3");
        times.forEach(({ period, minute }, index) => {
          expect(minute).toBeGreaterThanOrEqual(hours[period][0] * 60);
          expect(minute).toBeLessThan(hours[period][1] * 60);
          expect(minute - (times[index - 1]?.minute ?? 0)).toBeGreaterThanOrEqual(45);
        });
      }),
    );
  });

  test("a programme starts today only before 08:00", () => {
    expect(core.earliestStart("2027-12-31", 479)).toBe("2027-12-31");
    expect(core.earliestStart("2027-12-31", 480)).toBe("2028-01-01");
  });
});

describe("what people type", () => {
  test("addresses and codes are normalised", () => {
    expect(core.loginInput.parse({ email: " Ana@Example.org ", password: "x" }).email).toBe(
      "ana@example.org",
    );
    expect(core.redeemInviteInput.parse({ code: " abcd – 23 45" }).code).toBe("ABCD2345");
  });

  test("text comes back as typed, and an emoji is one character", () => {
    const title = core.field.text(40);
    expect(title.parse(' Çağrı "<b>" 日本 👩‍👧 ')).toBe('Çağrı "<b>" 日本 👩‍👧');
    expect(title.safeParse("🙂".repeat(40)).success).toBe(true);
    for (const bad of ["🙂".repeat(41), "  ", "a\u0000b", "a\ud83d"]) {
      expect(title.safeParse(bad).success).toBe(false);
    }
  });

  test("an instant with an offset is stored in UTC", () => {
    expect(core.field.instantInput.parse("2027-03-08T09:00:00+05:30")).toBe("2027-03-08T03:30:00.000Z");
    expect(core.field.instantInput.safeParse("yesterday").success).toBe(false);
  });
});
