import type { ErrorBody, ErrorCode } from "@focus/core";

/** A failure that a screen can show. `status` is the server's, or 0 when there was no reply. */
export class AppError extends Error {
  constructor(
    readonly body: ErrorBody,
    readonly status = 0,
  ) {
    super(body.message);
  }
}

export type AppErrorCode = ErrorCode | "offline" | "storage_full";

/** A failure found on the device, without the server's word. */
export const deviceError = (code: AppErrorCode): AppError => new AppError({ code, message: code });

/** The server understood and said no, so that sending the same again will not help. */
export const isRefusal = (error: unknown): error is AppError =>
  error instanceof AppError &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);
