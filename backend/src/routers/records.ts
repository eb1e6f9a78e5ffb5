import * as core from "@focus/core";
import type { Context } from "../context";
import { answerPrompt, deleteAnswer, updateAnswer } from "../services/answers";
import { resolveAlias, tick, undo } from "../services/completions";
import { createInvite, updateInvite } from "../services/invites";
import { removeMember, updateMember } from "../services/memberships";
import { createNote, updateNote } from "../services/notes";
import { cancelProgramme, deleteProgramme, startProgramme } from "../services/programmes";
import { deleteRecord } from "../services/records";
import { createResponse } from "../services/responses";
import { createReward, decideRequest, requestReward, withdrawRequest } from "../services/rewards";
import { editRow } from "../services/rows";
import { changePatient } from "../services/scope";
import { createTask, updateTask } from "../services/tasks";
import { collectionRoutes, recordParams, type CollectionRoutes } from "./collection";
import { noContent, type Router } from "./router";

/** Everything under `/patients/:patientId/`. */
export function recordRoutes(app: Router, context: Context): void {
  const list = <C extends core.Collection>(name: C): CollectionRoutes<C> =>
    collectionRoutes(app, context, name);

  list("memberships").update(core.membershipPatch, updateMember).delete(removeMember);
  list("invites").create(core.inviteInput, createInvite).update(core.invitePatch, updateInvite).delete();
  list("notes").create(core.noteInput, createNote).update(core.notePatch, updateNote).delete();

  list("schedules");
  list("responses")
    .create(core.responseInput, createResponse)
    .update(core.responsePatch, (scope, row, patch) => editRow(scope, "responses", row, patch))
    .delete();

  list("programmes")
    .create(core.programmeInput, startProgramme)
    .update(core.programmePatch, cancelProgramme)
    .delete(deleteProgramme);
  list("prompts");
  list("answers")
    .create(core.answerInput, answerPrompt)
    .update(core.answerPatch, updateAnswer)
    .delete(deleteAnswer);

  list("rewards")
    .create(core.rewardInput, createReward)
    .update(core.rewardPatch, (scope, row, patch) => editRow(scope, "rewards", row, patch))
    .delete();
  list("redemptions")
    .create(core.redemptionInput, requestReward)
    .update(core.redemptionPatch, decideRequest)
    .delete(withdrawRequest);

  list("tasks").create(core.taskInput, createTask).update(core.taskPatch, updateTask).delete();
  list("completions").create(core.completionInput, tick, resolveAlias);
  app.delete(
    "/patients/:patientId/completions/:id",
    { schema: { params: recordParams, querystring: core.undoQuery, response: noContent } },
    async ({ caller, params, query }, reply) => {
      await changePatient(context, caller.id, params.patientId, async (scope) => {
        const id = await resolveAlias(scope, params.id);
        await deleteRecord(scope, "completions", id, (_, row) => undo(scope, row, query.undoneOn));
      });
      return reply.code(204).send();
    },
  );
}
