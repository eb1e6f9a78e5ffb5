import { availabilityOf } from "@focus/core";
import type { AccountState } from "../store/account-state";
import { isAnsweredBy, waitingPrompts } from "../store/selectors";
import type { Notifier, Scheduled } from "./notifier";

/** iOS keeps 64 pending notifications. */
export const MAX_PENDING = 60;

export interface Target {
  kind: "window" | "prompt";
  patientId: string;
  recordId: string;
}

/** A lock screen is public, so these name no patient, condition or score. */
export type ReminderTexts = Record<Target["kind"], { title: string; body: string }>;

export function targetOf(id: string): Target {
  const [kind, patientId = "", recordId = ""] = id.split("/");
  return { kind: kind === "prompt" ? "prompt" : "window", patientId, recordId };
}

/** Everything that is open now, and the soonest of what is to come. Ids are stable. */
export function planReminders(
  { views, user, lock }: Pick<AccountState, "views" | "user" | "lock">,
  texts: ReminderTexts,
  now: number,
): Scheduled[] {
  const all = Object.values(views).flatMap((view) => {
    const patientId = view.patient.id;
    const reminder = (kind: Target["kind"], recordId: string, at: string): Scheduled => ({
      ...texts[kind],
      id: `${kind}/${patientId}/${recordId}`,
      fireAt: Date.parse(at),
    });
    const { open, upcoming } = availabilityOf(user.id, view, now);
    const prompts = waitingPrompts(
      view,
      (programme) =>
        programme.byChild
          ? lock.handedTo.includes(patientId)
          : isAnsweredBy(programme, { userId: user.id, child: false }),
      now,
    );
    return [
      ...(open ? [open, ...upcoming] : upcoming).map(({ id, windowStart }) =>
        reminder("window", id, windowStart),
      ),
      ...prompts.map(({ id, firesAt }) => reminder("prompt", id, firesAt)),
    ];
  });
  all.sort((a, b) => a.fireAt - b.fireAt || a.id.localeCompare(b.id));
  return all.slice(0, all.filter(({ fireAt }) => fireAt <= now).length + MAX_PENDING);
}

/** Makes the notifier hold the plan, touching only what differs. What is open now is left to ring or stay. */
export async function applyPlan(notifier: Notifier, plan: readonly Scheduled[], now: number): Promise<void> {
  const held = new Map((await notifier.list()).map((each) => [each.id, each]));
  const planned = new Set(plan.map(({ id }) => id));
  for (const id of held.keys()) if (!planned.has(id)) await notifier.cancel(id);
  for (const { id, fireAt, title, body } of plan) {
    const before = held.get(id);
    const same = before?.fireAt === fireAt && before.title === title && before.body === body;
    if (!same && fireAt > now) await notifier.schedule(id, fireAt, title, body);
  }
}
