import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { getFormTimeZone } from '@/domain/catch/catchForm';
import { resolveTimeInput, toTimeInput } from '@/domain/catch/catchTime';
import { formatCoordinates } from '@/domain/geo/geo';
import { toLocationInput } from '@/domain/geo/locationInput';
import type { Photo } from '@/domain/photo/photo';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';

import type { CatchFormProps } from './useCatchForm';

/** Offers a gallery photo's own time and position; neither is used without confirmation. */
export function PhotoDetailsOffer({ form, photo }: CatchFormProps & { photo: Photo }) {
  const [isAnswered, setIsAnswered] = useState(false);
  const formatCatchTime = useCatchTimeFormatter();
  const currentLocation = useWatch({ control: form.control, name: 'location' });
  const { captureTime, position } = photo;
  if (isAnswered || (!captureTime && !position)) return null;

  const time = captureTime && toTimeInput(captureTime);
  const timeZone = getFormTimeZone(position ? toLocationInput(position) : currentLocation);
  const subject = [time !== null && 'time', position && 'place'].filter(Boolean).join(' and ');
  const details = [
    time !== null && formatCatchTime({ caughtAt: resolveTimeInput(time, timeZone), timeZone }),
    position && formatCoordinates(position),
  ];

  function applyDetails() {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    if (position) form.setValue('location', toLocationInput(position), options);
    if (time !== null) form.setValue('time', time, options);
    setIsAnswered(true);
  }

  return (
    <Notice
      icon="image"
      title={`Use the photo’s ${subject}?`}
      message={details.filter(Boolean).join(' · ')}
    >
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="surface"
          label="No thanks"
          className="flex-1"
          onPress={() => setIsAnswered(true)}
        />
        <Button isCompact label="Yes, use" className="flex-1" onPress={applyDetails} />
      </View>
    </Notice>
  );
}
