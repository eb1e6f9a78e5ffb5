import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDuplicateKey, isOutage } from "../db/failures";
import { ApiError, codeOf, idTaken, invalid, notFound } from "../errors";

function fromValidation({ validation, validationContext = "body" }: FastifyError): ApiError {
  if (validationContext === "params") return notFound();
  const [field, ...rest] = validation?.[0]?.instancePath.split("/").filter(Boolean) ?? [];
  const position = rest.length > 0 ? ` (at index ${rest.join(".")})` : "";
  return invalid(field ?? validationContext, `${validation?.[0]?.message}${position}`);
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return fromValidation(error);
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError("too_large", "body: The request is too large");
  if (status === 429) return new ApiError("rate_limited", error.message);
  if (status === 415) return invalid("body", "Expected application/json");
  if (status < 500) return new ApiError("invalid_input", error.message);
  // Two patients' locks do not exclude each other, so only the key itself can refuse one id sent to both.
  if (isDuplicateKey(error)) return idTaken();
  if (isOutage(error))
    return new ApiError("database_unavailable", "The database is not available. Try again later");
  return new ApiError("internal", "Something went wrong on the server");
}

/** The route's pattern, the error's code and its stack frames. A URL or a message could quote someone's data. */
function describe(error: Error, request: FastifyRequest, withFrames: boolean): string {
  const frames = withFrames ? (error.stack ?? "").replace(error.message, "").match(/^ {4}at .*$/gm) : null;
  return [`${request.method} ${request.routeOptions.url} failed (${codeOf(error)})`, ...(frames ?? [])].join(
    "\n",
  );
}

export const errorReplier =
  (log: (line: string) => void) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = toApiError(error);
    if (refusal !== error && refusal.status >= 500)
      log(describe(error, request, refusal.code === "internal"));
    void reply.code(refusal.status).send(refusal.body);
  };
