import { AppError } from './errors';

export interface ErrorDescription {
  /** In the user's words; says what to do next. */
  message: string;
  /** Whether sending the same request again can succeed. */
  canRetry: boolean;
}

const UNKNOWN_ERROR = { message: 'Something went wrong. Please try again.', canRetry: true };

const RETRYABLE_MESSAGES: Record<string, string> = {
  network: 'Creel can’t reach the server. Check your signal and try again.',
  timeout: 'That took too long. Check your signal and try again.',
  rate_limited: 'Too many tries for now. Wait a little and try again.',
};

const FINAL_MESSAGES: Record<string, string> = {
  photo_unreadable: 'That photo couldn’t be opened. Choose another one.',
};

export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof AppError)) return UNKNOWN_ERROR;
  if (error.code in RETRYABLE_MESSAGES)
    return { message: RETRYABLE_MESSAGES[error.code], canRetry: true };
  if (error.code in FINAL_MESSAGES) return { message: FINAL_MESSAGES[error.code], canRetry: false };
  return UNKNOWN_ERROR;
}
