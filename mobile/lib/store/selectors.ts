import { isRunning, promptStatus, type Membership, type Programme, type Prompt } from "@focus/core";
import type { PatientCopy } from "./patient-copy";

export const membershipOf = (view: PatientCopy, userId: string): Membership | undefined =>
  view.memberships.find((member) => member.userId === userId);

export const isOnlyOwner = (view: PatientCopy, userId: string): boolean =>
  view.memberships.every((member) => (member.role === "owner") === (member.userId === userId));

/** Whose programme it is to answer: this user's own, or the child's. */
export const isAnsweredBy = (programme: Programme, who: { userId: string; child: boolean }): boolean =>
  who.child ? programme.byChild : !programme.byChild && programme.respondentId === who.userId;

/** The open and upcoming prompts of the running programmes that `wanted` picks, soonest first. */
export function waitingPrompts(
  view: PatientCopy,
  wanted: (programme: Programme) => boolean,
  now: number,
): Prompt[] {
  const running = new Set(
    view.programmes.filter((each) => wanted(each) && isRunning(each, now)).map(({ id }) => id),
  );
  if (running.size === 0) return [];
  const answered = new Set(view.answers.map(({ promptId }) => promptId));
  return view.prompts
    .filter((prompt) => running.has(prompt.programmeId))
    .filter((prompt) => ["open", "upcoming"].includes(promptStatus(prompt, answered.has(prompt.id), now)))
    .sort((a, b) => a.firesAt.localeCompare(b.firesAt));
}

export function openPrompt(
  view: PatientCopy,
  who: { userId: string; child: boolean },
  now: number,
): Prompt | undefined {
  const [first] = waitingPrompts(view, (programme) => isAnsweredBy(programme, who), now);
  return first && promptStatus(first, false, now) === "open" ? first : undefined;
}
