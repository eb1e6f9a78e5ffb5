import { accountPatch, passwordCheckInput, syncQuery, syncSchema, userSchema } from "@focus/core";
import { checkPassword } from "../auth/password-sign-in";
import { endSession } from "../auth/sessions";
import type { Context } from "../context";
import { deleteAccount, updateAccount } from "../services/accounts";
import { sync } from "../services/sync";
import { presentUser } from "../services/users";
import { noContent, ok, type Router } from "./router";

export function accountRoutes(app: Router, context: Context): void {
  app.post("/auth/logout", { schema: { response: noContent } }, async ({ caller }, reply) => {
    await endSession(context.db, caller);
    return reply.code(204).send();
  });

  app.get("/account", { schema: { response: ok(userSchema) } }, async ({ caller }) => presentUser(caller));

  app.patch(
    "/account",
    { schema: { body: accountPatch, response: ok(userSchema) } },
    async ({ caller, body }) => presentUser(await updateAccount(context, caller, body)),
  );

  app.delete("/account", { schema: { response: noContent } }, async ({ caller }, reply) => {
    await deleteAccount(context, caller.id);
    return reply.code(204).send();
  });

  app.post(
    "/account/password-check",
    { schema: { body: passwordCheckInput, response: noContent } },
    async ({ caller, body }, reply) => {
      await checkPassword(context, caller, body.password, "password");
      return reply.code(204).send();
    },
  );

  app.get("/sync", { schema: { querystring: syncQuery, response: ok(syncSchema) } }, ({ caller, query }) =>
    sync(context, caller, query),
  );
}
