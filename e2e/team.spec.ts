import {
  account,
  button,
  checkbox,
  daily,
  DAY,
  expect,
  expectAccessible,
  field,
  openPatient,
  radio,
  signIn,
  tab,
  test,
  text,
} from "./support";

async function joinWith(page, code) {
  await field(page, "Code").fill(code.toLowerCase());
  await radio(page, "School").click();
  await button(page, "Join").click();
}

test("a teacher joins by code, and an offline tick and a result reach the parent once", async ({
  page,
  browser,
  server,
}) => {
  const { id, records } = await openPatient(page, server, (add) => add("tasks", daily("Teeth")));
  await tab(page, "Team").click();
  await button(page, "Invite someone").click();
  await button(page, "Create invite").click();
  const code = await text(page, /^\w{4}-\w{4}$/).innerText();
  await expectAccessible(page);

  const teacher = await account(server, "Tom");
  const phone = await browser.newContext();
  await phone.clock.setSystemTime(server.clock.now());
  const second = await phone.newPage();
  await signIn(second, server, teacher.email);
  await button(second, "Join with code").click();
  await joinWith(second, code);
  await expect(checkbox(second, "Teeth")).toBeVisible();
  await phone.setOffline(true);
  await checkbox(second, "Teeth").click();
  await expect(text(second, "Offline, syncing later")).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(async () => (await records("completions")).items.length, { timeout: 40_000 }).toBe(1);
  await phone.close();

  await teacher.call(`/patients/${id}/responses`, { instrument: "SNAP", answers: Array(18).fill(3) });
  await records("responses", { instrument: "SNAP", answers: Array(18).fill(1) });
  await page.reload();
  await tab(page, "Today").click();
  await expect(checkbox(page, "Teeth")).toBeChecked();
  await expect(button(page, /^3 points/)).toBeVisible();
  await tab(page, "Assessments").click();
  await expect(button(page, /^School; Tom.*3\.0 high/)).toBeVisible();
  await expect(button(page, /^Home; You.*1\.0 typical/)).toBeVisible();
});

test("a code is rejected after 7 days", async ({ page, server }) => {
  const { call } = await account(server, "Ana");
  const { id } = await call("/patients", { name: "Deniz", birthDate: "2018-05-01" });
  const { code } = await call(`/patients/${id}/invites`, {});
  server.clock.advance(7 * DAY + 1000);
  await signIn(page, server, (await account(server, "Tom")).email);
  await button(page, "Join with code").click();
  await joinWith(page, code);
  await expect(text(page, "That invite has expired")).toBeVisible();
});
