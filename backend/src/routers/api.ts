import compress from "@fastify/compress";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { MINUTE_MS } from "@focus/core";
import { jsonSchemaTransform, validatorCompiler } from "fastify-type-provider-zod";
import type { ZodType } from "zod";
import manifest from "../../../package.json";
import { authenticate } from "../auth/sessions";
import type { Context } from "../context";
import { accountRoutes } from "./account";
import { patientRoutes } from "./patients";
import { publicRoutes } from "./public";
import { recordRoutes } from "./records";
import type { Router } from "./router";

export async function api(
  app: Router,
  { context, requestsPerMinute }: { context: Context; requestsPerMinute: number },
): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops every field that the contract does not name, so no private column can leave.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "ADHD Focus Tracking", version: manifest.version },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
      security: [{ session: [] }],
    },
  });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
  });
  // As a hook of the whole API it runs before the session is looked up, so a refusal costs no query.
  app.addHook("onRequest", app.rateLimit());
  app.addHook("onRequest", ({ headers }, reply, done) => {
    void reply.header("cache-control", "no-store");
    // HTTP clients name a content type even when they send no body.
    if (!Number(headers["content-length"]) && !headers["transfer-encoding"]) delete headers["content-type"];
    done();
  });
  app.addHook("preValidation", (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });

  publicRoutes(app, context);
  await app.register(async (signedIn: Router) => {
    signedIn.decorateRequest("caller");
    signedIn.addHook("onRequest", async (request) => {
      request.caller = await authenticate(context.db, request.headers.authorization);
    });
    accountRoutes(signedIn, context);
    patientRoutes(signedIn, context);
    recordRoutes(signedIn, context);
  });
}
