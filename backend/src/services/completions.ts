import { occursOn, type CompletionInput } from "@focus/core";
import type { Rows } from "../db/tables";
import { ApiError } from "../errors";
import { findRecord } from "./records";
import { addRow, findRows, removeRows } from "./rows";
import { savePatient, type Scope } from "./scope";
import { latestToday, localTime, notAfter } from "./time";
import { zoneOf } from "./users";

type Completion = Rows["completions"];

/** When two devices tick one occurrence, the second one's id stands for the first one's completion. */
export async function resolveAlias({ db, patient }: Scope, id: string): Promise<string> {
  const alias = await db
    .selectFrom("completionAliases")
    .select("completionId")
    .where("patientId", "=", patient.id)
    .where("id", "=", id)
    .executeTakeFirst();
  return alias?.completionId ?? id;
}

/** A tick made before an edit was made on a timetable that is no longer known, and is believed. */
function wasDue(task: Rows["tasks"], date: string, completedAt: string): boolean {
  const editedSince = task.editedAt > task.createdAt && task.editedAt > completedAt;
  return editedSince || (task.active && occursOn(task, date));
}

export async function tick(scope: Scope, input: CompletionInput): Promise<Completion> {
  const { db, now, patient, member } = scope;
  const { id, taskId, occurrenceDate } = input;
  const [existing] = await findRows(scope, "completions", { occurrenceDate, taskId });
  if (existing) {
    if (id)
      await db
        .insertInto("completionAliases")
        .values({ id, patientId: patient.id, completionId: existing.id })
        .execute();
    return existing;
  }
  const task = await findRecord(scope, "tasks", taskId);
  if (!task) throw new ApiError("deleted", "taskId: The task has been deleted", "taskId");
  const completedAt = notAfter(now, input.completedAt);
  if (occurrenceDate > latestToday(now) || !wasDue(task, occurrenceDate, completedAt)) {
    throw new ApiError("not_due", "occurrenceDate: The task is not due on this day", "occurrenceDate");
  }
  const { points } = task;
  await savePatient(scope, { pointsBalance: patient.pointsBalance + points });
  return addRow(scope, "completions", {
    id,
    taskId,
    occurrenceDate,
    points,
    completedBy: member.userId,
    completedAt,
  });
}

export async function undo(scope: Scope, completion: Completion, undoneOn?: string): Promise<void> {
  const day = undoneOn ?? localTime(scope.now, await zoneOf(scope.db, scope.member.userId)).date;
  if (day > completion.occurrenceDate)
    throw new ApiError("undo_too_late", "A tick can be undone only on its own day");
  const pointsBalance = scope.patient.pointsBalance - completion.points;
  if (pointsBalance < 0)
    throw new ApiError("points_spent", "These points have already been spent on a reward");
  await savePatient(scope, { pointsBalance });
  await removeRows(scope, "completions", [completion]);
}
