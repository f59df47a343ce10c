import type { ComponentProps } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { hasErrorCode } from '@/domain/errors';
import { describeError } from '@/services/errorDescriptions';

import { ActivationNotice } from '../ActivationNotice';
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
  isActivationDelayed: boolean;
}

export function PurchaseNotice({ result, error, isActivationDelayed }: PurchaseNoticeProps) {
  if (isActivationDelayed) return <ActivationNotice />;
  // The background upload has delivered the receipt since this error.
  if (hasErrorCode(error, 'activation_delayed')) return null;
  if (error) {
    return <Notice tone="error" title="That didn’t work" message={describeError(error).message} />;
  }
  return result && result !== 'purchased' ? <Notice {...NOTICES[result]} /> : null;
}
