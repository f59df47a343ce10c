import { AppError } from '@/domain/errors';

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
  purchase_failed: 'The store couldn’t take the payment. Check your payment method and try again.',
  store_unreachable: 'Creel can’t reach the store. Check your signal and try again.',
  store_timeout: 'The store didn’t answer. If it charged you, your plan starts by itself.',
  request_timeout: 'That took too long. Check your signal and try again.',
  storage_unavailable: 'Creel’s server can’t store photos right now. Try again later.',
  storage_failed: 'Creel couldn’t read or write on this phone. Check its free space and try again.',
  share_failed: 'The card couldn’t be shared. Try again.',
  server_busy: 'Creel is very busy right now. Try again in a moment.',
  database_unavailable: 'Creel’s server is having trouble. Try again in a few minutes.',
  model_unavailable: 'Identifying is unavailable right now. Try again later.',
  identification_in_progress: 'Creel is still working on this photo. Try again in a moment.',
  mail_unavailable: 'The e-mail couldn’t be sent. Try again in a few minutes.',
  apple_sign_in_failed: 'Signing in with Apple didn’t work. Try again, or use your e-mail.',
};

const FINAL_MESSAGES: Record<string, string> = {
  photo_unreadable: 'That photo couldn’t be opened. Choose another one.',
  invalid_photo: 'That photo is damaged or isn’t a picture. Choose another one.',
  photo_too_large: 'That photo is too large. Choose another one.',
  body_too_large: 'That is too large to send.',
  quota_exhausted: 'You have no identifications left for now.',
  unauthorized: 'You’ve been signed out. Sign in again to carry on.',
  email_invalid: 'Enter an e-mail address like you@example.com.',
  email_refused: 'That address doesn’t accept e-mail. Check the spelling.',
  code_wrong: 'That code isn’t right. Check the newest e-mail and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_used: 'That code has already been used. Ask for a new one.',
  too_many_attempts: 'Too many wrong codes. Ask for a new one.',
  apple_not_configured: 'Signing in with Apple isn’t available. Use your e-mail.',
  receipt_invalid: 'The store’s receipt couldn’t be confirmed. Try Restore purchases.',
  receipt_in_use: 'That plan belongs to another Creel account. Sign in to that one.',
  trial_used: 'This account has already had its free trial.',
  record_limit_reached: 'Your account has no room for more catches or waypoints.',
  photo_limit_reached: 'Your account has no room for more photos.',
  caught_in_future: 'A catch is dated in the future. Check its time and your phone’s clock.',
  invalid_record: 'The server refused an entry. Edit it and save it again.',
  catch_deleted: 'This catch was deleted on another device.',
  waypoint_deleted: 'This waypoint was deleted on another device.',
  backup_too_large: 'Your photos take more than 4 GB, which is too much for one backup file.',
  database_too_new: 'Your log was saved by a newer Creel. Update the app to open it.',
};

export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof AppError)) return UNKNOWN_ERROR;
  if (error.code in RETRYABLE_MESSAGES)
    return { message: RETRYABLE_MESSAGES[error.code], canRetry: true };
  if (error.code in FINAL_MESSAGES) return { message: FINAL_MESSAGES[error.code], canRetry: false };
  return UNKNOWN_ERROR;
}
