import { Image } from 'expo-image';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { FieldError } from '@/components/controls/TextField';
import { Notice } from '@/components/feedback/Notice';
import { replacePhoto } from '@/domain/catch/catchForm';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/hooks/useTheme';
import { describeError } from '@/services/errorDescriptions';

import { PhotoDetailsOffer } from './PhotoDetailsOffer';
import { type CatchFormProps, setPhotoValues } from './useCatchForm';
import type { PhotoPicking } from './usePhotoPicking';

function PickerButtons({ picking: { pickPhoto, pendingSource } }: { picking: PhotoPicking }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tinted"
        icon="camera"
        label="Camera"
        className="grow"
        isLoading={pendingSource === 'camera'}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        variant="tinted"
        icon="images"
        label="Gallery"
        className="grow"
        isLoading={pendingSource === 'gallery'}
        onPress={() => pickPhoto('gallery')}
      />
    </View>
  );
}

interface PhotoPreviewProps {
  /** Null while the photo is not on this phone. */
  uri: string | null;
  picking: PhotoPicking;
  onRemove: () => void;
}

function PhotoPreview({ uri, picking: { pickPhoto, pendingSource }, onRemove }: PhotoPreviewProps) {
  const colors = useColors();
  return (
    <View className="h-44 flex-row gap-2">
      <View className="flex-1 overflow-hidden rounded-card bg-mediaBackground">
        {uri !== null && (
          <Image
            source={{ uri }}
            accessibilityLabel="Photo of the catch"
            contentFit="contain"
            style={{ flex: 1 }}
          />
        )}
      </View>
      {pendingSource === null ? (
        <View className="justify-around">
          <IconButton icon="camera" label="Retake photo" onPress={() => pickPhoto('camera')} />
          <IconButton
            icon="images"
            label="Choose another photo"
            onPress={() => pickPhoto('gallery')}
          />
          <IconButton icon="trash-outline" color="error" label="Remove photo" onPress={onRemove} />
        </View>
      ) : (
        <ActivityIndicator aria-label="Preparing photo" color={colors.primary} className="w-11" />
      )}
    </View>
  );
}

export function PhotoField({ form, picking }: CatchFormProps & { picking: PhotoPicking }) {
  const { links } = useServices();
  const { photoKey, newPhoto } = useWatch({ control: form.control, name: 'photo' });
  const storedUri = useCatchPhoto(photoKey, 'full');
  return (
    <View className="gap-2">
      {photoKey === null && newPhoto === null ? (
        <PickerButtons picking={picking} />
      ) : (
        <PhotoPreview
          uri={newPhoto?.uri ?? storedUri}
          picking={picking}
          onRemove={() => setPhotoValues(form, replacePhoto(form.getValues(), null))}
        />
      )}
      {picking.error && <FieldError message={describeError(picking.error).message} />}
      {picking.isCameraDenied && (
        <Notice
          icon="camera"
          title="The camera is off for Creel"
          message="Allow it in Settings, or choose a photo from your gallery."
        >
          <Button
            isCompact
            variant="surface"
            label="Open Settings"
            onPress={() => links.openSettings()}
          />
        </Notice>
      )}
      <PhotoDetailsOffer form={form} />
    </View>
  );
}
