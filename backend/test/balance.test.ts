import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { daily, family, times } from "./support/client";
import { device, expectConverged } from "./support/device";
import { TODAY, useServer } from "./support/server";

const server = await useServer();

const KINDS = [
  "tick",
  "tick",
  "tick",
  "undo",
  "undo",
  "points",
  "cost",
  "ask",
  "ask",
  "approve",
  "approve",
  "decline",
  "repeat",
];
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  pick: fc.nat(20),
  amount: fc.integer({ min: 1, max: 10 }),
});
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

test("under any order of ticks, undos, edits and redemptions, each sync's balance is what its records add up to", async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), { minLength: 8, maxLength: 14 }),
    async (rounds) => {
      const { owner, at, patient } = await family(server.url);
      const tasks = await Promise.all(times(3, () => owner.post(`${at}/tasks`, daily())));
      const reward = await owner.post(`${at}/rewards`, { title: "Film", cost: 3 });
      const sent = [];
      const made = { completions: [], redemptions: [] };

      function request({ kind, pick, amount }) {
        const any = (list) => list[pick % list.length];
        const create = (collection, body) => {
          made[collection].push(randomUUID());
          return ["POST", `${at}/${collection}`, { ...body, id: made[collection].at(-1) }];
        };
        const decide = (state) => ["PATCH", `${at}/redemptions/${any(made.redemptions)}`, { state }];
        return {
          tick: () => create("completions", { taskId: any(tasks).id, occurrenceDate: TODAY }),
          undo: () => ["DELETE", `${at}/completions/${any(made.completions)}`],
          points: () => ["PATCH", `${at}/tasks/${any(tasks).id}`, { points: amount }],
          cost: () => ["PATCH", `${at}/rewards/${reward.id}`, { cost: amount }],
          ask: () => create("redemptions", { rewardId: reward.id }),
          approve: () => decide("approved"),
          decline: () => decide("declined"),
          repeat: () => any(sent) ?? ["GET", at],
        }[kind]();
      }

      const phone = device(owner);
      for (const round of rounds) {
        const requests = round.map(request);
        sent.push(...requests);
        // The sync runs among the writes, so it must see each of them whole or not at all.
        const [, ...outcomes] = await Promise.all([
          phone.sync(),
          ...requests.map((each) => owner.outcome(...each)),
        ]);
        for (const outcome of outcomes) seen.add(outcome);
        const completions = phone.records(patient.id, "completions");
        const approved = phone.records(patient.id, "redemptions").filter(({ state }) => state === "approved");
        const balance = sum(completions.map(({ points }) => points)) - sum(approved.map(({ cost }) => cost));
        expect(phone.patients.get(patient.id).patient.pointsBalance).toBe(balance);
        expect(balance).toBeGreaterThanOrEqual(0);
        expect(new Set(completions.map(({ taskId }) => taskId)).size).toBe(completions.length);
      }
      await expectConverged(phone, owner);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
  expect([...seen]).toEqual(expect.arrayContaining(["409 points_spent", "409 insufficient_points"]));
});
