import { Pill } from '@/components/Pill';
import { FREE_QUOTA_LIMIT } from '@/domain/identification/quota';
import { useSession } from '@/stores/sessionStore';

import { useQuotaStatus } from './useQuotaStatus';

export function QuotaPill() {
  const isGuest = useSession() === null;
  const { label, isExhausted } = useQuotaStatus();
  const text = isGuest ? `${FREE_QUOTA_LIMIT} free each month` : label;
  if (text === undefined) return null;
  return (
    <Pill
      label={text}
      icon={isExhausted ? 'lock-closed' : 'sparkles'}
      tint={isExhausted ? 'caution' : 'surface'}
      size="large"
    />
  );
}
