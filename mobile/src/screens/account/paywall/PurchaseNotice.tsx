import type { ComponentProps } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { hasErrorCode } from '@/domain/errors';
import { describeError } from '@/services/errorDescriptions';

import type { PurchaseResult } from './usePurchase';

const NOTICES: Record<Exclude<PurchaseResult, 'purchased'>, ComponentProps<typeof Notice>> = {
  cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  scheduled: { title: 'Plan changed', message: 'Your new plan starts when this period ends.' },
  restored: {
    icon: 'checkmark-circle',
    title: 'Purchase restored',
    message: 'Premium is active on this phone.',
  },
  notFound: {
    title: 'Nothing to restore',
    message: 'The store has no active plan for this account.',
  },
};

interface PurchaseNoticeProps {
  result: PurchaseResult | undefined;
  error: Error | null;
  isPremium: boolean;
}

export function PurchaseNotice({ result, error, isPremium }: PurchaseNoticeProps) {
  if (hasErrorCode(error, 'activation_delayed')) {
    if (isPremium) return null;
    return <Notice tone="caution" title="Nearly there" message={describeError(error).message} />;
  }
  if (error) {
    return <Notice tone="error" title="That didn’t work" message={describeError(error).message} />;
  }
  return result && result !== 'purchased' ? <Notice {...NOTICES[result]} /> : null;
}
