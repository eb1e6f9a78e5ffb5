import { addDays, DAY_MS, HOUR_MS, mondayOf, weekdayOf } from "@focus/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { drawWindow } from "../src/services/windows";
import { seededRandom } from "./stand-in";
import { family, iso, NEW_YORK, snap, times } from "./support/client";
import { device } from "./support/device";
import { NOW, useServer } from "./support/server";
import { clockIn, ZONES } from "./support/zones";

const server = await useServer();

function expectWellPlaced({ weekStart, windowStart, windowEnd }, zone) {
  const { date, time } = clockIn(zone, windowStart);
  expect(mondayOf(date)).toBe(weekStart);
  expect(time >= "08:00" && time <= "20:00", `${time} in ${zone}`).toBe(true);
  expect(Date.parse(windowEnd) - Date.parse(windowStart)).toBe(DAY_MS);
}

test("the joining week's window opens at once, and each of the next four has one from 08:00 to 20:00", async () => {
  server.travelTo("2027-03-07T23:30:00-05:00");
  const { owner, at } = await family(server.url);
  const [first, ...later] = await owner.list(`${at}/schedules`);
  expect(first).toMatchObject({ weekStart: "2027-03-01", windowStart: iso(server.clock.now()) });
  expect(later.map((window) => window.weekStart)).toEqual([
    "2027-03-08",
    "2027-03-15",
    "2027-03-22",
    "2027-03-29",
  ]);
  for (const window of later) expectWellPlaced(window, NEW_YORK);
});

test("a new week adds exactly one window and moves none, however many devices sync", async () => {
  const { owner, at } = await family(server.url);
  const before = await owner.list(`${at}/schedules`);
  server.travelTo("2027-03-08T00:00:00-05:00");
  await Promise.all(times(5, () => owner.sync()));
  expect(await owner.list(`${at}/schedules`)).toEqual([
    ...before,
    expect.objectContaining({ weekStart: "2027-04-05" }),
  ]);
});

test.each(ZONES)(
  "a year of syncs in %s gives one well-placed window a week, always four ahead",
  async (timeZone) => {
    const { owner, patient } = await family(server.url, { timeZone });
    const phone = device(owner);
    const random = seededRandom(ZONES.indexOf(timeZone));
    const windows = () =>
      phone.records(patient.id, "schedules").sort((a, b) => a.weekStart.localeCompare(b.weekStart));
    while (server.clock.now() < NOW + 366 * DAY_MS) {
      await phone.sync();
      expect(windows().at(-1).weekStart).toBe(
        addDays(mondayOf(clockIn(timeZone, server.clock.now()).date), 28),
      );
      server.clock.advance(Math.floor(random() * 27 * DAY_MS));
    }
    const [first, ...later] = windows();
    later.forEach((window, week) => {
      expect(window.weekStart).toBe(addDays(first.weekStart, 7 * (week + 1)));
      expectWellPlaced(window, timeZone);
    });
  },
);

test("at any moment of a year, a window drawn for the running week lies ahead and within it", () => {
  const moment = fc.integer({ min: NOW, max: NOW + 366 * DAY_MS });
  const roll = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), moment, roll, (zone, now, random) => {
      const { date, time } = clockIn(zone, now);
      const window = drawWindow("someone", mondayOf(date), zone, now, () => random);
      expect(window === undefined).toBe(weekdayOf(date) === 0 && time >= "19:59");
      if (!window) return;
      expectWellPlaced(window, zone);
      expect(Date.parse(window.windowStart)).toBeGreaterThan(now);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test("every day and every hour is equally likely", () => {
  const starts = times(84, (step) => drawWindow("someone", "2027-03-08", "UTC", 0, () => (step + 0.5) / 84));
  expect(new Set(starts.map((window) => window.windowStart.slice(0, 13))).size).toBe(7 * 12);
});

test("after a long absence no window is drawn in the past", async () => {
  const { owner, at } = await family(server.url);
  const before = await owner.list(`${at}/schedules`);
  server.travelTo("2027-06-10T15:00:00-04:00");
  const added = (await owner.list(`${at}/schedules`)).slice(before.length);
  expect(added.map((window) => window.weekStart)).toEqual(
    times(5, (week) => addDays("2027-06-07", 7 * week)),
  );
  expect(Date.parse(added[0].windowStart)).toBeGreaterThan(server.clock.now());
});

test("turning weekly answers off keeps only answered windows, and turning them on draws again", async () => {
  const { owner, at, join } = await family(server.url);
  const doctor = await join();
  const [answered] = (await owner.list(`${at}/schedules`)).filter(
    (window) => window.respondentId === owner.id,
  );
  await owner.post(`${at}/responses`, snap(1, { scheduleId: answered.id }));
  for (const member of [owner, doctor]) await member.patch(member.membership, { answersWeekly: false });
  expect(await doctor.list(`${at}/schedules`)).toEqual([]);
  expect(await owner.list(`${at}/schedules`)).toEqual([answered]);
  await owner.patch(owner.membership, { answersWeekly: true });
  expect((await owner.list(`${at}/schedules`)).map((window) => window.weekStart)).toEqual(
    times(5, (week) => addDays("2027-03-01", 7 * week)),
  );
});

test("in a new zone, future windows keep their wall-clock times and the open one stays", async () => {
  const { owner, at } = await family(server.url);
  const [open, ...future] = await owner.list(`${at}/schedules`);
  expect((await owner.get("/sync?timeZone=Asia/Kolkata")).user.timeZone).toBe("Asia/Kolkata");
  const [stayed, ...moved] = await owner.list(`${at}/schedules`);
  expect(stayed).toEqual(open);
  expect(moved.map((window) => clockIn("Asia/Kolkata", window.windowStart))).toEqual(
    future.map((window) => clockIn(NEW_YORK, window.windowStart)),
  );
});

test("a window whose hour has passed in the new zone opens now", async () => {
  const { owner, at } = await family(server.url);
  const [, next] = await owner.list(`${at}/schedules`);
  const now = Date.parse(next.windowStart) - HOUR_MS;
  server.clock.set(now);
  await owner.patch("/account", { timeZone: "Europe/Istanbul" });
  expect((await owner.list(`${at}/schedules`))[1]).toEqual({
    ...next,
    windowStart: iso(now),
    windowEnd: iso(now + DAY_MS),
  });
});

test("an unknown zone is refused on the account, but does not stop a sync", async () => {
  const { owner } = await family(server.url);
  expect((await owner.send("PATCH", "/account", { timeZone: "Mars/Base" })).body.field).toBe("timeZone");
  expect((await owner.get("/sync?timeZone=Mars/Base")).user.timeZone).toBe(NEW_YORK);
});
