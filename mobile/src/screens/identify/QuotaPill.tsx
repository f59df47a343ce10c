import { Pill } from '@/components/Pill';
import { useSession } from '@/stores/sessionStore';

import { useQuotaStatus } from './useQuotaStatus';

export function QuotaPill() {
  const isGuest = useSession() === null;
  const { label, isExhausted } = useQuotaStatus();
  const text = isGuest ? '3 free each month' : label;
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
