import * as z from "zod";
import { INSTRUMENT_IDS, INSTRUMENTS, ITEM_COUNT } from "../questionnaire/instruments";
import { editTime, id, instant, instantInput, ownId, patientRecord, setting } from "./fields";

export const instrument = z.enum(INSTRUMENT_IDS);

/** One weekly window. Whether it is open, answered or missed is derived: see `windowState`. */
export const scheduleSchema = z.object({
  ...patientRecord,
  respondentId: z.string(),
  weekStart: z.string(),
  windowStart: instant,
  windowEnd: instant,
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const responseSchema = z.object({
  ...patientRecord,
  scheduleId: z.string().nullable(),
  respondentId: z.string(),
  instrument,
  answers: z.array(z.number()),
  inattentionScore: z.number(),
  hyperactivityScore: z.number(),
  setting,
  /** The id of the wording that was shown, if the client gave one. */
  wording: z.string().nullable(),
  submittedAt: instant,
});
export type AssessmentResponse = z.infer<typeof responseSchema>;

export const responseInput = z
  .object({
    ...ownId,
    instrument,
    answers: z
      .array(z.int("Each answer must be a whole number").min(0, "An answer cannot be negative"))
      .length(ITEM_COUNT, `Expected ${ITEM_COUNT} answers`),
    setting: setting.optional(),
    scheduleId: id.nullish(),
    submittedAt: instantInput.optional(),
    wording: z
      .string()
      .regex(/^[\w.-]{1,60}$/, "Expected a wording id")
      .nullish(),
  })
  .check(({ value, issues }) => {
    const { maxAnswer } = INSTRUMENTS[value.instrument];
    value.answers.forEach((input, index) => {
      if (input <= maxAnswer) return;
      const message = `${value.instrument} answers run from 0 to ${maxAnswer}`;
      issues.push({ code: "custom", input, path: ["answers", index], message });
    });
  });
export type ResponseInput = z.infer<typeof responseInput>;

/** Answers are final. A mistaken result is deleted and answered again. */
export const responsePatch = z.strictObject({ setting, ...editTime });
