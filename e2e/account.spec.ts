import {
  account,
  button,
  checkbox,
  daily,
  expect,
  expectAccessible,
  field,
  MINUTE,
  openPatient,
  PASSWORD,
  tab,
  test,
  text,
} from "./support";

test("a magic link signs in after a confirmation, and sets a password", async ({ page, server }) => {
  const { email } = await account(server, "Ana+home");
  await page.goto(server.url);
  await button(page, "Sign in").click();
  await expect(text(page, "Email: enter an address")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Forgot password").click();
  await field(page, "Email").fill(email);
  await button(page, "Send link").click();
  await expect(text(page, "server's console")).toBeVisible();
  await page.goto("about:blank");
  await page.goto(server.url + server.mails[0].text.match(/\/link#\S+/)[0]);
  await expect(text(page, `Sign in as ${email}?`)).toBeVisible();
  await button(page, "Sign in").click();
  await page.getByLabel("New password").fill(PASSWORD);
  await button(page, "Save").click();
  await expect(text(page, "No patients yet")).toBeVisible();
});

test("a 401 returns to Welcome", async ({ page, server }) => {
  await openPatient(page, server);
  server.faults.unauthorized = true;
  await page.reload();
  await expect(text(page, "Your session ended")).toBeVisible();
});

test("a screen behind another does not outlive its patient", async ({ page, server }) => {
  const { id, token } = await openPatient(page, server);
  await button(page, "Answer now").click();
  await button(page, "About the questionnaire").click();
  await server.app.inject({
    method: "DELETE",
    url: `/patients/${id}`,
    headers: { authorization: `Bearer ${token}` },
  });
  await page.context().clock.fastForward(MINUTE);
  await expect(page.getByText("Deniz")).toHaveCount(0);
});

test("two tabs show each other's offline ticks, and send each once", async ({ page, context, server }) => {
  const { records } = await openPatient(page, server, (add) =>
    Promise.all(["Teeth", "Bag"].map((title) => add("tasks", daily(title)))),
  );
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(checkbox(second, "Bag")).toBeVisible();
  await context.setOffline(true);
  await checkbox(page, "Teeth").click();
  await checkbox(second, "Bag").click();
  for (const each of [page, second]) await expect(button(each, /^6 points/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(async () => (await records("completions")).items.length, { timeout: 40_000 }).toBe(2);
  for (const each of [page, second]) {
    await expect(each.getByText(/syncing/i)).toHaveCount(0, { timeout: 40_000 });
    await expect(button(each, /^6 points/)).toBeVisible();
  }
});

test("a note is kept as text, and deleting the patient takes the typed name", async ({ page, server }) => {
  await openPatient(page, server);
  await button(page, "Add note").click();
  await field(page, "Note").fill("Calm <b>morning</b> 🙂");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(text(page, "Calm <b>morning</b> 🙂")).toBeVisible();
  await tab(page, "Team").click();
  await button(page, "Edit patient").click();
  await button(page, "Delete patient").click();
  await expect(button(page, "Delete")).toBeDisabled();
  await field(page, "Type Deniz to confirm").fill(" deniz");
  await button(page, "Delete").click();
  await expect(text(page, "No patients yet")).toBeVisible();
  await button(page, "Settings").click();
  await expectAccessible(page);
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
});
