import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { Photo } from '@/domain/photo/photo';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

import { useQuotaStatus } from '../useQuotaStatus';

/** Resolves to null when the user cancels. */
type PhotoSource = () => Promise<Photo | null>;

export interface PhotoSelection {
  /** Opens the crop screen with a photo from `source`, or the paywall if the quota is used. */
  selectPhoto: (source: PhotoSource) => void;
  isBusy: boolean;
}

export function usePhotoSelection(): PhotoSelection {
  const navigation = useNavigation();
  const { isExhausted } = useQuotaStatus();
  const { mutate, isPending } = useMutation({
    mutationFn: (source: PhotoSource) => source(),
    onSuccess: (photo) => photo && navigation.navigate('IdentifyCrop', { photo }),
    onError: (error) => showToast(describeError(error).message, 'error'),
  });

  function selectPhoto(source: PhotoSource) {
    if (isExhausted) navigation.navigate('Paywall');
    else mutate(source);
  }

  return { selectPhoto, isBusy: isPending };
}
