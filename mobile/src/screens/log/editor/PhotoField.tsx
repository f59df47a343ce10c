import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { FieldError } from '@/components/controls/TextField';
import { Notice } from '@/components/feedback/Notice';
import type { Photo } from '@/domain/photo/photo';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/services/errorDescriptions';
import { pickGalleryPhoto, prepareCameraPhoto } from '@/services/photos';

import { PhotoDetailsOffer } from './PhotoDetailsOffer';
import type { CatchFormProps } from './useCatchForm';

export function PhotoField({ form }: CatchFormProps) {
  const services = useServices();
  const cameraPermission = usePermission('camera');
  const { field } = useController({ control: form.control, name: 'photo' });
  const { photoKey, newPhoto } = field.value;
  const storedUri = useCatchPhoto(photoKey, 'full');
  const uri = newPhoto?.uri ?? storedUri;

  async function takePhoto(): Promise<Photo | null> {
    if ((await cameraPermission.requestPermission()) !== 'granted') return null;
    const image = await services.imagePicker.takeWithSystemCamera();
    return image && prepareCameraPhoto(services, image.uri);
  }

  const picking = useMutation({
    mutationFn: (source: Photo['source']) =>
      source === 'camera' ? takePhoto() : pickGalleryPhoto(services),
    onSuccess(photo) {
      if (photo) field.onChange({ photoKey: null, newPhoto: photo });
    },
  });
  const isCameraDenied =
    picking.isSuccess && picking.variables === 'camera' && cameraPermission.status !== 'granted';

  return (
    <View className="gap-2">
      {photoKey === null && newPhoto === null ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="tinted"
            icon="camera"
            label="Camera"
            className="grow"
            isLoading={picking.isPending && picking.variables === 'camera'}
            onPress={() => picking.mutate('camera')}
          />
          <Button
            variant="tinted"
            icon="images"
            label="Gallery"
            className="grow"
            isLoading={picking.isPending && picking.variables === 'gallery'}
            onPress={() => picking.mutate('gallery')}
          />
        </View>
      ) : (
        <View className="h-44 flex-row justify-end gap-2 overflow-hidden rounded-card bg-border p-2">
          {uri !== null && (
            <Image
              source={{ uri }}
              accessibilityLabel="Photo of the catch"
              style={StyleSheet.absoluteFill}
            />
          )}
          <IconButton icon="camera" label="Retake photo" onPress={() => picking.mutate('camera')} />
          <IconButton
            icon="images"
            label="Choose another photo"
            onPress={() => picking.mutate('gallery')}
          />
          <IconButton
            icon="trash-outline"
            color="error"
            label="Remove photo"
            onPress={() => field.onChange({ photoKey: null, newPhoto: null })}
          />
        </View>
      )}
      {picking.isError && <FieldError message={describeError(picking.error).message} />}
      {isCameraDenied && (
        <Notice
          icon="camera"
          title="The camera is off for Creel"
          message="Allow it in Settings, or choose a photo from your gallery."
        >
          <Button
            isCompact
            variant="surface"
            label="Open Settings"
            onPress={() => void services.links.openSettings()}
          />
        </Notice>
      )}
      {newPhoto?.source === 'gallery' && (
        <PhotoDetailsOffer key={newPhoto.uri} form={form} photo={newPhoto} />
      )}
    </View>
  );
}
