import * as z from "zod";
import { LIMITS } from "../limits";
import { date, editTime, id, instant, instantInput, ownId, patientRecord, text } from "./fields";

export const PERIODS = ["morning", "afternoon", "evening"] as const;
export type Period = (typeof PERIODS)[number];

/** The app's pick list. The API takes any short text. */
export const ACTIVITIES = [
  "school",
  "work",
  "homework",
  "play",
  "screen",
  "eating",
  "exercise",
  "people",
  "chores",
  "travel",
  "rest",
  "other",
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const programmeSchema = z.object({
  ...patientRecord,
  respondentId: z.string(),
  /** The child answers, on any owner's device that was handed to them. */
  byChild: z.boolean(),
  startDate: z.string(),
  /** Midnight before the first day and after the last, in the respondent's zone. */
  startsAt: instant,
  endsAt: instant,
  /** As of the server's reply. A device follows its own clock with `programmeState`. */
  state: z.enum(["scheduled", "active", "completed", "cancelled"]),
});
export type Programme = z.infer<typeof programmeSchema>;

export const programmeInput = z.object({
  ...ownId,
  startDate: date,
  respondentId: id.optional(),
  byChild: z.boolean().optional(),
});
export type ProgrammeInput = z.infer<typeof programmeInput>;

export const programmePatch = z.object({ state: z.literal("cancelled") });

export const promptSchema = z.object({
  ...patientRecord,
  programmeId: z.string(),
  day: z.number(),
  period: z.enum(PERIODS),
  slot: z.number(),
  firesAt: instant,
  expiresAt: instant,
  /** As of the server's reply. A device follows its own clock with `promptStatus`. */
  state: z.enum(["pending", "answered", "missed"]),
});
export type Prompt = z.infer<typeof promptSchema>;

export const answerSchema = z.object({
  ...patientRecord,
  programmeId: z.string(),
  promptId: z.string(),
  activity: z.string(),
  mood: z.number(),
  focus: z.number(),
  restlessness: z.number(),
  /** Null unless the reader is an owner or the respondent. */
  note: z.string().nullable(),
  answeredAt: instant,
});
export type SamplingAnswer = z.infer<typeof answerSchema>;

const rating = z.int().min(1).max(5);
export const answerFields = z.object({
  activity: text(LIMITS.title),
  mood: rating,
  focus: rating,
  restlessness: rating,
  note: text(LIMITS.promptNote, 0).nullish(),
});
export type AnswerFields = z.infer<typeof answerFields>;

export const answerInput = answerFields.extend({
  ...ownId,
  promptId: id,
  answeredAt: instantInput.optional(),
});
export type AnswerInput = z.infer<typeof answerInput>;

/** Ratings belong to their moment; only the note can be changed. */
export const answerPatch = z.strictObject({ note: answerFields.shape.note, ...editTime });
