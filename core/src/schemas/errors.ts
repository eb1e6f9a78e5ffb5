import * as z from "zod";

/** Every code that the server sends. The app has a translation for each. */
export const ERROR_CODES = [
  "invalid_input",
  "too_large",
  "rate_limited",
  "limit_reached",
  "unauthorized",
  "forbidden",
  "not_found",
  "deleted",
  "id_taken",
  "email_taken",
  "invalid_credentials",
  "wrong_password",
  "invalid_code",
  "invite_invalid",
  "invite_expired",
  "invite_used",
  "already_member",
  "last_owner",
  "task_limit",
  "not_due",
  "undo_too_late",
  "points_spent",
  "insufficient_points",
  "reward_inactive",
  "already_decided",
  "programme_active",
  "start_too_early",
  "prompt_closed",
  "prompt_answered",
  "mail_unavailable",
  "database_unavailable",
  "internal",
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

export const errorSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });
export type ErrorBody = z.infer<typeof errorSchema>;
