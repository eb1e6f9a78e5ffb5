import {
  button,
  checkbox,
  daily,
  DAY,
  expect,
  expectAccessible,
  field,
  openPatient,
  radio,
  tab,
  test,
  text,
  travelTo,
} from "./support";

test("at 6 tasks Add is disabled with a notice", async ({ page, server }) => {
  await openPatient(page, server, (records) =>
    Promise.all([..."ABCDEF"].map((title) => records("tasks", daily(title)))),
  );
  await tab(page, "Tasks").click();
  await expect(button(page, "Add task")).toBeDisabled();
  await expect(text(page, "6 active tasks at most")).toBeVisible();
  await expectAccessible(page);
});

test("a biweekly Monday task skips every other Monday", async ({ page, server }) => {
  await openPatient(page, server);
  await tab(page, "Tasks").click();
  await button(page, "Add task").click();
  await field(page, "Title").fill("Bins");
  await radio(page, "Every two weeks").click();
  await checkbox(page, "Monday").click();
  await expectAccessible(page);
  await button(page, "Save").click();
  await tab(page, "Today").click();
  await expect(checkbox(page, "Bins")).toBeVisible();
  await travelTo(page, server, server.clock.now() + 7 * DAY);
  await expect(text(page, "No tasks today")).toBeVisible();
  await travelTo(page, server, server.clock.now() + 7 * DAY);
  await expect(checkbox(page, "Bins")).toBeVisible();
});

test("a tick pays its points and undo takes them back", async ({ page, server }) => {
  await openPatient(page, server, (records) => records("tasks", daily("Teeth")));
  await checkbox(page, "Teeth").click();
  await expect(button(page, /^3 points/)).toBeVisible();
  await expectAccessible(page);
  await checkbox(page, "Teeth").click();
  await expect(button(page, /^0 points/)).toBeVisible();
});

test("a reward above the balance cannot be redeemed, and one within it is approved", async ({
  page,
  server,
}) => {
  await openPatient(page, server, async (records) => {
    await records("tasks", daily("Teeth", 10));
    await records("rewards", { title: "Film", cost: 15 });
    await records("rewards", { title: "Story", cost: 4 });
  });
  await checkbox(page, "Teeth").click();
  await button(page, /^10 points/).click();
  await expect(button(page, "Redeem: Film")).toBeDisabled();
  await button(page, "Redeem: Story").click();
  await button(page, "Approve: Story").click();
  await expect(text(page, /^6 points/)).toBeVisible();
  await expectAccessible(page);
});
