import * as z from "zod";
import { LIMITS } from "../limits";
import { editTime, instant, instantInput, ownId, patientRecord, setting, text, typedCode } from "./fields";

export const ROLES = ["owner", "helper"] as const;
const role = z.enum(ROLES);
export type Role = z.infer<typeof role>;

const memberOptions = z.object({
  role,
  setting,
  canViewResults: z.boolean(),
  isPatient: z.boolean(),
  answersWeekly: z.boolean(),
});

export const membershipSchema = memberOptions.extend({
  ...patientRecord,
  userId: z.string(),
  displayName: z.string(),
  /** Null unless the reader is an owner or this member. */
  email: z.string().nullable(),
  joinedAt: instant,
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipPatch = memberOptions.partial();
export type MembershipPatch = z.infer<typeof membershipPatch>;

export const seesAllResults = (member: Pick<Membership, "role" | "canViewResults">): boolean =>
  member.role === "owner" || member.canViewResults;

const inviteOptions = memberOptions.pick({ canViewResults: true, isPatient: true });

export const inviteSchema = inviteOptions.extend({
  ...patientRecord,
  code: z.string(),
  createdBy: z.string(),
  expiresAt: instant,
  usedBy: z.string().nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePatch = inviteOptions.partial();
export const inviteInput = invitePatch.extend(ownId);
export type InviteInput = z.infer<typeof inviteInput>;

export const redeemInviteInput = z.object({
  code: typedCode(LIMITS.inviteCode),
  setting: setting.optional(),
});
export type RedeemInviteInput = z.infer<typeof redeemInviteInput>;

export const noteSchema = z.object({
  ...patientRecord,
  authorId: z.string(),
  setting,
  text: z.string(),
  shared: z.boolean(),
  createdAt: instant,
});
export type Note = z.infer<typeof noteSchema>;

const noteFields = z.object({
  text: text(LIMITS.note),
  setting: setting.optional(),
  shared: z.boolean().optional(),
});
export const noteInput = noteFields.extend({ ...ownId, createdAt: instantInput.optional() });
export type NoteInput = z.infer<typeof noteInput>;

export const notePatch = noteFields.partial().extend(editTime);
export type NotePatch = z.infer<typeof notePatch>;
