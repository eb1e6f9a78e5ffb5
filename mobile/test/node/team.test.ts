import { DAY_MS, HOUR_MS, localDate, MINUTE_MS } from "@focus/core";
import { expect, test } from "vitest";
import { membershipOf } from "../../lib/store/selectors";
import { addNote, addTask, newHelper, newOwner, saveDraft, startWorld, submit } from "./world";

const RATINGS = { activity: "play", mood: 4, focus: 3, restlessness: 2, note: "" } as const;

test.each(["the patient is deleted", "the helper is removed"])(
  "when %s, the helper's next sync leaves no data and no notifications",
  async (event) => {
    const world = await startWorld();
    const owner = await newOwner(world);
    const helper = await newHelper(world, owner);
    const patientId = owner.view.patient.id;
    await saveDraft(helper, 3);
    await addNote(helper, "Not sent yet");
    expect(await helper.replan()).not.toEqual([]);

    world.clock.advance(DAY_MS);
    const { requests } = owner.account;
    if (event === "the patient is deleted") await requests.removePatient(patientId);
    else await requests.remove("memberships", membershipOf(owner.view, helper.state.user.id)!);
    await helper.sync();

    const { views, queue, drafts } = helper.state;
    expect({ views, queue, drafts }).toEqual({ views: {}, queue: [], drafts: {} });
    expect(JSON.stringify([...helper.storage.entries])).not.toContain(patientId);
    expect(await helper.replan()).toEqual([]);
  },
);

test("a questionnaire between two refused writes arrives, and the others keep their reasons", async () => {
  const world = await startWorld();
  const owner = await newOwner(world);
  const task = await addTask(owner);
  const helper = await newHelper(world, owner);
  await helper.account.entries.editTask(task, { title: "Write" });
  const { id } = await submit(helper);
  await helper.account.entries.removeTask(task);
  await helper.sync();
  await helper.restart();

  const refusal = { code: "forbidden" };
  expect(await owner.onServer("responses")).toMatchObject([{ id }]);
  expect(helper.state.queue).toMatchObject([
    { action: "update", refusal },
    { action: "delete", refusal },
  ]);
  expect(helper.view.tasks).toMatchObject([{ title: "Read" }]);
});

test("an offline tick on a task that was removed meanwhile is kept, with the reason", async () => {
  const world = await startWorld();
  const owner = await newOwner(world);
  const task = await addTask(owner);
  const helper = await newHelper(world, owner);
  await owner.account.entries.removeTask(task);
  await owner.sync();
  await helper.account.entries.setDone(task, true);
  await helper.sync();

  expect(helper.state.queue).toMatchObject([{ collection: "completions", refusal: { code: "deleted" } }]);
  expect(helper.view.patient.pointsBalance).toBe(0);
});

test("three queued answers survive a 401 and arrive once when the same user signs in", async () => {
  const world = await startWorld();
  const phone = await newOwner(world);
  await phone.account.requests.create("programmes", phone.view.patient.id, { startDate: "2027-03-02" });
  const prompts = [...phone.view.prompts].sort((a, b) => a.firesAt.localeCompare(b.firesAt)).slice(0, 3);
  for (const prompt of prompts) {
    world.clock.set(Date.parse(prompt.firesAt) + MINUTE_MS);
    await phone.account.entries.answerPrompt(prompt, RATINGS);
  }
  world.faults.unauthorized = true;
  await phone.sync();
  expect(phone.device.store.getState()).toMatchObject({ account: null, expired: true });

  world.faults.unauthorized = false;
  await phone.signIn();
  await phone.sync();
  const answers: { promptId: string }[] = await phone.onServer("answers");
  expect(answers.map(({ promptId }) => promptId).sort()).toEqual(prompts.map(({ id }) => id).sort());
  expect(phone.state.queue).toEqual([]);
});

test("the next user of a phone neither sees nor sends the last user's queue", async () => {
  const world = await startWorld();
  const owner = await newOwner(world);
  const helper = await newHelper(world, owner);
  await addNote(helper, "Mine");
  await helper.device.signOut();
  await helper.signIn(owner.email);
  await helper.sync();
  expect(helper.view.notes).toEqual([]);
  expect(await owner.onServer("notes")).toEqual([]);
});

test("two phones that tick the same occurrence offline make one completion, paid once", async () => {
  const world = await startWorld();
  const owner = await newOwner(world);
  const task = await addTask(owner);
  const phones = [owner, await newHelper(world, owner)];
  for (const phone of phones) await phone.account.entries.setDone(task, true);
  for (const phone of [...phones, owner]) await phone.sync();

  expect(await owner.onServer("completions")).toHaveLength(1);
  for (const { view, state } of phones) {
    expect(view.completions).toHaveLength(1);
    expect(view.patient.pointsBalance).toBe(3);
    expect(state.queue).toEqual([]);
  }
});

test("a tick at 00:30 of a 25-hour day still stands at 23:30, paid once", async () => {
  const world = await startWorld("2027-11-07T00:30:00-04:00");
  const phone = await newOwner(world);
  const task = await addTask(phone);
  await phone.account.entries.setDone(task, true);
  await phone.sync();
  world.clock.advance(24 * HOUR_MS);
  await phone.restart();
  await phone.account.entries.setDone(task, true);
  await phone.sync();

  expect(localDate(world.clock.now())).toBe("2027-11-07");
  expect(phone.view.completions).toMatchObject([{ occurrenceDate: "2027-11-07" }]);
  expect(phone.view.patient.pointsBalance).toBe(3);
});

test("of two patients' programmes and windows the soonest 60 are pending, and the rest follow", async () => {
  const world = await startWorld();
  const phone = await newOwner(world);
  const { requests } = phone.account;
  await requests.addPatient({ name: "Kim", birthDate: "2016-02-01" });
  for (const id of Object.keys(phone.state.views))
    await requests.create("programmes", id, { startDate: "2027-03-02" });
  const times = Object.values(phone.state.views)
    .flatMap(({ prompts, schedules }) => [
      ...prompts.map(({ firesAt }) => Date.parse(firesAt)),
      ...schedules.map(({ windowStart }) => Date.parse(windowStart)),
    ])
    .sort((a, b) => a - b);
  expect(times.length).toBeGreaterThan(126);

  for (let day = 0; day < 9; day++) {
    const pending = (await phone.replan()).map(({ fireAt }) => fireAt).sort((a, b) => a - b);
    expect(pending).toEqual(times.filter((time) => time > world.clock.now()).slice(0, 60));
    world.clock.advance(DAY_MS);
    phone.notifier.fireDue(world.clock.now());
  }
});
