import fastify, { type FastifyInstance } from "fastify";
import type { Context } from "./context";
import { notFound } from "./errors";
import { errorReplier } from "./http/error-replies";
import { webApp } from "./http/web-app";
import { api } from "./routers/api";

/** The largest real request, a note of 500 escaped emoji, is 6 kB. */
const BODY_BYTES = 16 * 1024;

export interface HttpOptions {
  requestsPerMinute: number;
  /** The addresses of the proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  /** The web build. Without it only the API is served. */
  webDir?: string;
}

export function buildApp(
  context: Context,
  { requestsPerMinute, trustProxy, webDir }: HttpOptions,
): FastifyInstance {
  const replyWithError = errorReplier(context.log);
  const app = fastify({
    trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: 30_000,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send(notFound().body));
  app.addHook("onRequest", (_request, reply, done) => {
    void reply.header("x-content-type-options", "nosniff");
    done();
  });
  void app.register(api, { context, requestsPerMinute });
  if (webDir) void app.register(webApp, { root: webDir });
  return app;
}
