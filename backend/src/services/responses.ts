import { scoreResponse, type ResponseInput } from "@focus/core";
import type { Rows } from "../db/tables";
import { invalid } from "../errors";
import { addRow } from "./rows";
import type { Scope } from "./scope";
import { notAfter } from "./time";

/** A window that was removed while the phone was offline must not cost the response. */
async function ownWindow({ db, member }: Scope, id: string): Promise<string | null> {
  const window = await db.selectFrom("schedules").selectAll().where("id", "=", id).executeTakeFirst();
  if (!window) return null;
  if (window.patientId === member.patientId && window.respondentId === member.userId) return id;
  throw invalid("scheduleId", "Not one of your windows for this patient");
}

export async function createResponse(scope: Scope, input: ResponseInput): Promise<Rows["responses"]> {
  const submittedAt = notAfter(scope.now, input.submittedAt);
  return addRow(scope, "responses", {
    id: input.id,
    scheduleId: input.scheduleId ? await ownWindow(scope, input.scheduleId) : null,
    respondentId: scope.member.userId,
    instrument: input.instrument,
    answers: input.answers,
    ...scoreResponse(input),
    setting: input.setting ?? scope.member.setting,
    wording: input.wording ?? null,
    submittedAt,
    editedAt: submittedAt,
  });
}
