import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { client, daily, family, ids, NEW_YORK, signUp, snap, tally, times } from "./client";
import { device, expectConverged } from "./device";
import { clockIn } from "./zones";

/** Simultaneous requests, spread over the given servers, which share one database. */
export function testRaces(urls, now) {
  const via = (person, turn) => client(urls[turn % urls.length], person.token);
  const atOnce = (count, person, ...request) =>
    tally(times(count, (turn) => via(person, turn).outcome(...request)));
  const today = () => clockIn(NEW_YORK, now()).date;

  async function withTenPoints() {
    const team = await family(urls[0]);
    const { owner, at } = team;
    const task = await owner.post(`${at}/tasks`, daily({ points: 10 }));
    const tick = { taskId: task.id, occurrenceDate: today() };
    expect(await atOnce(10, owner, "POST", `${at}/completions`, tick)).toEqual({ 201: 10 });
    const reward = await owner.post(`${at}/rewards`, { title: "Film", cost: 6 });
    const ask = async () =>
      `${at}/redemptions/${(await owner.post(`${at}/redemptions`, { rewardId: reward.id })).id}`;
    return { ...team, ask };
  }

  test("no seventh task", async () => {
    const { owner, at } = await family(urls[0]);
    expect(await atOnce(20, owner, "POST", `${at}/tasks`, daily())).toEqual({ 201: 6, "409 task_limit": 14 });
  });

  test("no second programme", async () => {
    const { owner, at } = await family(urls[0]);
    const outcomes = await atOnce(8, owner, "POST", `${at}/programmes`, { startDate: "2100-01-01" });
    expect(outcomes).toEqual({ 201: 1, "409 programme_active": 7 });
    expect(await owner.list(`${at}/prompts`)).toHaveLength(63);
  });

  test("a tick is paid once, and a reward is charged once", async () => {
    const { owner, ask, balance } = await withTenPoints();
    expect(await balance()).toBe(10);
    expect(await atOnce(10, owner, "PATCH", await ask(), { state: "approved" })).toEqual({ 200: 10 });
    expect(await balance()).toBe(4);
  });

  test("approvals and an undo make no negative balance", async () => {
    const { owner, at, ask, balance } = await withTenPoints();
    const [{ id, occurrenceDate }] = await owner.list(`${at}/completions`);
    const requests = (await Promise.all(times(6, ask))).map((path) => ["PATCH", path, { state: "approved" }]);
    requests.splice(1, 0, ["DELETE", `${at}/completions/${id}?undoneOn=${occurrenceDate}`]);
    const outcomes = await tally(requests.map((request, turn) => via(owner, turn).outcome(...request)));
    expect([
      [{ 200: 1, "409 insufficient_points": 5, "409 points_spent": 1 }, 4],
      [{ 204: 1, "409 insufficient_points": 6 }, 0],
    ]).toContainEqual([outcomes, await balance()]);
  });

  test("an invite is used once", async () => {
    const { owner, at } = await family(urls[0]);
    const { code } = await owner.post(`${at}/invites`);
    const people = await Promise.all(times(6, () => signUp(urls[0])));
    const outcomes = people.map((person, turn) =>
      via(person, turn).outcome("POST", "/invites/redeem", { code }),
    );
    expect(await tally(outcomes)).toEqual({ 201: 1, "409 invite_used": 5 });
  });

  test("of four owners who leave at once, one stays", async () => {
    const { owner, join, at } = await family(urls[0]);
    const owners = [owner, ...(await Promise.all(times(3, () => join({ role: "owner" }))))];
    const outcomes = owners.map((each, turn) => via(each, turn).outcome("DELETE", each.membership));
    expect(await tally(outcomes)).toEqual({ 204: 3, "409 last_owner": 1 });
    const last = owners[(await Promise.all(outcomes)).indexOf("409 last_owner")];
    expect((await last.get(at)).ownerId).toBe(last.id);
  });

  test("two owners who delete their accounts at once leave no ownerless patient", async () => {
    const { owner, join } = await family(urls[0]);
    const [other, helper] = [await join({ role: "owner" }), await join()];
    await Promise.all([owner, other].map((each, turn) => via(each, turn).delete("/account")));
    expect(await helper.list("/patients")).toEqual([]);
  });

  test("a repeated response is stored once, and one address makes one account", async () => {
    const { owner, at } = await family(urls[0]);
    expect(await atOnce(10, owner, "POST", `${at}/responses`, snap(1, { id: randomUUID() }))).toEqual({
      201: 10,
    });
    expect(await owner.list(`${at}/responses`)).toHaveLength(1);
    const account = { email: `${randomUUID()}@example.org`, password: "long enough", displayName: "Ana" };
    expect(await atOnce(4, {}, "POST", "/auth/signup", account)).toEqual({ 201: 1, "409 email_taken": 3 });
  });

  test("guesses at a password share one count", async () => {
    const guess = { email: `${randomUUID()}@example.org`, password: "a guess" };
    const outcomes = await atOnce(14, {}, "POST", "/auth/login", guess);
    expect(outcomes).toEqual({ "401 invalid_credentials": 10, "429 rate_limited": 4 });
  });

  test("sync misses nothing while eight writers write", async () => {
    const { owner, at, patient } = await family(urls[0]);
    const phone = device(owner);
    const kept = [];
    let writing = 8;
    const writers = times(writing, async (turn) => {
      const writer = via(owner, turn);
      try {
        for (let count = 0; count < 20; count++) {
          const response = await writer.post(`${at}/responses`, snap());
          if (count % 4 === 0) await writer.delete(`${at}/responses/${response.id}`);
          else kept.push(response);
        }
      } finally {
        writing--;
      }
    });
    for (let turn = 0; writing > 0; turn++) await phone.sync(via(owner, turn));
    await Promise.all(writers);
    await expectConverged(phone, owner);
    expect(ids(phone.records(patient.id, "responses"))).toEqual(ids(kept));
  });
}
