import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/controls/Button';
import type { Catch } from '@/domain/catch/catch';
import { MAX_PHOTO_SIDE_PX } from '@/domain/photo/photo';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

/** Renders nothing while the catch has no photo on this phone. */
export function IdentifyCatchButton({ record }: { record: Catch }) {
  const navigation = useNavigation();
  const { files, imageProcessor } = useServices();
  const photoUri = useCatchPhoto(record.photoKey, 'full');
  const preparation = useMutation({
    // The temporary copy outlives a sign-in, which moves a guest's photo files.
    mutationFn: async (uri: string) => ({
      ...(await imageProcessor.createJpeg(uri, { maxSide: MAX_PHOTO_SIDE_PX })),
      digest: await files.computeDigest(uri),
    }),
    onSuccess(jpeg) {
      const position = { lat: record.lat, lon: record.lon };
      navigation.navigate('IdentifyCrop', {
        photo: { ...jpeg, source: 'gallery', position, captureTime: null },
        catchId: record.id,
      });
    },
    onError: (error) => showToast(describeError(error).message, 'error'),
  });
  if (photoUri === null) return null;
  return (
    <Button
      isCompact
      variant="tinted"
      icon="scan"
      label="Identify this fish"
      isLoading={preparation.isPending}
      onPress={() => preparation.mutate(photoUri)}
    />
  );
}
