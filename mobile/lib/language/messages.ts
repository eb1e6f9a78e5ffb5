import type { ErrorBody } from "@focus/core";
import type { TFunction } from "i18next";
import type { core } from "zod";
import { AppError, type AppErrorCode } from "../api/errors";
import { en } from "./en";

const isKnown = (code: string): code is AppErrorCode => code in en.errors;

/** The server's refusal in the user's language. Its own words are kept where only they name the cause. */
export const refusalText = (t: TFunction, { code, message }: ErrorBody): string =>
  isKnown(code) ? t(`errors.${code}`, { detail: message }) : message;

export const errorText = (t: TFunction, error: unknown): string =>
  error instanceof AppError ? refusalText(t, error.body) : t("errors.unexpected");

const hasOwnText = (field: string): field is keyof typeof en.invalid.fields => field in en.invalid.fields;

/** Why a form's value was refused. The field shows it after its label. */
export function issueText(t: TFunction, issue: core.$ZodIssue): string {
  const field = String(issue.path[0]);
  if (hasOwnText(field)) return t(`invalid.fields.${field}`);
  if (issue.code === "too_big") return t("invalid.tooLong", { limit: Number(issue.maximum) });
  if (issue.code === "custom") return t("invalid.unprintable");
  const limit = issue.code === "too_small" ? Number(issue.minimum) : 1;
  return limit > 1 ? t("invalid.tooShort", { limit }) : t("invalid.empty");
}
