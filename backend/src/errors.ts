import type { ErrorBody, ErrorCode } from "@focus/core";

const STATUS: Partial<Record<ErrorCode, number>> = {
  invalid_input: 400,
  invalid_code: 400,
  invite_invalid: 400,
  start_too_early: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  wrong_password: 403,
  not_found: 404,
  deleted: 410,
  invite_expired: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};

/** A refusal that the client is told about. Codes without a status of their own are conflicts. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.status = STATUS[code] ?? 409;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export const invalid = (field: string, cause: string): ApiError =>
  new ApiError("invalid_input", `${field}: ${cause}`, field);

export const notFound = (): ApiError => new ApiError("not_found", "Not found");

export const wasDeleted = (): ApiError => new ApiError("deleted", "This record has been deleted");

export const idTaken = (): ApiError => new ApiError("id_taken", "id: Already used by another record", "id");

export const signedOut = (): ApiError => new ApiError("unauthorized", "Sign in to continue");

/** A fault that the operator can mend. The command prints its message as one line and exits. */
export class SetupError extends Error {}

/** The `code` of a system, database or mail error. Unlike a message, it never quotes data. */
export const codeOf = (error: unknown): string =>
  error instanceof Error ? ("code" in error ? String(error.code) : error.name) : "unknown";
