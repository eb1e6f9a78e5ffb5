import type { MailSent } from "@focus/core";
import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer extends MailSent {
  send: (mail: Mail) => Promise<void>;
}

const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    delivery: "mail",
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}

export const consoleMailer = (show: (mail: Mail) => void): Mailer => ({
  delivery: "console",
  send: async (mail) => show(mail),
});
