import { useMemo } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { Card, SectionTitle } from '@/components/layout/Card';
import { ScreenBody } from '@/components/layout/Screen';
import { removeKnownRecords } from '@/domain/import/records';
import type { WaypointReading } from '@/domain/import/waypointRecords';

import { ImportFrame } from '../ImportFrame';
import { PagedRows } from '../PagedRows';
import { formatCount } from '../transferText';
import { WaypointPreviewRow } from './previewRows';
import {
  FileCard,
  listTotals,
  NothingNewNotice,
  ProblemCards,
  ReviewFallback,
  type ReviewProps,
  useKnownRecords,
} from './reviewParts';

interface WaypointReviewProps extends ReviewProps, WaypointReading {
  otherContentCount?: number;
}

export function WaypointReview(props: WaypointReviewProps) {
  const { fileName, task, waypoints, problems, otherContentCount = 0 } = props;
  const known = useKnownRecords();
  const records = useMemo(
    () => known.data && removeKnownRecords({ catches: [], waypoints }, known.data),
    [known.data, waypoints],
  );
  if (!records) return <ReviewFallback known={known} />;

  const newCount = records.waypoints.length;
  const knownCount = waypoints.length - newCount;
  const skippedCount = problems.filter(({ isSkipped }) => isSkipped).length;
  return (
    <ImportFrame
      title="Review"
      task={task}
      actionLabel={newCount === 0 ? null : `Import ${formatCount(newCount, 'waypoint')}`}
      createRequest={() => ({ ...records, sourceName: fileName })}
    >
      <ScreenBody>
        <FileCard
          name={fileName}
          detail="Waypoints"
          totals={listTotals(newCount, knownCount, skippedCount)}
        />
        {newCount === 0 && knownCount > 0 && <NothingNewNotice />}
        {otherContentCount > 0 && (
          <Notice
            icon="git-commit"
            title="Only the waypoints are imported"
            message="The file’s tracks, routes and areas are left out."
          />
        )}
        <ProblemCards problems={problems} />
        {newCount > 0 && (
          <Card>
            <SectionTitle title="New waypoints" />
            <PagedRows
              items={records.waypoints}
              renderRow={(waypoint) => <WaypointPreviewRow key={waypoint.id} waypoint={waypoint} />}
            />
          </Card>
        )}
      </ScreenBody>
    </ImportFrame>
  );
}
