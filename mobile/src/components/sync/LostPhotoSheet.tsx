import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';

import { dismissLostPhoto, type LostPhoto } from '@/database/lostPhotos';
import { MAX_PHOTO_SIDE_PX } from '@/domain/photo/photo';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';
import { useWriteContext } from '@/hooks/log/useDatabase';
import { useServices } from '@/hooks/useServices';
import { replaceCatchPhoto } from '@/services/catches';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';
import { useOwnerId } from '@/stores/sessionStore';

import { Button } from '../controls/Button';
import { FieldError } from '../controls/TextField';
import { BottomSheet } from '../dialogs/BottomSheet';
import { Text } from '../Text';

interface PhotoChoiceProps {
  label: string;
  photoKey: string | null;
}

function PhotoChoice({ label, photoKey }: PhotoChoiceProps) {
  const uri = useCatchPhoto(photoKey, 'full');
  return (
    <View className="flex-1 gap-1.5">
      <View className="h-40 justify-center overflow-hidden rounded-card bg-surfaceMuted">
        {uri === null ? (
          <Text variant="caption" color="textNeutral" className="px-2 text-center">
            {photoKey === null ? 'No photo' : 'Not downloaded yet'}
          </Text>
        ) : (
          <Image
            source={{ uri }}
            accessibilityLabel={`${label} photo`}
            contentFit="contain"
            style={{ flex: 1 }}
          />
        )}
      </View>
      <Text variant="link" color="text" className="text-center">
        {label}
      </Text>
    </View>
  );
}

interface LostPhotoSheetProps {
  photo: LostPhoto;
  description: string;
  onClose: () => void;
}

export function LostPhotoSheet({ photo, description, onClose }: LostPhotoSheetProps) {
  const { photoKey, record } = photo;
  const navigation = useNavigation();
  const { files, imageProcessor } = useServices();
  const context = { ...useWriteContext(), files, ownerId: useOwnerId() };
  const uri = useCatchPhoto(photoKey, 'full');

  async function recoverPhoto(): Promise<void> {
    if (record) {
      await replaceCatchPhoto(context, record.id, photoKey);
      showToast('Photo restored');
    } else if (uri !== null) {
      const copy = await imageProcessor.createJpeg(uri, { maxSide: MAX_PHOTO_SIDE_PX });
      navigation.navigate('CatchEditor', {
        photo: { ...copy, source: 'gallery', position: null, captureTime: null },
      });
    }
  }

  const recovery = useMutation({ mutationFn: recoverPhoto, onSuccess: onClose });
  const dismissal = useMutation({
    mutationFn: () => dismissLostPhoto(context.database, photoKey),
    onSuccess: onClose,
  });
  const error = recovery.error ?? dismissal.error;

  return (
    <BottomSheet title={record ? 'Which photo do you want?' : 'Keep this photo?'} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 px-5">
        <Text>{description}</Text>
        <View className="flex-row gap-3">
          <PhotoChoice label="Set aside" photoKey={photoKey} />
          {record && <PhotoChoice label="Current" photoKey={record.photoKey} />}
        </View>
        {error && <FieldError message={describeError(error).message} />}
        <Button
          label={record ? 'Use the set-aside photo' : 'Add a catch with it'}
          isDisabled={uri === null}
          isLoading={recovery.isPending}
          onPress={() => recovery.mutate()}
        />
        <Button
          variant="link"
          label={record ? 'Keep the catch as it is' : 'I don’t need it any more'}
          onPress={() => dismissal.mutate()}
        />
      </ScrollView>
    </BottomSheet>
  );
}
