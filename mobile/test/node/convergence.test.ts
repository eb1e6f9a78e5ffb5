import { localDate, DAY_MS } from "@focus/core";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addNote, addTask, newHelper, newOwner, startWorld, submit, type Network } from "./world";

const step = fc.record({
  phone: fc.nat(2),
  task: fc.nat(1),
  action: fc.constantFrom("note", "tick", "questionnaire", "restart", "nextDay"),
  syncOver: fc.constantFrom<Network>("online", "offline", "losesReplies", "repeats", "unauthorized"),
});

const byId = <T extends { id: string }>(records: T[]) =>
  [...records].sort((a, b) => a.id.localeCompare(b.id));

test("three phones converge with the server through faults, with nothing lost or doubled", async () => {
  const world = await startWorld();
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
    const owner = await newOwner(world);
    const tasks = [await addTask(owner), await addTask(owner, { title: "Tidy" })];
    const phones = [owner, await newHelper(world, owner), await newHelper(world, owner)];
    const entered = { notes: [] as string[], responses: [] as string[], ticks: new Set<string>() };
    const answeredBy = new Set<number>();

    for (const [index, { action, syncOver, ...chosen }] of steps.entries()) {
      const [phone, task] = [phones[chosen.phone]!, tasks[chosen.task]!];
      if (action === "note") {
        await addNote(phone, `Note ${index}`);
        entered.notes.push(`Note ${index}`);
      } else if (action === "tick") {
        await phone.account.entries.setDone(task, true);
        entered.ticks.add(`${task.id} ${localDate(world.clock.now())}`);
      } else if (action === "questionnaire" && !answeredBy.has(chosen.phone)) {
        entered.responses.push((await submit(phone)).id);
        answeredBy.add(chosen.phone);
      } else if (action === "nextDay") world.clock.advance(DAY_MS);
      else await phone.restart();

      phone.network = syncOver;
      await phone.sync();
      phone.network = "online";
      if (syncOver === "unauthorized") {
        await phone.signIn();
        // A 401 drops the patient's copy. It comes back even though a write is answered with 503.
        world.faults.loseReplies = 1;
        await phone.sync();
        world.faults.loseReplies = 0;
      }
    }
    for (const phone of [...phones, ...phones]) await phone.sync();

    const { notes, responses, completions } = owner.view;
    expect(notes.map(({ text }) => text).sort()).toEqual(entered.notes.sort());
    expect(responses.map(({ id }) => id).sort()).toEqual(entered.responses.sort());
    expect(completions.map((each) => `${each.taskId} ${each.occurrenceDate}`).sort()).toEqual(
      [...entered.ticks].sort(),
    );
    for (const phone of phones) {
      await phone.restart();
      expect(phone.state.queue).toEqual([]);
      expect(phone.view.patient.pointsBalance).toBe(3 * entered.ticks.size);
      for (const name of ["notes", "responses", "completions", "tasks"] as const) {
        expect(byId<{ id: string }>(phone.view[name])).toEqual(byId(await owner.onServer(name)));
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
