import * as z from "zod";
import { LIMITS } from "../limits";
import { instant, language, text, timeZone, typedCode } from "./fields";

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, "Expected an e-mail address");
const newPassword = z.string().min(LIMITS.passwordMin).max(LIMITS.passwordMax);
const givenPassword = z.string().min(1).max(LIMITS.passwordMax);
const displayName = text(LIMITS.name);

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  timeZone: z.string(),
  /** False after a first e-mail sign-in, until a password is set. */
  hasPassword: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const signupInput = z.object({
  email,
  password: newPassword,
  displayName,
  timeZone: timeZone.optional(),
});
export type SignupInput = z.infer<typeof signupInput>;

export const loginInput = z.object({ email, password: givenPassword });
export type LoginInput = z.infer<typeof loginInput>;

export const mailCode = typedCode(LIMITS.mailCode);

/** Without `code` it sends the mail; with it, it signs in. */
export const magicLinkInput = z.object({
  email,
  code: mailCode.optional(),
  language: language.optional(),
  timeZone: timeZone.optional(),
});
export type MagicLinkInput = z.infer<typeof magicLinkInput>;

export const mailSentSchema = z.object({ delivery: z.enum(["mail", "console"]) });
export type MailSent = z.infer<typeof mailSentSchema>;

export const accountPatch = z
  .object({
    displayName,
    timeZone,
    password: newPassword,
    /** Needed with `password`, unless the account has none or the session just began by e-mail. */
    currentPassword: givenPassword,
  })
  .partial();
export type AccountPatch = z.infer<typeof accountPatch>;

export const passwordCheckInput = z.object({ password: givenPassword });
