import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@focus/core";
import { describe, expect, test } from "vitest";
import { daily, family, iso } from "./support/client";
import { NOW, TODAY, useServer } from "./support/server";

const server = await useServer();

async function withTask(fields = {}) {
  const team = await family(server.url);
  const { owner, at } = team;
  const task = await owner.post(`${at}/tasks`, daily(fields));
  const tick = (more = {}) => ({ id: randomUUID(), taskId: task.id, occurrenceDate: TODAY, ...more });
  return { ...team, task, tick, taskPath: `${at}/tasks/${task.id}`, ticks: `${at}/completions` };
}

describe("tasks", () => {
  test("a seventh active task is refused, new or reactivated", async () => {
    const { owner, at, taskPath } = await withTask({ active: false });
    for (let count = 0; count < 6; count++) await owner.post(`${at}/tasks`, daily());
    expect(await owner.outcome("POST", `${at}/tasks`, daily())).toBe("409 task_limit");
    expect(await owner.outcome("PATCH", taskPath, { active: true })).toBe("409 task_limit");
    const active = (await owner.list(`${at}/tasks`)).find((task) => task.active);
    expect(await owner.post(`${at}/tasks`, daily({ id: active.id }))).toEqual(active);
    await owner.patch(`${at}/tasks/${active.id}`, { active: false });
    expect(await owner.outcome("PATCH", taskPath, { active: true })).toBe("200");
  });

  test("an edit cannot leave a weekly task without a day", async () => {
    const { owner, taskPath } = await withTask();
    expect((await owner.send("PATCH", taskPath, { recurrence: "weekly" })).body.field).toBe("weekdays");
    expect((await owner.patch(taskPath, { recurrence: "weekly", weekdays: [3, 1, 3] })).weekdays).toEqual([
      1, 3,
    ]);
  });

  test("the latest edit wins, a tie goes to the later arrival, and no edit is dated ahead", async () => {
    const { owner, taskPath } = await withTask({ editedAt: iso(NOW - 3 * HOUR_MS) });
    const edit = async (title, at) => (await owner.patch(taskPath, { title, editedAt: iso(at) })).title;
    expect(await edit("offline", NOW - HOUR_MS)).toBe("offline");
    expect(await edit("older", NOW - 2 * HOUR_MS)).toBe("offline");
    expect(await edit("tie", NOW - HOUR_MS)).toBe("tie");
    expect(await edit("fast clock", NOW + DAY_MS)).toBe("fast clock");
    server.clock.advance(MINUTE_MS);
    expect(await edit("later", NOW + MINUTE_MS)).toBe("later");
  });

  test("a deleted task keeps its ticks and points, and nothing revives it", async () => {
    const { owner, at, task, taskPath, tick, ticks, balance } = await withTask();
    await owner.post(ticks, tick());
    await owner.delete(taskPath);
    expect(await owner.outcome("PATCH", taskPath, { title: "Back" })).toBe("410 deleted");
    expect(await owner.outcome("POST", `${at}/tasks`, daily({ id: task.id }))).toBe("410 deleted");
    expect(await owner.outcome("POST", ticks, tick({ occurrenceDate: "2027-03-04" }))).toBe("410 deleted");
    expect([await balance(), (await owner.list(ticks)).length]).toEqual([3, 1]);
  });
});

describe("ticks", () => {
  test("undo takes back what the tick gave, and only a new id ticks again", async () => {
    const { owner, tick, ticks, taskPath, balance } = await withTask();
    const input = tick();
    await owner.post(ticks, input);
    expect(await balance()).toBe(3);
    await owner.patch(taskPath, { points: 10 });
    await owner.delete(`${ticks}/${input.id}`);
    expect(await owner.outcome("POST", ticks, input)).toBe("410 deleted");
    expect(await balance()).toBe(0);
    await owner.post(ticks, tick());
    expect(await balance()).toBe(10);
  });

  test("two phones tick one occurrence offline: one completion, paid once, undone by either id", async () => {
    const { owner, join, tick, ticks, balance } = await withTask();
    const helper = await join();
    const completion = await owner.post(ticks, tick());
    const duplicate = tick();
    for (let repeat = 0; repeat < 2; repeat++)
      expect(await helper.post(ticks, duplicate)).toEqual(completion);
    expect(await balance()).toBe(3);
    await helper.delete(`${ticks}/${duplicate.id}`);
    expect(await helper.outcome("POST", ticks, duplicate)).toBe("410 deleted");
    const again = await owner.post(ticks, tick());
    await helper.delete(`${ticks}/${duplicate.id}`);
    expect(await owner.list(ticks)).toEqual([again]);
  });

  test("on a 25-hour day, a tick at 00:30 is still that day's at 23:30", async () => {
    const { owner, tick, ticks, balance } = await withTask();
    server.travelTo("2027-11-07T00:30:00-04:00");
    const completion = await owner.post(ticks, tick({ occurrenceDate: "2027-11-07" }));
    server.travelTo("2027-11-07T23:30:00-05:00");
    expect(await owner.post(ticks, tick({ occurrenceDate: "2027-11-07" }))).toEqual(completion);
    expect(await balance()).toBe(3);
    expect(await owner.outcome("DELETE", `${ticks}/${completion.id}`)).toBe("204");
  });

  test("a biweekly Monday task anchored on 8 March is due on the 22nd, not the 15th", async () => {
    const { owner, tick, ticks } = await withTask({
      recurrence: "biweekly",
      weekdays: [1],
      anchorDate: "2027-03-08",
    });
    server.travelTo("2027-03-23T12:00:00-04:00");
    const on = (occurrenceDate) => owner.outcome("POST", ticks, tick({ occurrenceDate }));
    expect(
      await Promise.all(["2027-02-22", "2027-03-08", "2027-03-15", "2027-03-22", "2027-04-05"].map(on)),
    ).toEqual(["409 not_due", "201", "409 not_due", "201", "409 not_due"]);
  });

  test("a tick made offline before the task was paused still counts", async () => {
    const { owner, tick, ticks, taskPath } = await withTask();
    server.clock.advance(HOUR_MS);
    await owner.patch(taskPath, { active: false });
    expect(await owner.outcome("POST", ticks, tick())).toBe("409 not_due");
    expect(await owner.outcome("POST", ticks, tick({ completedAt: iso(NOW + MINUTE_MS) }))).toBe("201");
  });

  test("an undo is judged by the day on which it was pressed", async () => {
    const { owner, tick, ticks } = await withTask();
    const { id } = await owner.post(ticks, tick());
    server.travelTo("2027-03-04T00:00:00-05:00");
    expect(await owner.outcome("DELETE", `${ticks}/${id}`)).toBe("409 undo_too_late");
    expect(await owner.outcome("DELETE", `${ticks}/${id}?undoneOn=${TODAY}`)).toBe("204");
  });
});

describe("rewards", () => {
  async function withTenPoints(cost) {
    const team = await withTask({ points: 10 });
    const { owner, at } = team;
    const completion = await owner.post(team.ticks, team.tick());
    const reward = await owner.post(`${at}/rewards`, { title: "Film", cost });
    const ask = async () =>
      `${at}/redemptions/${(await owner.post(`${at}/redemptions`, { rewardId: reward.id })).id}`;
    return { ...team, completion, reward, ask, rewardPath: `${at}/rewards/${reward.id}` };
  }

  test("a reward above the balance, or no longer on offer, cannot be asked for", async () => {
    const { owner, at, reward, rewardPath } = await withTenPoints(15);
    const ask = () => owner.outcome("POST", `${at}/redemptions`, { rewardId: reward.id });
    expect(await ask()).toBe("409 insufficient_points");
    await owner.patch(rewardPath, { cost: 10, active: false });
    expect(await ask()).toBe("409 reward_inactive");
  });

  test("approval takes the cost that was asked, once, and checks the balance again", async () => {
    const { owner, ask, rewardPath, balance } = await withTenPoints(6);
    const [first, second] = [await ask(), await ask()];
    await owner.patch(rewardPath, { cost: 1 });
    await owner.delete(rewardPath);
    for (let repeat = 0; repeat < 2; repeat++) {
      expect(await owner.patch(first, { state: "approved" })).toMatchObject({
        title: "Film",
        cost: 6,
        decidedBy: owner.id,
      });
    }
    expect(await owner.outcome("PATCH", first, { state: "declined" })).toBe("409 already_decided");
    expect(await owner.outcome("DELETE", first)).toBe("409 already_decided");
    expect(await owner.outcome("PATCH", second, { state: "approved" })).toBe("409 insufficient_points");
    await owner.patch(second, { state: "declined" });
    expect(await balance()).toBe(4);
  });

  test("a tick whose points are spent cannot be undone", async () => {
    const { owner, ask, ticks, completion } = await withTenPoints(6);
    await owner.patch(await ask(), { state: "approved" });
    expect(await owner.outcome("DELETE", `${ticks}/${completion.id}`)).toBe("409 points_spent");
  });
});
