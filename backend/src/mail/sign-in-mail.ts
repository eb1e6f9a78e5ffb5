import { LIMITS, type Language } from "@focus/core";
import type { Mail } from "./mailer";

const WORDING: Record<Language, { subject: string; link: string; code: string; closing: string }> = {
  en: {
    subject: "Your sign-in code",
    link: "Open this link to sign in:",
    code: "Or enter this code in the app:",
    closing: `It works once, for ${LIMITS.mailCodeMinutes} minutes. If you did not ask for it, ignore this mail.`,
  },
  tr: {
    subject: "Giriş kodunuz",
    link: "Giriş yapmak için bu bağlantıyı açın:",
    code: "Ya da uygulamaya bu kodu girin:",
    closing: `Bir kez ve ${LIMITS.mailCodeMinutes} dakika boyunca geçerlidir. Siz istemediyseniz bu e-postayı yok sayın.`,
  },
};

/** The code is in the link's fragment, which reaches no server or proxy log. */
export function signInMail(publicUrl: string, to: string, code: string, language: Language): Mail {
  const words = WORDING[language];
  const link = `${publicUrl}/link#email=${encodeURIComponent(to)}&code=${code}`;
  return {
    to,
    subject: words.subject,
    text: `${words.link}\n${link}\n\n${words.code} ${code}\n\n${words.closing}\n`,
  };
}
