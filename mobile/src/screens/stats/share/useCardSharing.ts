import { useMutation } from '@tanstack/react-query';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import type { View } from 'react-native';

import { updateCatch } from '@/database/catchWrites';
import type { Catch, Privacy } from '@/domain/catch/catch';
import { AppError } from '@/domain/errors';
import { useWriteContext } from '@/hooks/log/useDatabase';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

interface CardSharing {
  /** The last choice, which the card follows at once, before it is stored and read back. */
  privacy: Privacy;
  /** Saves the choice to the catch. Ignored while the card is being captured. */
  choosePrivacy: (privacy: Privacy) => void;
  isSharing: boolean;
  shareCard: () => void;
}

export function useCardSharing(record: Catch, cardRef: RefObject<View | null>): CardSharing {
  const { shareSheet } = useServices();
  const context = useWriteContext();
  // Not read from `record` again: a change from another phone must not alter a card being shared.
  const [privacy, setPrivacy] = useState(record.privacy);
  const [isShareRequested, setIsShareRequested] = useState(false);

  const saving = useMutation({
    mutationFn: (choice: Privacy) => updateCatch(context, record.id, { privacy: choice }),
    onError: (error) => showToast(describeError(error).message, 'error'),
  });
  const sharing = useMutation({
    mutationFn: async () => cardRef.current && shareSheet.shareView(cardRef.current),
    onError: () => showToast(describeError(new AppError('share_failed')).message, 'error'),
    onSettled: () => setIsShareRequested(false),
  });

  // The first choice of Approximate draws a point, which the card has only once it is stored.
  const isAwaitingPoint =
    privacy === 'approximate' && record.approximateLat === null && !saving.isError;
  // A merge with a whole-record change from another phone can leave that choice without a point.
  const needsPoint = isAwaitingPoint && record.privacy === 'approximate';
  const storePoint = useEffectEvent(() => saving.mutate('approximate'));
  useEffect(() => {
    if (needsPoint) storePoint();
  }, [needsPoint]);

  const isCapturing = isShareRequested && !isAwaitingPoint;
  // In an effect, so that the view has rendered the last choice before it is captured.
  const captureCard = useEffectEvent(() => sharing.mutate());
  useEffect(() => {
    if (isCapturing) captureCard();
  }, [isCapturing]);

  function choosePrivacy(choice: Privacy) {
    if (isCapturing) return;
    setPrivacy(choice);
    saving.mutate(choice);
  }

  return {
    privacy,
    choosePrivacy,
    isSharing: isShareRequested,
    shareCard: () => setIsShareRequested(true),
  };
}
