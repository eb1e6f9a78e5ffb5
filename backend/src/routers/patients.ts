import {
  membershipSchema,
  pageOf,
  patientInput,
  patientPatch,
  patientSchema,
  redeemInviteInput,
} from "@focus/core";
import type { Context } from "../context";
import { redeemInvite } from "../services/invites";
import { createPatient, deletePatient, getPatient, listPatients, updatePatient } from "../services/patients";
import { addressOf, created, noContent, ok, patientParams as params, type Router } from "./router";

export function patientRoutes(app: Router, context: Context): void {
  app.get("/patients", { schema: { response: ok(pageOf(patientSchema)) } }, ({ caller }) =>
    listPatients(context.db, caller.id),
  );

  app.post(
    "/patients",
    { schema: { body: patientInput, response: created(patientSchema) } },
    async ({ caller, body }, reply) => reply.code(201).send(await createPatient(context, caller.id, body)),
  );

  app.get("/patients/:patientId", { schema: { params, response: ok(patientSchema) } }, (request) =>
    getPatient(context.db, request.caller.id, request.params.patientId),
  );

  app.patch(
    "/patients/:patientId",
    { schema: { params, body: patientPatch, response: ok(patientSchema) } },
    (request) => updatePatient(context, request.caller.id, request.params.patientId, request.body),
  );

  app.delete("/patients/:patientId", { schema: { params, response: noContent } }, async (request, reply) => {
    await deletePatient(context, request.caller.id, request.params.patientId);
    return reply.code(204).send();
  });

  app.post(
    "/invites/redeem",
    { schema: { body: redeemInviteInput, response: created(membershipSchema) } },
    async (request, reply) =>
      reply.code(201).send(await redeemInvite(context, request.caller.id, request.body, addressOf(request))),
  );
}
