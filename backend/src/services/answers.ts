import { MINUTE_MS, type AnswerInput } from "@focus/core";
import type { Rows } from "../db/tables";
import { ApiError } from "../errors";
import { requireAuthor } from "./access";
import { findRecord } from "./records";
import { addRow, editRow, findRows, removeRows, saveRow } from "./rows";
import type { Scope } from "./scope";
import { notAfter } from "./time";

type Answer = Rows["answers"];

/** A phone whose clock is ahead shows a prompt this much before the server thinks it has fired. */
const CLOCK_SLACK_MS = 2 * MINUTE_MS;

const closed = (): ApiError => new ApiError("prompt_closed", "This prompt was not open at that time");

export async function answerPrompt(scope: Scope, input: AnswerInput): Promise<Answer> {
  const prompt = await findRecord(scope, "prompts", input.promptId);
  const programme = prompt && (await findRecord(scope, "programmes", prompt.programmeId));
  if (!prompt || !programme) throw closed();
  requireAuthor(scope.member, "programmes", programme);
  if (prompt.answered) throw new ApiError("prompt_answered", "This prompt has already been answered");
  const answeredAt = notAfter(scope.now, input.answeredAt);
  const tooEarly = Date.parse(answeredAt) < Date.parse(prompt.firesAt) - CLOCK_SLACK_MS;
  if (tooEarly || answeredAt >= prompt.expiresAt) throw closed();
  await saveRow(scope, "prompts", prompt, { answered: true });
  return addRow(scope, "answers", {
    ...input,
    note: input.note || null,
    programmeId: programme.id,
    respondentId: programme.respondentId,
    byChild: programme.byChild,
    answeredAt,
    editedAt: answeredAt,
  });
}

export const updateAnswer = (scope: Scope, answer: Answer, patch: Partial<Answer>): Promise<Answer> =>
  editRow(scope, "answers", answer, patch.note === "" ? { ...patch, note: null } : patch);

export async function deleteAnswer(scope: Scope, answer: Answer): Promise<void> {
  await removeRows(scope, "answers", [answer]);
  for (const prompt of await findRows(scope, "prompts", { id: answer.promptId })) {
    await saveRow(scope, "prompts", prompt, { answered: false });
  }
}
