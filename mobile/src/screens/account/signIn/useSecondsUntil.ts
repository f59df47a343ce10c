import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** Whole seconds until `deadline` (epoch milliseconds); correct after time in the background. */
export function useSecondsUntil(deadline: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return Math.max(Math.ceil((deadline - now) / 1000), 0);
}
