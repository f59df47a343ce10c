import { useState } from 'react';
import { View } from 'react-native';

import { listLostPhotos, type LostPhoto } from '@/database/lostPhotos';
import { catches, lostPhotos, tombstones } from '@/database/schema';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatDate, toLocalTime } from '@/domain/time/dateTime';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import { useServices } from '@/hooks/useServices';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { LostPhotoSheet } from './LostPhotoSheet';

function describeLostPhoto({ record, expiresAt }: LostPhoto): string {
  const cause = record
    ? `${getCatchName(record)} was changed on two devices.`
    : 'Its catch was changed on one device and deleted on another.';
  return `${cause} You can get this photo back until ${formatDate(toLocalTime(expiresAt))}.`;
}

interface LostPhotoNoticeProps {
  /** Limits the notice to this catch, and shows it also after it was dismissed on the Log. */
  catchId?: string;
  className?: string;
}

/** Offers the photo that lost a sync conflict and expires first. Renders nothing without one. */
export function LostPhotoNotice({ catchId, className }: LostPhotoNoticeProps) {
  const { clock } = useServices();
  const [reviewedKey, setReviewedKey] = useState<string | null>(null);
  const { data: photos } = useLiveQuery(
    ['lostPhotos'],
    (database) => listLostPhotos(database, clock.now()),
    { tables: [lostPhotos, catches, tombstones] },
  );
  const photo = photos?.find(({ record, isDismissed }) =>
    catchId === undefined ? !isDismissed : record?.id === catchId,
  );
  if (!photo) return null;

  const description = describeLostPhoto(photo);
  return (
    <View className={className}>
      <Notice
        tone={photo.isDismissed ? 'info' : 'caution'}
        icon="images"
        title="A photo was set aside"
        message={description}
      >
        <Button
          isCompact
          variant="surface"
          label="Review photo"
          onPress={() => setReviewedKey(photo.photoKey)}
        />
      </Notice>
      {reviewedKey === photo.photoKey && (
        <LostPhotoSheet
          photo={photo}
          description={description}
          onClose={() => setReviewedKey(null)}
        />
      )}
    </View>
  );
}
