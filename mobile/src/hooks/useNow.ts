import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/time/dateTime';

import { useServices } from './useServices';

/** The current epoch milliseconds, refreshed each minute and on return to the foreground. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refreshNow = () => setNow(clock.now());
    const timer = setInterval(refreshNow, MINUTE_MS);
    const unsubscribe = focusManager.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);
  return now;
}
