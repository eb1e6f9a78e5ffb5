import * as z from "zod";
import { LIMITS } from "../limits";
import { date, editTime, icon, id, instant, instantInput, ownId, patientRecord, text, time } from "./fields";

export const RECURRENCES = ["daily", "weekly", "biweekly"] as const;
const recurrence = z.enum(RECURRENCES);
export type Recurrence = z.infer<typeof recurrence>;

export const taskSchema = z.object({
  ...patientRecord,
  title: z.string(),
  icon: z.string(),
  recurrence,
  weekdays: z.array(z.number()),
  timeOfDay: z.string().nullable(),
  anchorDate: z.string(),
  points: z.number(),
  active: z.boolean(),
  editedAt: instant,
});
export type Task = z.infer<typeof taskSchema>;

const taskFields = z.object({
  title: text(LIMITS.title),
  icon: icon.optional(),
  recurrence,
  weekdays: z
    .array(z.int().min(0).max(6))
    .max(7)
    .overwrite((days) => [...new Set(days)].sort())
    .optional(),
  timeOfDay: time.nullish(),
  anchorDate: date.optional(),
  points: z.int().min(1).max(LIMITS.taskPoints),
  active: z.boolean().optional(),
  ...editTime,
});

export const hasDaysToRun = (task: { recurrence: Recurrence; weekdays?: number[] }): boolean =>
  task.recurrence === "daily" || (task.weekdays?.length ?? 0) > 0;

export const taskInput = taskFields
  .extend(ownId)
  .refine(hasDaysToRun, { path: ["weekdays"], error: "Choose at least one weekday" });
export type TaskInput = z.infer<typeof taskInput>;

/** The server checks `hasDaysToRun` on the task that results. */
export const taskPatch = taskFields.partial();
export type TaskPatch = z.infer<typeof taskPatch>;

export const completionSchema = z.object({
  ...patientRecord,
  taskId: z.string(),
  occurrenceDate: z.string(),
  points: z.number(),
  completedBy: z.string(),
  completedAt: instant,
});
export type Completion = z.infer<typeof completionSchema>;

export const completionInput = z.object({
  ...ownId,
  taskId: id,
  occurrenceDate: date,
  completedAt: instantInput.optional(),
});
export type CompletionInput = z.infer<typeof completionInput>;

/** The device's date when undo was pressed, so that an undo made offline still counts the next day. */
export const undoQuery = z.object({ undoneOn: date.optional() });
