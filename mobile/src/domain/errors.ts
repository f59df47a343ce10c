interface AppErrorOptions {
  cause?: unknown;
  /** The HTTP status, when the server answered. */
  status?: number;
  retryAfterSeconds?: number;
}

/** An error with a code from the server or the app; `describeError` gives the user's words. */
export class AppError extends Error {
  readonly status?: number;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: string,
    { cause, status, retryAfterSeconds }: AppErrorOptions = {},
  ) {
    super(code, { cause });
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: string): error is AppError {
  return error instanceof AppError && error.code === code;
}
