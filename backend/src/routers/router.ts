import { normalizeIP } from "@fastify/rate-limit";
import { errorSchema, field } from "@focus/core";
import type { FastifyBaseLogger, FastifyInstance, FastifyRequest, RawServerDefault } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { IncomingMessage, ServerResponse } from "node:http";
import * as z from "zod";
import type { Caller } from "../auth/sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that needs a session. */
    caller: Caller;
  }
}

export type Router = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const patientParams = z.object({ patientId: field.id });

export const noContent = { 204: z.undefined().describe("Done"), default: errorSchema };
export const ok = <S extends z.ZodType>(schema: S): { 200: S; default: typeof errorSchema } => ({
  200: schema,
  default: errorSchema,
});
export const created = <S extends z.ZodType>(schema: S): { 201: S; default: typeof errorSchema } => ({
  201: schema,
  default: errorSchema,
});

/** The network address that limits count by. One IPv6 subnet is one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);
