import { Pill } from '@/components/Pill';
import { useSession } from '@/stores/sessionStore';

import { useAllowance } from './useAllowance';

export function AllowancePill() {
  const isGuest = useSession() === null;
  const { label, isExhausted } = useAllowance();
  const text = isGuest ? '3 free each month' : label;
  if (text === undefined) return null;
  return (
    <Pill
      label={text}
      icon={isExhausted ? 'lock-closed' : 'sparkles'}
      tint={isExhausted ? 'amber' : 'white'}
      size="large"
    />
  );
}
