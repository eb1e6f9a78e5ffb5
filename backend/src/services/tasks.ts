import { hasDaysToRun, LIMITS, type TaskInput, type TaskPatch } from "@focus/core";
import type { Rows } from "../db/tables";
import { ApiError, invalid } from "../errors";
import { requireRoom } from "./quotas";
import { addRow, findRows, saveRow, unlessStale } from "./rows";
import type { Scope } from "./scope";
import { localTime, notAfter } from "./time";
import { zoneOf } from "./users";

type Task = Rows["tasks"];

async function requireActiveRoom(scope: Scope): Promise<void> {
  const active = await findRows(scope, "tasks", { active: true });
  if (active.length < LIMITS.activeTasks) return;
  throw new ApiError("task_limit", `A patient can have at most ${LIMITS.activeTasks} active tasks`);
}

export async function createTask(scope: Scope, input: TaskInput): Promise<Task> {
  const active = input.active ?? true;
  if (active) await requireActiveRoom(scope);
  requireRoom("tasks", await findRows(scope, "tasks"));
  const createdAt = notAfter(scope.now, input.editedAt);
  const zone = await zoneOf(scope.db, scope.member.userId);
  return addRow(scope, "tasks", {
    id: input.id,
    title: input.title,
    icon: input.icon ?? "star",
    recurrence: input.recurrence,
    weekdays: input.weekdays ?? [],
    timeOfDay: input.timeOfDay ?? null,
    anchorDate: input.anchorDate ?? localTime(Date.parse(createdAt), zone).date,
    points: input.points,
    active,
    createdAt,
    editedAt: createdAt,
  });
}

export async function updateTask(scope: Scope, task: Task, patch: TaskPatch): Promise<Task> {
  const changes = unlessStale(scope.now, task, patch);
  if (!changes) return task;
  if (!hasDaysToRun({ ...task, ...changes })) throw invalid("weekdays", "Choose at least one weekday");
  if (changes.active && !task.active) await requireActiveRoom(scope);
  return saveRow(scope, "tasks", task, changes);
}
