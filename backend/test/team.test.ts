import { DAY_MS } from "@focus/core";
import { expect, test } from "vitest";
import { QUOTAS } from "../src/services/quotas";
import { daily, family, signUp, snap, tally, times } from "./support/client";
import { TODAY, useServer } from "./support/server";

const server = await useServer();

const redeem = (person, code) => person.outcome("POST", "/invites/redeem", { code, setting: "school" });

test("a second user joins with a code as they typed it, and both see the same tasks", async () => {
  const { owner, at } = await family(server.url);
  const task = await owner.post(`${at}/tasks`, daily());
  const { code } = await owner.post(`${at}/invites`);
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  const teacher = await signUp(server.url);
  const input = { code: ` ${code.slice(0, 4)}-${code.slice(4).toLowerCase()}`, setting: "school" };
  const membership = await teacher.post("/invites/redeem", input);
  expect(membership).toMatchObject({
    role: "helper",
    setting: "school",
    canViewResults: false,
    answersWeekly: true,
  });
  expect(await teacher.list(`${at}/tasks`)).toEqual([task]);
  expect(await teacher.post("/invites/redeem", input)).toEqual(membership);
});

test("a code works once, for 7 days, and is not used up by a member", async () => {
  const { owner, at } = await family(server.url);
  const [first, second] = [await owner.post(`${at}/invites`), await owner.post(`${at}/invites`)];
  const [early, late] = [await signUp(server.url), await signUp(server.url)];
  expect(await redeem(owner, first.code)).toBe("409 already_member");
  server.clock.advance(7 * DAY_MS - 1);
  expect(await redeem(early, first.code)).toBe("201");
  expect(await redeem(late, first.code)).toBe("409 invite_used");
  server.clock.advance(1);
  expect(await redeem(late, second.code)).toBe("410 invite_expired");
});

test("guesses at codes are limited", async () => {
  const guesser = await signUp(server.url);
  expect(await tally(times(12, () => redeem(guesser, "AAAABBBB")))).toEqual({
    "400 invite_invalid": 10,
    "429 rate_limited": 2,
  });
});

test("open invites are limited, and expired ones make room", async () => {
  const { owner, at } = await family(server.url);
  const invite = () => owner.outcome("POST", `${at}/invites`);
  expect(await tally(times(QUOTAS["open invites"] + 1, invite))).toEqual({ 201: 50, "409 limit_reached": 1 });
  server.clock.advance(7 * DAY_MS);
  expect(await invite()).toBe("201");
});

test("only one member is the patient", async () => {
  const { owner, at } = await family(server.url);
  const marked = async () =>
    (await owner.list(`${at}/memberships`)).filter((each) => each.isPatient).map((each) => each.userId);
  await owner.patch(at, { isPatient: true });
  expect(await marked()).toEqual([owner.id]);
  const teenager = await signUp(server.url);
  await redeem(teenager, (await owner.post(`${at}/invites`, { isPatient: true })).code);
  expect(await marked()).toEqual([teenager.id]);
});

test("a helper changes their own setting and weekly answers, and nothing else", async () => {
  const { join } = await family(server.url);
  const helper = await join();
  const own = { setting: "clinic", answersWeekly: false };
  expect(await helper.patch(helper.membership, own)).toMatchObject(own);
  for (const patch of [{ role: "owner" }, { canViewResults: true }, { isPatient: true }]) {
    expect(await helper.outcome("PATCH", helper.membership, patch)).toBe("403 forbidden");
  }
});

test("the last owner cannot leave or step down, and ownerId follows a change of owner", async () => {
  const { owner, at, join } = await family(server.url);
  const other = await join();
  expect(await owner.outcome("DELETE", owner.membership)).toBe("409 last_owner");
  expect(await owner.outcome("PATCH", owner.membership, { role: "helper" })).toBe("409 last_owner");
  await owner.patch(other.membership, { role: "owner" });
  await owner.delete(owner.membership);
  expect((await other.get(at)).ownerId).toBe(other.id);
});

test("a removed owner's unused invites no longer work", async () => {
  const { owner, at, join } = await family(server.url);
  const other = await join({ role: "owner" });
  const { code } = await other.post(`${at}/invites`);
  await owner.delete(other.membership);
  expect(await redeem(other, code)).toBe("400 invite_invalid");
});

test("a removed member's answers stay, and their windows and programme stop", async () => {
  const { owner, at, join } = await family(server.url);
  const teacher = await join();
  const [open] = await teacher.list(`${at}/schedules`);
  const response = await teacher.post(`${at}/responses`, snap(1, { scheduleId: open.id }));
  await owner.post(`${at}/programmes`, { startDate: TODAY, respondentId: teacher.id });
  await owner.delete(teacher.membership);

  expect(await owner.list(`${at}/responses`)).toEqual([response]);
  expect(
    (await owner.list(`${at}/schedules`)).filter((window) => window.respondentId === teacher.id),
  ).toEqual([open]);
  expect(await owner.list(`${at}/programmes`)).toMatchObject([{ state: "cancelled" }]);
  expect(await owner.list(`${at}/prompts`)).toEqual([]);

  await redeem(teacher, (await owner.post(`${at}/invites`)).code);
  expect(
    (await teacher.list(`${at}/schedules`)).filter((window) => window.weekStart === open.weekStart),
  ).toEqual([open]);
});

test("notes are listed newest first, and paging misses none although rows come and go", async () => {
  const { owner, at } = await family(server.url);
  for (let number = 0; number < 205; number++) {
    if (number % 10 === 0) server.clock.advance(1_000);
    await owner.post(`${at}/notes`, { text: `Note ${number}` });
  }
  const first = await owner.get(`${at}/notes`);
  await owner.delete(`${at}/notes/${first.items.at(-1).id}`);
  const second = await owner.get(`${at}/notes?after=${first.next}`);
  const notes = [...first.items, ...second.items];
  expect([first.items.length, second.next]).toEqual([200, null]);
  expect(new Set(notes.map((note) => note.text)).size).toBe(205);
  expect(notes.map((note) => note.createdAt)).toEqual(
    notes
      .map((note) => note.createdAt)
      .sort()
      .reverse(),
  );
});
