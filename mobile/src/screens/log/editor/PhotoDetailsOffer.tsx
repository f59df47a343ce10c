import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/controls/TextField';
import { Notice } from '@/components/feedback/Notice';
import {
  acceptPhotoOffer,
  getPhotoTime,
  hasOpenPhotoOffer,
  isSpotRequested,
} from '@/domain/catch/catchForm';
import { formatCoordinates } from '@/domain/geo/geo';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';
import { useNow } from '@/hooks/useNow';

import { type CatchFormProps, setPhotoValues } from './useCatchForm';

/** Offers a photo's own time and position. The form is not saved until the angler has answered. */
export function PhotoDetailsOffer({ form }: CatchFormProps) {
  const { control } = form;
  const now = useNow();
  const formatCatchTime = useCatchTimeFormatter();
  const [photo, time, location] = useWatch({ control, name: ['photo', 'time', 'location'] });
  const { errors } = useFormState({ control, name: 'photo' });
  const values = { photo, time, location };

  if (isSpotRequested(photo) && !location.coordinates) {
    return (
      <Notice
        tone="caution"
        icon="location"
        title="Where was this caught?"
        message="The photo has a time but no position. Set the spot under Location."
      />
    );
  }
  if (!photo.newPhoto || !hasOpenPhotoOffer(values, now)) return null;

  const { position } = photo.newPhoto;
  const photoTime = getPhotoTime(photo.newPhoto, location, now);
  const subject = [photoTime && 'time', position && 'place'].filter(Boolean).join(' and ');
  const details = [
    photoTime && formatCatchTime(photoTime),
    position && formatCoordinates(position),
  ];
  return (
    <Notice
      icon="image"
      tone={errors.photo ? 'caution' : 'info'}
      title={`Use the photo’s ${subject}?`}
      message={details.filter(Boolean).join(' · ')}
    >
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="surface"
          label="No thanks"
          className="flex-1"
          onPress={() =>
            setPhotoValues(form, { ...values, photo: { ...photo, replacedValues: {} } })
          }
        />
        <Button
          isCompact
          label="Yes, use"
          className="flex-1"
          onPress={() => setPhotoValues(form, acceptPhotoOffer(values, now))}
        />
      </View>
      <FieldError message={errors.photo?.message} />
    </Notice>
  );
}
