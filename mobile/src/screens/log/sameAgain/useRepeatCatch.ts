import { useEffect, useEffectEvent, useState } from 'react';

import { createCatch } from '@/database/catchWrites';
import type { Catch, CatchFields } from '@/domain/catch/catch';
import { createRepeatFields, isFixCurrent, type PositionFix } from '@/domain/catch/sameAgain';
import { useWriteContext } from '@/hooks/log/useDatabase';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { usePermission } from '@/hooks/usePermission';
import { type PositionRequestStatus, usePosition } from '@/hooks/usePosition';

interface RepeatCatch {
  fix: PositionFix | null;
  positionStatus: PositionRequestStatus;
  isSaving: boolean;
  error: Error | null;
  /** Saves with the time of this call, as soon as there is a fix from that time. */
  save: () => void;
}

/** Takes a GPS fix on mount. A last known position is never used: it can be another spot's. */
export function useRepeatCatch(
  template: Catch,
  entries: Pick<CatchFields, 'lengthCm' | 'disposition'>,
  onSaved: (record: Catch) => void,
): RepeatCatch {
  const context = useWriteContext();
  const { requestPermission } = usePermission('location');
  const { requestStatus, requestPosition } = usePosition();
  const [fix, setFix] = useState<PositionFix | null>(null);
  const [saveRequest, setSaveRequest] = useState<{ caughtAt: number } | null>(null);
  const saving = useExclusiveMutation({
    mutationFn: (fields: CatchFields) => createCatch(context, fields),
    onSuccess: (record) => onSaved(record),
    onError: () => setSaveRequest(null),
  });

  function requestFix() {
    void requestPosition(
      (position) => setFix({ position, time: context.clock.now() }),
      requestPermission,
    );
  }

  const requestInitialFix = useEffectEvent(requestFix);
  useEffect(() => requestInitialFix(), []);

  const saveCatch = useEffectEvent(({ position: { lat, lon } }: PositionFix, caughtAt: number) =>
    saving.mutateOnce(createRepeatFields(template, { ...entries, lat, lon, caughtAt })),
  );
  useEffect(() => {
    if (saveRequest && isFixCurrent(fix, saveRequest.caughtAt))
      saveCatch(fix, saveRequest.caughtAt);
  }, [fix, saveRequest]);

  function save() {
    const caughtAt = context.clock.now();
    setSaveRequest({ caughtAt });
    if (requestStatus === 'locating' || isFixCurrent(fix, caughtAt)) return;
    setFix(null);
    requestFix();
  }

  return {
    fix,
    positionStatus: requestStatus,
    isSaving: saving.isPending || (saveRequest !== null && requestStatus === 'locating'),
    error: saving.error,
    save,
  };
}
