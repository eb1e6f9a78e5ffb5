import {
  button,
  expect,
  expectAccessible,
  MINUTE,
  openPatient,
  radio,
  tab,
  test,
  text,
  travelTo,
} from "./support";

test("a programme has 63 prompts; one is answered, and the next expires after 30 minutes", async ({
  page,
  server,
}) => {
  const { id, records } = await openPatient(page, server);
  await tab(page, "Sampling").click();
  await button(page, "Start a programme").click();
  await radio(page, "You").click();
  await button(page, "Start").click();
  await expect(text(page, "63 to come")).toBeVisible();
  const prompts = (await records("prompts")).items.sort((a, b) => a.firesAt.localeCompare(b.firesAt));
  const times = prompts.map(({ firesAt }) => Date.parse(firesAt));
  expect(
    Object.values(Object.fromEntries(prompts.map((each) => [each.day + each.period + each.slot, 1]))),
  ).toHaveLength(63);
  expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBeGreaterThanOrEqual(
    45 * MINUTE,
  );

  await travelTo(page, server, times[0] + MINUTE);
  await button(page, "Check in").click();
  for (const name of ["Play", "Good"]) await radio(page, name).click();
  for (const name of ["Focus", "Restlessness"])
    await radio(page.getByRole("radiogroup", { name }), "4").click();
  await expectAccessible(page);
  await button(page, "Submit").click();
  await expect(text(page, "1 answered")).toBeVisible();

  // The page is left open while the second prompt runs out.
  await travelTo(page, server, times[1] + MINUTE);
  await expect(button(page, "Check in")).toBeVisible();
  server.clock.advance(30 * MINUTE);
  await page.context().clock.fastForward(30 * MINUTE);
  await expect(button(page, "Check in")).toHaveCount(0);
  await expect(text(page, "1 missed")).toBeVisible();
  await expectAccessible(page);
  await page.goto(`${server.url}/p/${id}/prompt/${prompts[1].id}`);
  await expect(text(page, "This prompt has expired")).toBeVisible();
});
