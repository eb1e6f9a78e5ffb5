import * as z from "zod";
import { LIMITS } from "../limits";
import { date, editTime, instant, ownId, setting, text } from "./fields";
import { instrument } from "./questionnaire";

export const patientSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  birthDate: z.string(),
  instrument,
  childMode: z.boolean(),
  /** Null for everyone but owners. */
  childPinHash: z.string().nullable(),
  pointsBalance: z.number(),
  createdAt: instant,
});
export type Patient = z.infer<typeof patientSchema>;

const required = z.object({ name: text(LIMITS.name), birthDate: date });
const optional = z.object({
  instrument,
  childMode: z.boolean(),
  /** `salt:sha256(salt + pin)`, both in hex. */
  childPinHash: z.string().regex(/^[0-9a-f]{32}:[0-9a-f]{64}$/, "Expected salt:hash in hex"),
  /** "This is me": marks the caller's membership. */
  isPatient: z.boolean(),
});

export const patientInput = required.extend({
  ...ownId,
  ...optional.partial().shape,
  setting: setting.optional(),
});
export type PatientInput = z.infer<typeof patientInput>;

export const patientPatch = required.extend(optional.shape).partial().extend(editTime);
export type PatientPatch = z.infer<typeof patientPatch>;

export const pinInput = z.string().regex(/^\d{4}$/, "Expected 4 digits");
