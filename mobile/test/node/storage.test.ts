import { expect, test } from "vitest";
import { seedHistory } from "../../../backend/test/seed";
import { PASSWORD } from "../../../backend/test/support/client";
import { STORE_VERSION } from "../../lib/store/device";
import version1 from "../fixtures/store-1.json";
import { memoryStorage, memoryTokens } from "../support/storage";
import { addNote, createPhone, newOwner, saveDraft, startWorld, submit } from "./world";

test("two tabs on one storage keep each other's writes, and each arrives once", async () => {
  const world = await startWorld();
  const first = await newOwner(world);
  const second = createPhone(world, first.storage, first.tokens);
  await second.device.start();
  await addNote(first, "First");
  await addNote(second, "Second");
  for (const tab of [first, second]) {
    for (const key of await tab.storage.getAllKeys()) await tab.device.reload(key);
    expect(tab.view.notes.map(({ text }) => text).sort()).toEqual(["First", "Second"]);
  }

  await Promise.all([first.sync(), second.sync()]);
  await first.restart();
  expect(await first.onServer("notes")).toHaveLength(2);
  expect(first.view.notes).toHaveLength(2);
  expect(first.state.queue).toEqual([]);
});

test("signing out in one tab signs the other out", async () => {
  const world = await startWorld();
  const first = await newOwner(world);
  const second = createPhone(world, first.storage, first.tokens);
  await second.device.start();
  expect(second.state.user).toEqual(first.state.user);
  await first.device.signOut();
  await second.device.reload("session");
  expect(second.device.store.getState().account).toBeNull();
});

test("in full storage history gives way to the queue and drafts, and a sync brings it back", async () => {
  const world = await startWorld();
  const phone = createPhone(world);
  await seedHistory(world, { email: phone.email, password: PASSWORD, weeks: 30 });
  await phone.device.start();
  await phone.signIn();
  await phone.sync();
  const history = phone.view.responses.length;
  phone.storage.capacity = phone.storage.size();
  await addNote(phone, "Kept");
  const draft = await saveDraft(phone, 5);
  await phone.restart();

  expect(phone.state.queue).toMatchObject([{ record: { text: "Kept" } }]);
  expect(Object.values(phone.state.drafts)).toEqual([draft]);
  expect(phone.view.responses.length).toBeLessThan(history);
  await phone.sync();
  expect(phone.view.responses).toHaveLength(history);
  expect(await phone.onServer("notes")).toMatchObject([{ text: "Kept" }]);
});

test("a write that cannot be stored is refused, and what was stored stays", async () => {
  const phone = await newOwner(await startWorld());
  await submit(phone);
  const draft = await saveDraft(phone, 5);
  phone.storage.capacity = 0;
  await expect(addNote(phone, "No room")).rejects.toMatchObject({ body: { code: "storage_full" } });
  expect(phone.view.notes).toEqual([]);
  await phone.restart();
  expect(phone.state.queue).toMatchObject([{ collection: "responses" }]);
  expect(Object.values(phone.state.drafts)).toEqual([draft]);
});

test("storage written by version 1 opens with its history, queue, draft and lock", async () => {
  const phone = createPhone(await startWorld(), memoryStorage(version1), memoryTokens("token"));
  await phone.device.start();
  expect(phone.device.store.getState()).toMatchObject({ phase: "ready", preferences: { language: "en" } });
  expect(phone.view).toMatchObject({
    patient: { name: "Sam", pointsBalance: 3 },
    responses: [{ inattentionScore: 2, hyperactivityScore: 2 }],
    tasks: [{ title: "Read" }],
    notes: [{ text: "Slept well" }],
  });
  expect(phone.state.queue).toHaveLength(2);
  expect(Object.values(phone.state.drafts)).toMatchObject([{ answers: Array(11).fill(1) }]);
  expect(phone.state.lock.deviceUnlock).toBe(true);
});

test("storage written by a newer version is refused and left untouched", async () => {
  const newer = { ...version1, version: String(STORE_VERSION + 1) };
  const phone = createPhone(await startWorld(), memoryStorage(newer), memoryTokens("token"));
  await phone.device.start();
  await phone.device.reload("session");
  expect(phone.device.store.getState()).toMatchObject({ phase: "newer", account: null });
  expect(Object.fromEntries(phone.storage.entries)).toEqual(newer);
  expect(await phone.tokens.read()).toBe("token");
});
