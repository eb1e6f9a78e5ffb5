import * as z from "zod";
import { LIMITS } from "../limits";
import { editTime, icon, id, instant, ownId, patientRecord, text } from "./fields";

export const rewardSchema = z.object({
  ...patientRecord,
  title: z.string(),
  icon: z.string(),
  cost: z.number(),
  active: z.boolean(),
});
export type Reward = z.infer<typeof rewardSchema>;

const rewardFields = z.object({
  title: text(LIMITS.title),
  icon: icon.optional(),
  cost: z.int().min(1).max(LIMITS.rewardCost),
  active: z.boolean().optional(),
});
export const rewardInput = rewardFields.extend(ownId);
export type RewardInput = z.infer<typeof rewardInput>;

export const rewardPatch = rewardFields.partial().extend(editTime);
export type RewardPatch = z.infer<typeof rewardPatch>;

/** It keeps the title and cost that were asked, so that it outlives changes to the reward. */
export const redemptionSchema = z.object({
  ...patientRecord,
  rewardId: z.string(),
  title: z.string(),
  cost: z.number(),
  state: z.enum(["requested", "approved", "declined"]),
  requestedBy: z.string(),
  requestedAt: instant,
  decidedBy: z.string().nullable(),
  decidedAt: instant.nullable(),
});
export type Redemption = z.infer<typeof redemptionSchema>;

export const redemptionInput = z.object({ ...ownId, rewardId: id });
export type RedemptionInput = z.infer<typeof redemptionInput>;

export const redemptionPatch = z.object({ state: z.enum(["approved", "declined"]) });
export type RedemptionPatch = z.infer<typeof redemptionPatch>;
