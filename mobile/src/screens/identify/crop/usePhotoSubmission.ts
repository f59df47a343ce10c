import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { CropRectangle, Photo } from '@/domain/photo/photo';
import { useHistoryMutation, useIdentificationHistory } from '@/hooks/useIdentificationHistory';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/services/errorDescriptions';
import { addRecord, type HistoryContext, isFailed } from '@/services/identification/history';
import { showToast } from '@/services/toast';

interface PhotoSubmission {
  /** With its digest, once that is known. */
  photo: Photo;
  /** True when the photo was submitted before, and may already have been counted. */
  wasSubmitted: boolean;
  hasMatches: boolean;
  /** The catch that is being identified, or the one that was logged with this photo before. */
  catchId: string | undefined;
  isBusy: boolean;
  /** Stores the photo, and replaces the screen with its result. */
  submitPhoto: (crop: CropRectangle) => void;
}

export function usePhotoSubmission(photo: Photo, catchId: string | undefined): PhotoSubmission {
  const navigation = useNavigation();
  const { files } = useServices();
  const getDigest = async () => photo.digest ?? files.computeDigest(photo.uri);
  const digest = useQuery({ queryKey: ['photoDigest', photo.uri], queryFn: getDigest, gcTime: 0 });
  const history = useIdentificationHistory();
  const earlierRecord = history.data?.find((record) => record.photoDigest === digest.data);
  const recordAddition = useHistoryMutation(async (context: HistoryContext, crop: CropRectangle) =>
    addRecord(context, { photo, photoDigest: await getDigest(), crop, catchId }),
  );

  function submitPhoto(crop: CropRectangle) {
    recordAddition.mutate(crop, {
      onSuccess: (recordId) =>
        navigation.dispatch(StackActions.replace('IdentifyResult', { recordId })),
      onError: (error) => showToast(describeError(error).message, 'error'),
    });
  }

  // A successful submission stays busy while its screen is being replaced.
  const isSubmitting = recordAddition.isPending || recordAddition.isSuccess;
  return {
    photo: { ...photo, digest: digest.data },
    wasSubmitted: earlierRecord !== undefined && !isFailed(earlierRecord),
    hasMatches: earlierRecord?.result?.status === 'done',
    catchId: catchId ?? earlierRecord?.catchId,
    isBusy: digest.isPending || history.isPending || isSubmitting,
    submitPhoto,
  };
}
