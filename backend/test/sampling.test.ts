import { randomUUID } from "node:crypto";
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from "@focus/core";
import { expect, test } from "vitest";
import { family, ids, iso, NEW_YORK, ratings } from "./support/client";
import { TODAY, useServer } from "./support/server";
import { clockIn, ZONES } from "./support/zones";

const server = await useServer();

const HOURS = { morning: ["08:00", "12:00"], afternoon: ["12:00", "18:00"], evening: ["18:00", "21:30"] };

async function withProgramme(fields = {}, account = {}) {
  const team = await family(server.url, account);
  const { owner, at } = team;
  const programme = await owner.post(`${at}/programmes`, { startDate: "2027-03-05", ...fields });
  const listPrompts = () => owner.list(`${at}/prompts?programmeId=${programme.id}`);
  const answer = (prompt, more = {}, person = owner) =>
    person.outcome("POST", `${at}/answers`, ratings(prompt.id, more));
  return {
    ...team,
    programme,
    listPrompts,
    answer,
    prompts: await listPrompts(),
    path: `${at}/programmes/${programme.id}`,
  };
}

function expectApart(prompts) {
  const gaps = prompts
    .slice(1)
    .map((prompt, index) => Date.parse(prompt.firesAt) - Date.parse(prompts[index].firesAt));
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(45 * MINUTE_MS);
}

test.each(
  ZONES.flatMap((zone) => [
    [zone, "2027-03-11"],
    [zone, "2027-03-31"],
  ]),
)(
  "in %s from %s there are 63 prompts: 9 a day, 3 a period, 45 minutes apart",
  async (timeZone, startDate) => {
    const { prompts, programme } = await withProgramme({ startDate }, { timeZone });
    expect(prompts).toHaveLength(63);
    prompts.forEach((prompt, index) => {
      const day = Math.floor(index / 9);
      const period = Object.keys(HOURS)[Math.floor(index / 3) % 3];
      const { date, time } = clockIn(timeZone, prompt.firesAt);
      expect(prompt).toMatchObject({ day: day + 1, period, slot: (index % 3) + 1, state: "pending" });
      expect([date, time >= HOURS[period][0] && time < HOURS[period][1]]).toEqual([
        addDays(startDate, day),
        true,
      ]);
      expect(Date.parse(prompt.expiresAt) - Date.parse(prompt.firesAt)).toBe(30 * MINUTE_MS);
    });
    expectApart(prompts);
    expect(clockIn(timeZone, programme.endsAt)).toEqual({ date: addDays(startDate, 7), time: "00:00" });
  },
);

test("a programme starts today only before 08:00, and never in the past", async () => {
  server.travelTo("2027-03-03T07:59:00-05:00");
  expect((await withProgramme({ startDate: TODAY })).programme).toMatchObject({
    startDate: TODAY,
    state: "active",
  });
  server.clock.advance(MINUTE_MS);
  const { programme, owner, at } = await withProgramme({ startDate: TODAY });
  expect(programme).toMatchObject({ startDate: "2027-03-04", state: "scheduled" });
  const past = { startDate: "2027-03-02", byChild: true };
  expect(await owner.outcome("POST", `${at}/programmes`, past)).toBe("400 start_too_early");
});

test("each respondent, and the child, has one programme at a time", async () => {
  const { owner, at, join, programme } = await withProgramme();
  const [parent, teacher] = [await join({ role: "owner" }), await join()];
  const start = (person, fields) =>
    person.outcome("POST", `${at}/programmes`, { startDate: "2027-04-01", ...fields });
  expect(await start(owner, {})).toBe("409 programme_active");
  expect(await start(owner, { id: programme.id })).toBe("201");
  expect(await start(owner, { respondentId: randomUUID() })).toBe("400 invalid_input");
  expect(await start(owner, { respondentId: teacher.id, byChild: true })).toBe("400 invalid_input");
  expect(await start(owner, { respondentId: teacher.id })).toBe("201");
  expect(await start(owner, { byChild: true })).toBe("201");
  expect(await start(parent, { byChild: true })).toBe("409 programme_active");
  server.travelTo(programme.endsAt);
  expect(await start(owner, {})).toBe("201");
});

test("a prompt is judged by when it was answered, and takes one answer", async () => {
  const { prompts, listPrompts, answer } = await withProgramme();
  const [first, second] = prompts;
  server.clock.set(Date.parse(first.firesAt) - 3 * MINUTE_MS);
  expect(await answer(first, { answeredAt: first.firesAt })).toBe("409 prompt_closed");
  server.clock.advance(2 * MINUTE_MS);
  const id = randomUUID();
  for (let repeat = 0; repeat < 2; repeat++)
    expect(await answer(first, { id, answeredAt: first.firesAt })).toBe("201");
  expect(await answer(first)).toBe("409 prompt_answered");

  const states = async () => (await listPrompts()).slice(0, 3).map((prompt) => prompt.state);
  server.travelTo(second.expiresAt);
  expect(await answer(second)).toBe("409 prompt_closed");
  expect(await states()).toEqual(["answered", "missed", "pending"]);
  expect(await answer(second, { answeredAt: second.firesAt })).toBe("201");
  expect(await states()).toEqual(["answered", "answered", "pending"]);
});

test("any owner's device answers for the child, and a helper's does not", async () => {
  const { prompts, join, answer } = await withProgramme({ byChild: true });
  server.travelTo(prompts[0].firesAt);
  expect(await answer(prompts[0], {}, await join({ canViewResults: true }))).toBe("403 forbidden");
  expect(await answer(prompts[0], {}, await join({ role: "owner" }))).toBe("201");
});

test("cancelling keeps the prompts that fired, so an offline answer still arrives", async () => {
  const { owner, path, prompts, listPrompts, answer } = await withProgramme();
  server.travelTo(prompts[1].expiresAt);
  expect((await owner.patch(path, { state: "cancelled" })).state).toBe("cancelled");
  expect(ids(await listPrompts())).toEqual(ids(prompts.slice(0, 2)));
  server.clock.advance(DAY_MS);
  expect(await answer(prompts[1], { answeredAt: prompts[1].firesAt })).toBe("201");
  expect(await answer(prompts[2], { answeredAt: prompts[2].firesAt })).toBe("409 prompt_closed");
});

test("deleting an answer reopens its prompt, and deleting the programme leaves nothing", async () => {
  const { owner, at, path, prompts, listPrompts, answer } = await withProgramme();
  server.travelTo(prompts[0].firesAt);
  const id = randomUUID();
  await answer(prompts[0], { id });
  await owner.delete(`${at}/answers/${id}`);
  expect(await answer(prompts[0])).toBe("201");
  await owner.delete(path);
  expect([await listPrompts(), await owner.list(`${at}/answers`)]).toEqual([[], []]);
});

test("after a flight to Los Angeles on day 3, the remaining prompts are in local hours, and still 63", async () => {
  const { owner, at, prompts, listPrompts } = await withProgramme();
  const zone = "America/Los_Angeles";
  server.travelTo("2027-03-07T14:00:00-05:00");
  await owner.get(`/sync?timeZone=${zone}`);
  const moved = await listPrompts();
  expect(moved.map(({ id }) => id)).toEqual(prompts.map(({ id }) => id));
  prompts.forEach((prompt, index) => {
    if (prompt.firesAt <= iso(server.clock.now())) expect(moved[index].firesAt).toBe(prompt.firesAt);
    else expect(clockIn(zone, moved[index].firesAt)).toEqual(clockIn(NEW_YORK, prompt.firesAt));
  });
  expect(clockIn(zone, (await owner.list(`${at}/programmes`))[0].endsAt)).toEqual({
    date: "2027-03-12",
    time: "00:00",
  });
});

test.each(["America/Halifax", "Europe/Istanbul", "Pacific/Kiritimati"])(
  "after a flight east to %s, no prompt rings at night or crowds another, and there are still 63",
  async (timeZone) => {
    const { owner, prompts, listPrompts } = await withProgramme();
    const now = Date.parse(prompts[21].firesAt) - HOUR_MS / 4;
    server.clock.set(now);
    await owner.patch("/account", { timeZone });
    const moved = await listPrompts();
    const ahead = moved.filter((prompt) => prompt.firesAt > iso(now));
    expect(ids(moved)).toEqual(ids(prompts));
    expectApart(ahead);
    for (const { time } of ahead.map((prompt) => clockIn(timeZone, prompt.firesAt))) {
      expect(time >= "08:00" && time < "21:30", time).toBe(true);
    }
  },
);

test("a prompt skipped by a short hop east keeps its instant", async () => {
  const { owner, prompts, listPrompts } = await withProgramme();
  const room = (index) => Date.parse(prompts[index + 1].firesAt) - Date.parse(prompts[index].firesAt);
  const skipped = prompts.find((prompt, index) => prompt.period === "morning" && room(index) >= 2 * HOUR_MS);
  server.clock.set(Date.parse(skipped.firesAt) - MINUTE_MS);
  await owner.patch("/account", { timeZone: "America/Halifax" });
  expect(await listPrompts()).toContainEqual(skipped);
});
