import {
  account,
  button,
  expect,
  expectAccessible,
  field,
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

test("a note is kept as text, and deleting the patient takes the typed name", async ({ page, server }) => {
  await openPatient(page, server);
  await button(page, "Add note").click();
  await field(page, "Note").fill("Calm <b>morning</b> 🙂");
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
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
});
