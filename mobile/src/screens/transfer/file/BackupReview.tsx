import { useMemo } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { ScreenBody } from '@/components/layout/Screen';
import type { Backup } from '@/domain/import/backup';
import { removeKnownRecords } from '@/domain/import/records';
import type { ByteSource } from '@/domain/import/zipArchive';
import { formatDate, toLocalTime } from '@/domain/time/dateTime';
import { useServices } from '@/hooks/useServices';
import { createRestoreRequest } from '@/services/transfer/importRecords';

import { ImportFrame } from '../ImportFrame';
import { formatCount, formatRecordCounts } from '../transferText';
import {
  FileCard,
  NothingNewNotice,
  ReviewFallback,
  type ReviewProps,
  useKnownRecords,
} from './reviewParts';

interface BackupReviewProps extends ReviewProps {
  backup: Backup;
  source: ByteSource;
}

export function BackupReview({ fileName, task, backup, source }: BackupReviewProps) {
  const { files } = useServices();
  const known = useKnownRecords();
  const records = useMemo(
    () => known.data && removeKnownRecords(backup, known.data),
    [backup, known.data],
  );
  if (!records) return <ReviewFallback known={known} />;

  const catchCount = records.catches.length;
  const waypointCount = records.waypoints.length;
  const photoKeys = records.catches.flatMap(({ photoKey }) => photoKey ?? []);
  const photoCount = photoKeys.filter((photoKey) => backup.photoEntries.has(photoKey)).length;
  const knownCounts = {
    catchCount: backup.catches.length - catchCount,
    waypointCount: backup.waypoints.length - waypointCount,
  };
  const isNothingNew = catchCount + waypointCount === 0;
  const createdOn = toLocalTime(backup.createdAt);
  return (
    <ImportFrame
      title="Backup"
      task={task}
      actionLabel={isNothingNew ? null : 'Restore'}
      createRequest={() => createRestoreRequest(files, fileName, backup, source)}
    >
      <ScreenBody>
        <FileCard
          name={fileName}
          detail={`Creel backup from ${formatDate(createdOn)} ${createdOn.year}`}
          totals={[
            { label: 'Catches', count: backup.catches.length },
            { label: 'Photos', count: backup.photoEntries.size },
            { label: 'Waypoints', count: backup.waypoints.length },
          ]}
        />
        {isNothingNew && <NothingNewNotice />}
        {photoKeys.length > photoCount && (
          <Notice
            tone="caution"
            icon="image"
            title={`${formatCount(photoKeys.length - photoCount, 'photo')} not in this backup`}
            message="The phone that made it hadn’t downloaded them. Their catches come back without a photo."
          />
        )}
        {!isNothingNew && (
          <Card>
            <DetailRow
              icon="partly-sunny"
              title="Everything comes back"
              detail="Sizes, baits, notes, privacy, photos and the recorded weather."
            />
            <DetailRow
              icon="shield-checkmark"
              tint="success"
              title="Nothing is replaced"
              detail={
                knownCounts.catchCount + knownCounts.waypointCount > 0
                  ? `Already in your log, and left unchanged: ${formatRecordCounts(knownCounts)}.`
                  : 'What is in your log now stays as it is.'
              }
            />
          </Card>
        )}
      </ScreenBody>
    </ImportFrame>
  );
}
