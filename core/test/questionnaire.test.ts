import fc from "fast-check";
import { describe, expect, test } from "vitest";
import * as core from "../src";

fc.configureGlobal({ seed: 18, numRuns: 200 });

const all = (value) => Array(18).fill(value);
const answered = (instrument, answers) => ({ instrument, answers });
const figures = (response, previous?) =>
  core.SUBSCALES.map((subscale) => {
    const { now, change } = core.compareSubscale(response, previous, subscale);
    return [now.shown, now.band, change];
  });
const answersUpTo = (max) => fc.array(fc.integer({ min: 0, max }), { minLength: 18, maxLength: 18 });

describe("scoring", () => {
  test.each([
    ["SNAP", all(2), [2, "high"], [2, "high"]],
    ["SNAP", [2, 2, 2, 2, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 1, 1, 1, 1], [1.44, "typical"], [1.56, "elevated"]],
    ["SNAP", all(0), [0, "typical"], [0, "typical"]],
    ["ASRS", all(0).fill(4, 0, 9), [28, null], [8, null]],
  ])("%s %j", (instrument, answers, inattention, hyperactivity) => {
    expect(figures(answered(instrument, answers))).toEqual([
      [...inattention, null],
      [...hyperactivity, null],
    ]);
  });

  test("all 1 after all 2 is typical and one lower", () => {
    expect(figures(answered("SNAP", all(1)), answered("SNAP", all(2)))).toEqual(
      Array(2).fill([1, "typical", -1]),
    );
  });

  test("the change is the difference of the scores as shown", () => {
    const [before, now] = [4, 5].map((twos) => answered("SNAP", all(1).fill(2, 0, twos)));
    expect(figures(now, before)[0]).toEqual([1.56, "elevated", 0.12]);
  });

  test.each([
    [all(1).slice(1), "Expected 18 answers"],
    [all(1).fill(4, 3, 4), "SNAP answers run from 0 to 3"],
    [all(1).fill(1.5, 3, 4), "whole number"],
    [all(1).fill(null, 3, 4), "whole number"],
  ])("%j is refused with the cause", (answers, cause) => {
    expect(core.responseInput.safeParse(answered("SNAP", answers)).error.issues[0].message).toContain(cause);
  });

  test("SNAP agrees with an independent calculation", () => {
    fc.assert(
      fc.property(answersUpTo(3), (answers) => {
        const expected = [answers.slice(0, 9), answers.slice(9)].map((half) => {
          const sum = half.reduce((a, b) => a + b);
          return [
            Number((sum / 9).toFixed(2)),
            sum <= 13 ? "typical" : sum <= 17 ? "elevated" : "high",
            null,
          ];
        });
        expect(figures(answered("SNAP", answers))).toEqual(expected);
      }),
    );
  });

  test("ASRS agrees with an independent calculation", () => {
    fc.assert(
      fc.property(answersUpTo(4), (answers) => {
        const sums = { I: 0, H: 0 };
        [..."IIIIHHIIIIIHHHHHHH"].forEach((scale, index) => (sums[scale] += answers[index]));
        expect(core.scoreResponse(answered("ASRS", answers))).toEqual({
          inattentionScore: sums.I,
          hyperactivityScore: sums.H,
        });
      }),
    );
  });

  test("the proposal follows the 13th and 18th birthdays", () => {
    expect(core.proposeFor("2009-01-07", "2027-01-06").instrument).toBe("SNAP");
    expect(core.proposeFor("2009-01-06", "2027-01-06").instrument).toBe("ASRS");
    expect(core.proposeFor("2014-01-07", "2027-01-06").childMode).toBe(true);
    expect(core.proposeFor("2014-01-06", "2027-01-06").childMode).toBe(false);
  });
});

describe("comparison", () => {
  const history = fc
    .array(fc.tuple(fc.constantFrom("parent", "teacher"), fc.constantFrom("SNAP", "ASRS"), fc.nat(1)))
    .map((rows) => {
      let time = Date.UTC(2027, 0, 1);
      return rows.map(([respondentId, instrument, step], index) => ({
        id: core.twoDigits(index),
        respondentId,
        instrument,
        submittedAt: core.toInstant((time += step * core.DAY_MS)),
      }));
    });

  test("the previous result does not depend on the order of arrival", () => {
    const arrivals = history.chain((rows) =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
    );
    fc.assert(
      fc.property(arrivals, ([inOrder, arrived]) => {
        inOrder.forEach((response, index) => {
          const expected = inOrder
            .slice(0, index)
            .findLast(
              (each) =>
                each.respondentId === response.respondentId && each.instrument === response.instrument,
            );
          expect(core.previousOf(response, arrived)).toBe(expected);
          const series = core.groupSeries(arrived).get(core.seriesKey(response));
          expect(series[series.indexOf(response) - 1]).toBe(expected);
        });
      }),
    );
  });

  test("moved items come largest first", () => {
    const after = Object.assign(all(1), { 2: 2, 7: 3, 11: 0 });
    const moved = core.movedItems(answered("SNAP", after), answered("SNAP", all(1)));
    expect(moved.map(({ index }) => index)).toEqual([7, 2, 11]);
  });

  test("respondents differ on items two or more points apart", () => {
    const results = [all(1), Object.assign(all(2), { 4: 3, 9: 3 }), Object.assign(all(1), { 9: 0 })];
    expect(core.itemsFarApart(results.map((answers) => answered("SNAP", answers)))).toEqual([9, 4]);
  });
});

describe("when a member can answer", () => {
  const window = (id, start) => ({
    id,
    respondentId: "me",
    windowStart: core.toInstant(Date.parse(start)),
    windowEnd: core.toInstant(Date.parse(start) + core.DAY_MS),
  });
  const schedules = [window("monday", "2027-03-15T09:00-04:00"), window("sunday", "2027-03-14T19:00-04:00")];
  const at = (time, ...responses) =>
    core.availabilityOf(
      "me",
      {
        schedules,
        memberships: [{ userId: "me", joinedAt: "2027-03-01T14:00:00.000Z" }],
        responses: responses.map((each) => ({ respondentId: "me", ...each })),
      },
      Date.parse(time),
    );

  test("of two open windows the older comes first", () => {
    expect(at("2027-03-15T10:00-04:00").open.id).toBe("sunday");
    expect(at("2027-03-15T10:00-04:00", { scheduleId: "sunday" }).open.id).toBe("monday");
    expect(at("2027-03-16T09:00-04:00").open).toBeUndefined();
  });

  test("the first window is open on a device whose clock is behind the server's", () => {
    const first = window("first", "2027-03-01T09:00-05:00");
    const memberships = [{ userId: "me", joinedAt: first.windowStart }];
    const behind = Date.parse("2027-03-01T08:57-05:00");
    expect(core.availabilityOf("me", { schedules: [first], responses: [], memberships }, behind).open).toBe(
      first,
    );
  });

  test("the manual answer comes back on Monday", () => {
    const manual = { scheduleId: null, submittedAt: "2027-03-08T05:10:00.000Z" };
    expect(at("2027-03-14T23:59-04:00", manual)).toMatchObject({ manual: false, nextWeek: "2027-03-15" });
    expect(at("2027-03-15T00:00-04:00", manual).manual).toBe(true);
    expect(at("2027-03-10T12:00-05:00", { ...manual, respondentId: "other" }).manual).toBe(true);
  });
});

describe("wording", () => {
  const wordings = Object.entries(core.WORDINGS).flatMap(([instrument, languages]) =>
    Object.values(languages).map((wording) => [wording.id, instrument, wording]),
  );

  test.each(wordings)("%s is complete", (_id, instrument, wording) => {
    expect(wording.answers).toHaveLength(core.INSTRUMENTS[instrument].maxAnswer + 1);
    expect(new Set(wording.items.map(([label]) => label)).size).toBe(18);
    for (let index = 0; index < 18; index++) {
      expect(core.itemText(wording, index).text).not.toContain("{");
      expect(core.itemText(wording, index, "$& <b>").text).toContain("$& <b>");
    }
  });
});
