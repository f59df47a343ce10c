import { useEffect, useRef, useState } from 'react';

import type { Coordinates } from '@/domain/geo';
import { useServices } from '@/services/ServicesContext';
import type { PermissionStatus } from '@/services/types';

export const FIX_TIMEOUT_MS = 10_000;

export type PositionRequestStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

interface PositionRequest {
  status: PositionRequestStatus;
  /** After the timeout the status is `unavailable`, but a late fix still reaches `onFix`. */
  requestPosition: (
    onFix: (position: Coordinates) => void,
    getPermission: () => Promise<PermissionStatus>,
  ) => Promise<void>;
  /** Discards the fix that is on its way. */
  cancelRequest: () => void;
}

export function usePositionRequest(): PositionRequest {
  const { location } = useServices();
  const [status, setStatus] = useState<PositionRequestStatus>('idle');
  const latestRequestId = useRef(0);

  useEffect(() => {
    if (status !== 'locating') return;
    const timer = setTimeout(() => setStatus('unavailable'), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    async requestPosition(onFix, getPermission) {
      const requestId = ++latestRequestId.current;
      const isCurrent = () => requestId === latestRequestId.current;
      const permission = await getPermission();
      if (!isCurrent()) return;
      if (permission !== 'granted')
        return setStatus(permission === 'undetermined' ? 'idle' : 'denied');
      setStatus('locating');
      const position = await location.getCurrentPosition().catch(() => null);
      if (!isCurrent()) return;
      setStatus(position ? 'idle' : 'unavailable');
      if (position) onFix(position);
    },
    cancelRequest() {
      latestRequestId.current += 1;
      setStatus('idle');
    },
  };
}
