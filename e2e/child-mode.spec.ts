import {
  button,
  checkbox,
  daily,
  expect,
  expectAccessible,
  MINUTE,
  openPatient,
  tab,
  test,
  text,
  travelTo,
} from "./support";

async function handOver(page, server) {
  const patient = await openPatient(page, server, async (records) => {
    await records("tasks", daily("Teeth"));
    await records("rewards", { title: "Story", cost: 3 });
  });
  await button(page, "Hand to Deniz").click();
  await page.getByLabel("PIN", { exact: true }).fill("1234");
  await button(page, "Save").click();
  await expect(tab(page, "Rewards")).toBeVisible();
  return patient;
}

async function tryPin(page, pin) {
  await page.getByLabel("PIN", { exact: true }).fill(pin);
  await button(page, "Unlock").click();
}

test("a restart, the back button and a typed address stay in child mode", async ({ page, server }) => {
  const { id } = await handOver(page, server);
  await expectAccessible(page);
  for (const path of [
    "/",
    "/settings",
    "/add",
    `/p/${id}/assessments`,
    `/p/${id}/questionnaire`,
    "/welcome",
  ]) {
    await page.goto(server.url + path);
    await expect(page.getByRole("tab")).toHaveText(["Today", "Rewards"]);
  }
  await page.goBack();
  await expect(page.getByRole("tab")).toHaveText(["Today", "Rewards"]);
});

test("five wrong PINs lock the exit for five minutes", async ({ page, server }) => {
  await handOver(page, server);
  await button(page, "Grown-ups").click();
  await expectAccessible(page);
  for (const left of [4, 3, 2, 1]) {
    await tryPin(page, "0000");
    await expect(text(page, `Wrong PIN. ${left}`)).toBeVisible();
  }
  await tryPin(page, "0000");
  await expect(text(page, "Try again in 5 minutes")).toBeVisible();
  await travelTo(page, server, server.clock.now() + 4 * MINUTE);
  await expect(text(page, "Too many wrong PINs")).toBeVisible();
  await travelTo(page, server, server.clock.now() + 2 * MINUTE);
  await tryPin(page, "1234");
  await expect(button(page, "Add patient")).toBeVisible();
});

test("a questionnaire notification fires at its window, and does not leave child mode", async ({
  page,
  server,
}) => {
  // A headless browser shows no notifications, so the page gets one that the test can tap.
  await page.addInitScript(`window.Notification = class {
    static get permission() { window.planned = true; return "granted"; }
    constructor() { window.fired = this; }
    close() {}
  }`);
  const { records } = await handOver(page, server);
  const starts = (await records("schedules")).items.map(({ windowStart }) => Date.parse(windowStart));
  const start = starts.sort((a, b) => a - b)[1];
  await travelTo(page, server, start - 10 * MINUTE);
  await expect.poll(() => page.evaluate("window.planned")).toBe(true);
  expect(await page.evaluate("Boolean(window.fired)")).toBe(false);
  await page.context().clock.setSystemTime(start);
  await expect.poll(() => page.evaluate("Boolean(window.fired)")).toBe(true);
  await page.evaluate("window.fired.onclick()");
  await expect(page.getByRole("tab")).toHaveText(["Today", "Rewards"]);
  await expect(page).toHaveURL(/\/child$/);
});

test("the child can ask for a reward and open a prompt, but approve and edit nothing", async ({
  page,
  server,
}) => {
  const { records } = await handOver(page, server);
  await checkbox(page, "Teeth").click();
  await tab(page, "Rewards").click();
  await button(page, "Redeem: Story").click();
  await expect(text(page, "Waiting for approval")).toBeVisible();
  await expect(button(page, /Approve|Decline|Edit|Add/)).toHaveCount(0);
  await expectAccessible(page);

  await records("programmes", { startDate: "2027-03-08", byChild: true });
  await travelTo(page, server, Date.parse((await records("prompts")).items[0].firesAt) + MINUTE);
  await tab(page, "Today").click();
  await button(page, "Check in").click();
  await expect(text(page, "How do you feel?")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expectAccessible(page);
});
