import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, test } from "vitest";
import { smtpMailer } from "../src/mail/mailer";
import { client } from "./support/client";
import { useServer } from "./support/server";

const inbox = [];

async function startSmtp(port) {
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    async onData(stream, { envelope }, done) {
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map((each) => each.address),
        raw: await text(stream),
      });
      done();
    },
  });
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  return { port: smtp.server.address().port, stop: () => new Promise((resolve) => smtp.close(resolve)) };
}

let smtp = await startSmtp(0);
afterAll(() => smtp.stop());

const server = await useServer({
  mailer: smtpMailer(`smtp://clinic:p%40ss@127.0.0.1:${smtp.port}`, "Clinic <focus@example.org>"),
});
const nobody = client(server.url);

const fromQuotedPrintable = (raw) =>
  decodeURIComponent(
    raw
      .replaceAll("%", "%25")
      .replaceAll("=\r\n", "")
      .replace(/=([0-9A-F]{2})/g, "%$1"),
  );

test.each([
  ["en", "Open this link to sign in:"],
  ["tr", "Giriş yapmak için bu bağlantıyı açın:"],
])("a mail in %s goes through SMTP, and its link signs in", async (language, opening) => {
  const email = `o'neil+${language}@example.org`;
  expect(await nobody.post("/auth/magic-link", { email, language })).toEqual({ delivery: "mail" });
  const { from, to, raw } = inbox.at(-1);
  expect([from, to]).toEqual(["focus@example.org", [email]]);
  const body = raw.slice(raw.indexOf("\r\n\r\n") + 4);
  const isEncoded = raw.includes("Content-Transfer-Encoding: quoted-printable");
  const [first, link] = (isEncoded ? fromQuotedPrintable(body) : body).split("\r\n");
  expect(first).toBe(opening);
  const fields = Object.fromEntries(new URLSearchParams(new URL(link).hash.slice(1)));
  expect((await nobody.post("/auth/magic-link", fields)).user.email).toBe(email);
});

test("a stopped mail server gives a clear error and a log without the address, and mail resumes", async () => {
  const ask = () => nobody.outcome("POST", "/auth/magic-link", { email: "ana@example.org" });
  await smtp.stop();
  expect(await ask()).toBe("503 mail_unavailable");
  expect(server.logs.splice(0)).toEqual([expect.stringMatching(/^Sending mail failed \(E\w+\)$/)]);
  smtp = await startSmtp(smtp.port);
  expect(await ask()).toBe("200");
});
