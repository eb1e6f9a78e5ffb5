import { randomUUID } from "node:crypto";
import { HOUR_MS, scoreChange, scoreSubscale, SUBSCALES } from "@focus/core";
import { expect, test } from "vitest";
import { all, family, iso, snap } from "./support/client";
import { NOW, useServer } from "./support/server";

const server = await useServer();

test.each([
  ["SNAP", all(2), 2, 2, ["high", "high"]],
  ["SNAP", all(1), 1, 1, ["typical", "typical"]],
  ["SNAP", [2, 2, 2, 2, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 1, 1, 1, 1], 13 / 9, 14 / 9, ["typical", "elevated"]],
  ["SNAP", all(0), 0, 0, ["typical", "typical"]],
  ["ASRS", all(0).fill(4, 0, 9), 28, 8, [null, null]],
])(
  "%s %j is scored by the server, whatever scores are sent",
  async (instrument, answers, inattentionScore, hyperactivityScore, bands) => {
    const { owner, at } = await family(server.url);
    const created = await owner.post(`${at}/responses`, { instrument, answers, inattentionScore: 99 });
    expect(created).toMatchObject({ answers, inattentionScore, hyperactivityScore, setting: "home" });
    expect(await owner.list(`${at}/responses`)).toEqual([created]);
    expect(SUBSCALES.map((subscale) => scoreSubscale(created, subscale).band)).toEqual(bands);
  },
);

test("results are listed by when they were answered, so all 1 after all 2 is −1.0 in any order of arrival", async () => {
  const { owner, at } = await family(server.url);
  await owner.post(`${at}/responses`, snap(1));
  await owner.post(`${at}/responses`, snap(2, { submittedAt: "2027-03-03T17:00:00+03:00" }));
  const [earlier, later] = await owner.list(`${at}/responses`);
  expect(earlier.submittedAt).toBe(iso(NOW - HOUR_MS));
  expect(scoreChange(scoreSubscale(later, "inattention"), scoreSubscale(earlier, "inattention"))).toBe(-1);
});

test.each([
  [all(1).slice(1), "Expected 18 answers"],
  [all(1).with(3, 4), "SNAP answers run from 0 to 3 (at index 3)"],
  [all(1).with(3, 1.5), "Each answer must be a whole number (at index 3)"],
  [all(1).with(3, null), "Each answer must be a whole number (at index 3)"],
])("%j is refused with the cause, and nothing is stored", async (answers, cause) => {
  const { owner, at } = await family(server.url);
  expect(await owner.send("POST", `${at}/responses`, { instrument: "SNAP", answers })).toMatchObject({
    status: 400,
    body: { code: "invalid_input", field: "answers", message: `answers: ${cause}` },
  });
  expect(await owner.list(`${at}/responses`)).toEqual([]);
});

test("a response whose reply is lost is stored once", async () => {
  const { owner, at } = await family(server.url);
  const input = snap(2, { id: randomUUID() });
  server.faults.loseReplies = 1;
  expect(await owner.outcome("POST", `${at}/responses`, input)).toBe("503 database_unavailable");
  const stored = await owner.list(`${at}/responses`);
  expect([await owner.post(`${at}/responses`, input)]).toEqual(stored);
  expect(await owner.list(`${at}/responses`)).toEqual(stored);
});

test("a response cannot be dated after its arrival", async () => {
  const { owner, at } = await family(server.url);
  expect(
    (await owner.post(`${at}/responses`, snap(1, { submittedAt: iso(NOW + HOUR_MS) }))).submittedAt,
  ).toBe(iso(NOW));
});

test("a response counts for its author's own window only, and outlives the window", async () => {
  const { owner, at, join } = await family(server.url);
  const teacher = await join();
  const [open, next] = await teacher.list(`${at}/schedules`);
  expect(await owner.outcome("POST", `${at}/responses`, snap(1, { scheduleId: open.id }))).toBe(
    "400 invalid_input",
  );
  for (const phone of [1, 2]) {
    expect((await teacher.post(`${at}/responses`, snap(phone, { scheduleId: open.id }))).scheduleId).toBe(
      open.id,
    );
  }
  await teacher.patch(teacher.membership, { answersWeekly: false });
  expect((await teacher.post(`${at}/responses`, snap(1, { scheduleId: next.id }))).scheduleId).toBeNull();
  expect(await teacher.list(`${at}/responses`)).toHaveLength(3);
});

test("answers are final, but the author or an owner can delete a result for good", async () => {
  const { owner, at, join } = await family(server.url);
  const teacher = await join();
  for (const deleter of [teacher, owner]) {
    const input = snap(1, { id: randomUUID() });
    const path = `${at}/responses/${input.id}`;
    await teacher.post(`${at}/responses`, input);
    expect(await teacher.outcome("PATCH", path, { setting: "home", answers: all(3) })).toBe(
      "400 invalid_input",
    );
    await deleter.delete(path);
    expect(await deleter.outcome("DELETE", path)).toBe("204");
    expect(await teacher.outcome("POST", `${at}/responses`, input)).toBe("410 deleted");
    expect(await teacher.outcome("PATCH", path, { setting: "home" })).toBe("410 deleted");
  }
  expect(await owner.list(`${at}/responses`)).toEqual([]);
});
