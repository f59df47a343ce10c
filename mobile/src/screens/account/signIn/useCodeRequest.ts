import { useMutation } from '@tanstack/react-query';

import { formatRetryDelay, hasEmailSyntax } from '@/domain/account/signIn';
import { AppError, hasErrorCode } from '@/domain/errors';
import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { requestLoginCode } from '@/services/accounts/accountApi';
import { describeError } from '@/services/errorDescriptions';

export interface CodeDelivery {
  email: string;
  /** Epoch milliseconds from which another code can be requested. */
  resendAt: number;
}

function describeRequestError(error: Error): string {
  if (hasErrorCode(error, 'rate_limited') && error.retryAfterSeconds) {
    return `Too many codes asked for. Try again in ${formatRetryDelay(error.retryAfterSeconds)}.`;
  }
  // The address is the request's only field.
  const isInvalidEmail = hasErrorCode(error, 'invalid_request');
  return describeError(isInvalidEmail ? new AppError('email_invalid') : error).message;
}

export function useCodeRequest(onDelivery: (delivery: CodeDelivery) => void) {
  const { clock } = useServices();
  const api = useApi();
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(email: string) {
      if (!hasEmailSyntax(email)) throw new AppError('email_invalid');
      const { resendAfterSeconds } = await requestLoginCode(api, email);
      return { email, resendAt: clock.now() + resendAfterSeconds * 1000 };
    },
    onSuccess: onDelivery,
  });
  return {
    requestCode: mutate,
    clearError: reset,
    isPending,
    isRateLimited: hasErrorCode(error, 'rate_limited'),
    errorMessage: error ? describeRequestError(error) : undefined,
  };
}
