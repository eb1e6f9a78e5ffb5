import {
  answerAll,
  answerItems,
  button,
  expect,
  expectAccessible,
  openPatient,
  radio,
  startAsNewUser,
  tab,
  test,
  text,
  tile,
} from "./support";

test("a new account's patient aged 8 opens in child mode", async ({ page, server }) => {
  await startAsNewUser(page, server, "2018-05-01");
  await page.getByLabel("PIN", { exact: true }).fill("1234");
  await button(page, "Save").click();
  await expect(page.getByRole("tab")).toHaveText(["Today", "Rewards"]);
});

test("SNAP all 2 is 2.0 high, and all 1 after it is −1.0", async ({ page, server }) => {
  await startAsNewUser(page, server, "2012-05-01");
  await button(page, "Save").click();
  await answerAll(page, () => "Quite a bit");
  for (const name of ["Inattention", "Hyperactivity"])
    await expect(tile(page, name)).toContainText(/2\.0.*high/);
  await expect(text(page, "No earlier result")).toBeVisible();
  await button(page, "Done").click();
  await tab(page, "Assessments").click();
  await answerAll(page, () => "Just a little");
  await expect(tile(page, "Inattention")).toContainText("−1.0");
  await expect(page).toHaveURL(/result=/);
  await page.reload();
  for (const name of ["Inattention", "Hyperactivity"])
    await expect(tile(page, name)).toContainText(/1\.0.*typical.*−1\.0/);
  await expectAccessible(page);
  await button(page, "Done").click();
  await tab(page, "Assessments").click();
  await expect(text(page, "Done for now")).toBeVisible();
  await expectAccessible(page);
});

test("ASRS with items 1-9 at 4 scores 28 and 8, in 21 taps", async ({ page, server }) => {
  await startAsNewUser(page, server, "1990-05-01");
  await page.getByRole("switch", { name: "This is me" }).click();
  await button(page, "Save").click();
  await expect(button(page, "Answer now")).toBeVisible();
  await page.evaluate(`window.taps = 0; addEventListener("pointerup", () => taps++, true)`);
  await answerAll(page, (item) => (item <= 9 ? "Very often" : "Never"));
  await expect(tile(page, "Inattention")).toContainText("28/ 36");
  await expect(tile(page, "Hyperactivity")).toContainText("impulsivity8/ 36");
  expect(await page.evaluate("taps")).toBe(21);
  await expectAccessible(page);
  await button(page, "About the questionnaire").click();
  await expect(text(page, "James Swanson")).toBeVisible();
  await expectAccessible(page);
});

test("deleting a result gives its window back, on the screen behind it too", async ({ page, server }) => {
  const { records } = await openPatient(page, server);
  await tab(page, "Assessments").click();
  await expect(text(page, "No results yet")).toBeVisible();
  await expectAccessible(page);
  await answerAll(page, () => "Very much");
  await expect.poll(async () => (await records("responses")).items).toHaveLength(1);
  await page.goBack();
  await button(page, /^8 March; Inattention 3\.0 high/).click();
  await button(page, "Delete result").click();
  await expectAccessible(page);
  await button(page, "Delete").click();
  await expect(text(page, "No results yet")).toBeVisible();
  await expect(text(page, "This week's questionnaire is open")).toBeVisible();
  await expect.poll(async () => (await records("responses")).items).toEqual([]);
});

test("an answer that is changed from the review counts in the result", async ({ page, server }) => {
  await openPatient(page, server);
  await button(page, "Answer now").click();
  await button(page, "Start").click();
  await answerItems(page, () => "Not at all");
  await button(page, /: Not at all$/)
    .first()
    .click();
  await radio(page, "Very much").click();
  await button(page, "Next").click();
  await expect(button(page, "Submit")).toBeEnabled();
  await expect(tile(page, "Inattention")).toHaveCount(0);
  await button(page, "Submit").click();
  await expect(tile(page, "Inattention")).toContainText("0.33");
  await expect(tile(page, "Hyperactivity")).toContainText(/0\.0.*typical/);
  await expect(page.getByRole("heading", { name: "Result" })).toBeFocused();
  await expect(page).toHaveTitle(/^Result/);
});

test("a double tap answers one item, and a reload after 11 continues at 12", async ({ page, server }) => {
  await openPatient(page, server);
  await button(page, "Answer now").click();
  await expectAccessible(page);
  await button(page, "Start").click();
  await expectAccessible(page);
  await radio(page, "Very much").dblclick();
  await answerItems(page, () => "Not at all", 2, 11);
  await expect(text(page, "12 of 18")).toBeVisible();
  await page.reload();
  await button(page, "Continue").click();
  await expect(text(page, "12 of 18")).toBeVisible();
  await expect(button(page, "Next")).toBeDisabled();
});

test("by keyboard with the network off, then sent once", async ({ page, context, server }) => {
  const { records } = await openPatient(page, server);
  await context.setOffline(true);
  await button(page, "Answer now").press("Enter");
  await button(page, "Start").press("Enter");
  for (let item = 1; item <= 18; item++) {
    await expect(text(page, new RegExp(`^${item} of 18$`))).toBeVisible();
    await expect(radio(page, "Not at all")).toBeEnabled();
    for (const key of ["Tab", "ArrowDown", "Space"]) await page.keyboard.press(key);
  }
  await expect(button(page, "Submit")).toBeEnabled();
  await expectAccessible(page);
  await button(page, "Submit").press("Enter");
  await expect(tile(page, "Inattention")).toContainText(/1\.0.*typical/);
  server.faults.loseReplies = 1;
  await context.setOffline(false);
  await expect(page.getByText(/syncing/i)).toHaveCount(0, { timeout: 70_000 });
  expect((await records("responses")).items).toHaveLength(1);
});
