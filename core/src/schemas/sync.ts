import * as z from "zod";
import { userSchema } from "./account";
import { timeZone } from "./fields";
import { patientSchema } from "./patient";
import { responseSchema, scheduleSchema } from "./questionnaire";
import { redemptionSchema, rewardSchema } from "./rewards";
import { answerSchema, programmeSchema, promptSchema } from "./sampling";
import { completionSchema, taskSchema } from "./tasks";
import { inviteSchema, membershipSchema, noteSchema } from "./team";

/** A patient's collections, by their names under `/patients/:id/`. */
export const recordsSchema = z.object({
  memberships: z.array(membershipSchema),
  invites: z.array(inviteSchema),
  tasks: z.array(taskSchema),
  completions: z.array(completionSchema),
  rewards: z.array(rewardSchema),
  redemptions: z.array(redemptionSchema),
  schedules: z.array(scheduleSchema),
  responses: z.array(responseSchema),
  programmes: z.array(programmeSchema),
  prompts: z.array(promptSchema),
  answers: z.array(answerSchema),
  notes: z.array(noteSchema),
});
export type Records = z.infer<typeof recordsSchema>;
export type Collection = keyof Records;
export type RecordOf<C extends Collection> = Records[C][number];
export const COLLECTIONS = Object.keys(recordsSchema.shape) as Collection[];

export const patientChangesSchema = z.object({
  patient: patientSchema,
  /** This patient's part of the cursor. A device stores it with the records that it describes. */
  cursor: z.string(),
  /** True when `records` replaces everything that the device holds of this patient. */
  reset: z.boolean(),
  records: recordsSchema.partial(),
  deleted: z.array(z.object({ collection: z.enum(COLLECTIONS), id: z.string() })),
});
export type PatientChanges = z.infer<typeof patientChangesSchema>;

/** A cursor is its patients' parts in any order. A patient without a part is sent whole. */
export const CURSOR_SEPARATOR = ".";

export const syncQuery = z.object({
  cursor: z.string().max(12_000).optional(),
  timeZone: timeZone.optional(),
});

export const syncSchema = z.object({
  cursor: z.string(),
  user: userSchema,
  changes: z.array(patientChangesSchema),
  /** Every patient that the user follows. Left out only when the cursor's parts name just those. */
  patientIds: z.array(z.string()).optional(),
  /** True when further patients have changes: ask again at once. */
  more: z.boolean(),
});
export type SyncResult = z.infer<typeof syncSchema>;

export interface Page<T> {
  items: T[];
  next: string | null;
}

export const pageOf = <T>(item: z.ZodType<T>): z.ZodType<Page<T>> =>
  z.object({ items: z.array(item), next: z.string().nullable() });
