import { field, pageOf, recordsSchema, type Collection } from "@focus/core";
import * as z from "zod";
import type { Context } from "../context";
import { present } from "../services/present";
import { listRecords, type ListQuery } from "../services/reading";
import {
  createRecord,
  deleteRecord,
  updateRecord,
  type Create,
  type Remove,
  type Update,
} from "../services/records";
import { removeRows } from "../services/rows";
import { changePatient, viewPatient, type Scope } from "../services/scope";
import { topUpWindows } from "../services/sync";
import { created, noContent, ok, patientParams, type Router } from "./router";

export const recordParams = patientParams.extend({ id: field.id });

const pageQuery = z.object({
  after: z
    .string()
    .regex(/^[\dTZ:.-]{10,24}_[\da-f-]{36}$/, "Expected the next value of the previous page")
    .optional(),
});
const programmeQuery = pageQuery.extend({ programmeId: field.id.optional() });

export interface CollectionRoutes<C extends Collection> {
  /** `resolveId` maps an id that the device made to the record that it stands for. */
  create<Input extends { id?: string }>(
    body: z.ZodType<Input>,
    create: Create<C, Input>,
    resolveId?: (scope: Scope, id: string) => Promise<string>,
  ): CollectionRoutes<C>;
  update<Patch>(body: z.ZodType<Patch>, update: Update<C, Patch>): CollectionRoutes<C>;
  delete(remove?: Remove<C>): CollectionRoutes<C>;
}

/** Adds the list route of one of a patient's collections, and gives the means to add its writes. */
export function collectionRoutes<C extends Collection>(
  app: Router,
  context: Context,
  name: C,
): CollectionRoutes<C> {
  const path = `/patients/:patientId/${name}`;
  const record: z.ZodType = recordsSchema.shape[name].element;
  const querystring: z.ZodType<ListQuery> =
    name === "prompts" || name === "answers" ? programmeQuery : pageQuery;

  app.get(
    path,
    { schema: { params: patientParams, querystring, response: ok(pageOf(record)) } },
    async ({ caller, params, query }) => {
      const view = await viewPatient(context, caller.id, params.patientId);
      if (name === "schedules") await topUpWindows(context, caller);
      return listRecords(view, name, query);
    },
  );

  const routes: CollectionRoutes<C> = {
    create(body, create, resolveId) {
      const schema = { params: patientParams, body: body as z.ZodType, response: created(record) };
      app.post(path, { schema }, async (request, reply) => {
        const input = request.body as z.output<typeof body>;
        const result = await changePatient(
          context,
          request.caller.id,
          request.params.patientId,
          async (scope) => {
            if (resolveId && input.id) input.id = await resolveId(scope, input.id);
            return present(scope, name, await createRecord(scope, name, input, create));
          },
        );
        return reply.code(201).send(result);
      });
      return routes;
    },
    update(body, update) {
      const schema = { params: recordParams, body: body as z.ZodType, response: ok(record) };
      app.patch(`${path}/:id`, { schema }, ({ caller, params, body: patch }) =>
        changePatient(context, caller.id, params.patientId, async (scope) =>
          present(
            scope,
            name,
            await updateRecord(scope, name, params.id, patch as z.output<typeof body>, update),
          ),
        ),
      );
      return routes;
    },
    delete(remove = (scope, row) => removeRows(scope, name, [row])) {
      app.delete(
        `${path}/:id`,
        { schema: { params: recordParams, response: noContent } },
        async ({ caller, params }, reply) => {
          await changePatient(context, caller.id, params.patientId, (scope) =>
            deleteRecord(scope, name, params.id, remove),
          );
          return reply.code(204).send();
        },
      );
      return routes;
    },
  };
  return routes;
}
