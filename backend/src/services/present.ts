import { programmeState, promptStatus, type Collection, type Programme, type RecordOf } from "@focus/core";
import type { Rows } from "../db/tables";
import { privateField } from "./access";
import type { View } from "./scope";

const PROMPT_STATES = {
  upcoming: "pending",
  open: "pending",
  answered: "answered",
  missed: "missed",
} as const;

export function presentProgramme(row: Rows["programmes"], now: number): Programme {
  return { ...row, state: programmeState({ ...row, state: row.cancelled ? "cancelled" : "scheduled" }, now) };
}

const PRESENTERS: { [C in Collection]?: (view: View, row: Rows[C]) => RecordOf<C> } = {
  memberships: ({ member }, row) => ({ ...row, email: privateField(member, "memberships", row, "email") }),
  answers: ({ member }, row) => ({ ...row, note: privateField(member, "answers", row, "note") }),
  programmes: ({ now }, row) => presentProgramme(row, now),
  prompts: ({ now }, row) => ({ ...row, state: PROMPT_STATES[promptStatus(row, row.answered, now)] }),
};

/** A row as this member receives it. The reply's schema then drops the columns that are not public. */
export const present = <C extends Collection>(view: View, collection: C, row: Rows[C]): RecordOf<C> =>
  PRESENTERS[collection]?.(view, row) ?? (row as unknown as RecordOf<C>);
