import { availabilityOf, DAY_MS, previousOf } from "@focus/core";
import { expect, test } from "vitest";
import { draftFor } from "../../lib/store/drafts";
import { newOwner, saveDraft, startWorld, submit, TEXTS, type Phone } from "./world";

const windowsOf = (phone: Phone, weekStart: string) =>
  phone.view.schedules.filter((each) => each.weekStart === weekStart);

test("a new week has one window between 08:00 and 20:00, and a notification fires at its start", async () => {
  const world = await startWorld();
  const phone = await newOwner(world);
  world.clock.set(Date.parse("2027-03-08T00:00:00-05:00"));
  await phone.sync();
  await phone.replan();

  const windows = windowsOf(phone, "2027-03-08");
  expect(windows).toHaveLength(1);
  const start = new Date(windows[0]!.windowStart);
  expect(start.getHours()).toBeGreaterThanOrEqual(8);
  expect(start.getHours()).toBeLessThan(20);
  expect(phone.notifier.fireDue(start.getTime() - 1)).toEqual([]);
  expect(phone.notifier.fireDue(start.getTime())).toEqual([
    { ...TEXTS.en.window, id: `window/${phone.view.patient.id}/${windows[0]!.id}`, fireAt: start.getTime() },
  ]);
});

test("offline from Sunday for a week, that week's reminder still fires", async () => {
  const world = await startWorld("2027-03-07T12:00:00-05:00");
  const phone = await newOwner(world);
  phone.network = "offline";
  world.clock.advance(DAY_MS / 2);
  await phone.restart();
  await phone.sync();
  await phone.replan();

  const fired = phone.notifier.fireDue(world.clock.now() + 7 * DAY_MS);
  expect(fired.map(({ fireAt }) => fireAt)).toEqual([
    Date.parse(windowsOf(phone, "2027-03-08")[0]!.windowStart),
  ]);
});

test("an answered window stays the same and answered through a change of language and a restart", async () => {
  const world = await startWorld();
  const phone = await newOwner(world);
  const { schedules } = phone.view;
  await submit(phone);
  const before = await phone.replan();
  await phone.device.prefer({ language: "tr" });
  await phone.restart();
  await phone.sync();

  expect(phone.view.schedules).toEqual(schedules);
  expect(phone.view.responses).toMatchObject([{ scheduleId: windowsOf(phone, "2027-03-01")[0]!.id }]);
  expect(availabilityOf(phone.state.user.id, phone.view, world.clock.now()).open).toBeUndefined();
  expect(before).not.toEqual([]);
  expect(await phone.replan()).toEqual(before.map((each) => ({ ...each, ...TEXTS.tr.window })));
});

test("a kill after 11 answers keeps all 11", async () => {
  const world = await startWorld();
  const phone = await newOwner(world);
  const draft = await saveDraft(phone, 11);
  await phone.restart();
  expect(draftFor(phone.state.drafts, phone.view, world.clock.now())).toEqual(draft);
});

test("a response whose reply is lost is saved once and never compared with itself", async () => {
  const phone = await newOwner(await startWorld());
  const { id } = await submit(phone);
  phone.network = "losesReplies";
  await phone.sync();
  expect(phone.state.queue).toHaveLength(1);
  expect(await phone.onServer("responses")).toMatchObject([{ id }]);

  phone.network = "online";
  await phone.restart();
  await phone.sync();
  expect(phone.state.queue).toEqual([]);
  expect(await phone.onServer("responses")).toMatchObject([{ id }]);
  expect(phone.view.responses).toMatchObject([{ id }]);
  expect(previousOf(phone.view.responses[0]!, phone.view.responses)).toBeUndefined();
});
