import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { startStandIn } from "../backend/test/stand-in";

export { expect };
export const PASSWORD = "correct horse";
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Each test has its own real server. It and the browser start on a Monday at 07:00. */
export const test = base.extend<{ server }>({
  server: [
    async ({ context, page }, use) => {
      const server = await startStandIn({ now: Date.parse("2027-03-08T07:00:00-05:00"), webDir: "dist/web" });
      await context.clock.setSystemTime(server.clock.now());
      const errors = [];
      page.on("pageerror", (error) => errors.push(error.message));
      await use(server);
      await context.close();
      await server.close();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

const byRole = (role) => (page, name) => page.getByRole(role, { name, exact: typeof name === "string" });
export const [button, radio, tab, field, checkbox] = ["button", "radio", "tab", "textbox", "checkbox"].map(
  byRole,
);
export const text = (page, shown) => page.getByText(shown).filter({ visible: true }).first();

export async function travelTo(page, server, instant) {
  server.clock.set(instant);
  await page.context().clock.setSystemTime(instant);
  await page.reload();
}

export const caller = (server, token?) => async (path, body?) => {
  const headers = { ...(token && { authorization: `Bearer ${token}` }) };
  const reply = await server.app.inject({ method: body ? "POST" : "GET", url: path, body, headers });
  expect(reply.statusCode, reply.body).toBeLessThan(300);
  return reply.json();
};

export async function account(server, displayName) {
  const email = `${displayName.toLowerCase()}@example.org`;
  const { token } = await caller(server)("/auth/signup", {
    email,
    password: PASSWORD,
    displayName,
    timeZone: "America/New_York",
  });
  return { email, token, call: caller(server, token) };
}

export async function signIn(page, server, email) {
  await page.goto(server.url);
  await field(page, "Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(button(page, "Add patient")).toBeVisible();
}

/** Signs in as the owner of one patient and opens Today. `prepare` may add records first. */
export async function openPatient(page, server, prepare?) {
  const { email, token, call } = await account(server, "Ana");
  const { id } = await call("/patients", { name: "Deniz", birthDate: "2018-05-01" });
  const records = (collection, body?) => call(`/patients/${id}/${collection}`, body);
  await prepare?.(records);
  await signIn(page, server, email);
  await button(page, /^Deniz/).click();
  await expect(tab(page, "Today")).toBeVisible();
  return { id, token, records };
}

export const daily = (title, points = 3) => ({
  title,
  points,
  recurrence: "daily",
  anchorDate: "2027-03-08",
});

export async function answerItems(page, choose, from = 1, to = 18) {
  for (let item = from; item <= to; item++) {
    await expect(text(page, new RegExp(`^${item} of 18$`))).toBeVisible();
    await radio(page, choose(item)).click();
  }
}

export async function answerAll(page, choose) {
  await button(page, "Answer now").click();
  await button(page, "Start").click();
  await answerItems(page, choose);
  await button(page, "Submit").click();
}

export const tile = (page, name) => page.getByRole("group", { name: new RegExp(`^${name}`) });

export async function expectAccessible(page) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await page.evaluate(() => new Promise((done) => setTimeout(done, 300)));
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect.soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`)).toEqual([]);
  }
}

export async function startAsNewUser(page, server, birthDate) {
  await page.goto(server.url);
  await radio(page, "Create account").click();
  await field(page, "Name").fill("Ana");
  await field(page, "Email").fill(" Ana@Example.org ");
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page, "Create account").click();
  await expect(text(page, "No patients yet")).toBeVisible();
  await button(page, "Add patient").click();
  await field(page, "Name").fill("Deniz");
  await page.getByLabel("Birth date").fill(birthDate);
}
