import { loginInput, magicLinkInput, mailSentSchema, sessionSchema, signupInput } from "@focus/core";
import { sql } from "kysely";
import * as z from "zod";
import { confirmCode, mailCode } from "../auth/mail-sign-in";
import { logIn, signUp } from "../auth/password-sign-in";
import type { Context } from "../context";
import { addressOf, created, ok, type Router } from "./router";

const open = { security: [] };

/** The routes that need no session. */
export function publicRoutes(app: Router, context: Context): void {
  app.get("/health", { schema: { ...open, response: ok(z.object({ status: z.string() })) } }, async () => {
    await sql`select 1`.execute(context.db);
    return { status: "ok" };
  });

  app.get("/openapi.json", { schema: open }, async () => app.swagger());

  app.post(
    "/auth/signup",
    { schema: { ...open, body: signupInput, response: created(sessionSchema) } },
    async (request, reply) => reply.code(201).send(await signUp(context, request.body, addressOf(request))),
  );

  app.post("/auth/login", { schema: { ...open, body: loginInput, response: ok(sessionSchema) } }, (request) =>
    logIn(context, request.body, addressOf(request)),
  );

  app.post(
    "/auth/magic-link",
    { schema: { ...open, body: magicLinkInput, response: ok(z.union([sessionSchema, mailSentSchema])) } },
    (request) => {
      const { code, ...input } = request.body;
      const address = addressOf(request);
      return code ? confirmCode(context, { ...input, code }, address) : mailCode(context, input, address);
    },
  );
}
