import { toInstant, type RedemptionInput, type RedemptionPatch, type RewardInput } from "@focus/core";
import type { Rows } from "../db/tables";
import { ApiError } from "../errors";
import { requireRoom } from "./quotas";
import { findRecord } from "./records";
import { addRow, findRows, removeRows, saveRow } from "./rows";
import { savePatient, type Scope } from "./scope";

type Redemption = Rows["redemptions"];

export async function createReward(scope: Scope, input: RewardInput): Promise<Rows["rewards"]> {
  requireRoom("rewards", await findRows(scope, "rewards"));
  const { id, title, cost, icon = "gift", active = true } = input;
  const createdAt = toInstant(scope.now);
  return addRow(scope, "rewards", { id, title, cost, icon, active, createdAt, editedAt: createdAt });
}

function requirePoints({ patient }: Scope, cost: number): void {
  if (patient.pointsBalance >= cost) return;
  throw new ApiError(
    "insufficient_points",
    `This costs ${cost} points, and the balance is ${patient.pointsBalance}`,
  );
}

function requireUndecided({ state }: Redemption): void {
  if (state !== "requested") throw new ApiError("already_decided", `This request has already been ${state}`);
}

export async function requestReward(scope: Scope, { id, rewardId }: RedemptionInput): Promise<Redemption> {
  const reward = await findRecord(scope, "rewards", rewardId);
  if (!reward?.active) throw new ApiError("reward_inactive", "rewardId: No longer on offer", "rewardId");
  requirePoints(scope, reward.cost);
  requireRoom("open requests", await findRows(scope, "redemptions", { state: "requested" }));
  return addRow(scope, "redemptions", {
    id,
    rewardId,
    title: reward.title,
    cost: reward.cost,
    state: "requested",
    requestedBy: scope.member.userId,
    requestedAt: toInstant(scope.now),
    decidedBy: null,
    decidedAt: null,
  });
}

export async function decideRequest(
  scope: Scope,
  request: Redemption,
  { state }: RedemptionPatch,
): Promise<Redemption> {
  if (request.state === state) return request;
  requireUndecided(request);
  if (state === "approved") {
    requirePoints(scope, request.cost);
    await savePatient(scope, { pointsBalance: scope.patient.pointsBalance - request.cost });
  }
  return saveRow(scope, "redemptions", request, {
    state,
    decidedBy: scope.member.userId,
    decidedAt: toInstant(scope.now),
  });
}

export async function withdrawRequest(scope: Scope, request: Redemption): Promise<void> {
  requireUndecided(request);
  await removeRows(scope, "redemptions", [request]);
}
