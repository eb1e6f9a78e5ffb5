import {
  button,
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
  const patient = await openPatient(page, server, (records) => records("tasks", daily("Teeth")));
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
