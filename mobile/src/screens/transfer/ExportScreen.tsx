import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { BottomBar } from '@/components/layout/BottomBar';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { catches, waypoints } from '@/database/schema';
import type { ReportProgress } from '@/domain/progress';
import { useDatabase } from '@/hooks/log/useDatabase';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';
import type { ExportFile, ExportFormat } from '@/services/transfer/documents';
import {
  countExportContent,
  createBackup,
  createCatchCsv,
  createWaypointGpx,
  type ExportContext,
  type ExportCounts,
} from '@/services/transfer/exportLog';
import { useOwnerId } from '@/stores/sessionStore';

import { OptionCard } from './OptionCard';
import { ProgressOverlay } from './TaskProgress';
import { describeTransferError, formatCount } from './transferText';
import { useTask } from './useTask';

function shareFile(file: ExportFile): void {
  file.share().catch(() => showToast('The file couldn’t be shared. Try again.', 'error'));
}

interface ExportOptionsProps {
  counts: ExportCounts;
  onExport: (format: ExportFormat) => void;
}

function ExportOptions({ counts, onExport }: ExportOptionsProps) {
  const { catchCount, waypointCount, photoCount, missingPhotoCount } = counts;
  return (
    <>
      <Notice
        tone="caution"
        icon="location"
        title="Exports hold your exact positions"
        message="Also for catches set to Hidden or Approximate. Share them only with people you trust."
      />
      <OptionCard
        icon="archive"
        tint="primary"
        title="Full backup"
        tags={['ZIP', formatCount(catchCount, 'catch'), formatCount(photoCount, 'photo')]}
        description="Every catch, waypoint and photo. Import it on another phone to get them all back."
      >
        {missingPhotoCount > 0 && (
          <Notice
            icon="cloud-download"
            title={`${formatCount(missingPhotoCount, 'photo')} not on this phone yet`}
            message="They download while Creel is open and has signal. A backup made now leaves them out."
          />
        )}
        <Button label="Export backup" icon="share-outline" onPress={() => onExport('zip')} />
      </OptionCard>
      <OptionCard
        icon="grid"
        tint="success"
        title="Catches"
        tags={['CSV', formatCount(catchCount, 'catch')]}
        description="For Excel, Numbers or Sheets: in your units, with the weather."
      >
        <Button
          label="Export catches"
          icon="share-outline"
          variant="tinted"
          isDisabled={catchCount === 0}
          onPress={() => onExport('csv')}
        />
      </OptionCard>
      <OptionCard
        icon="flag"
        tint="caution"
        title="Waypoints"
        tags={['GPX', formatCount(waypointCount, 'waypoint')]}
        description="For a chartplotter, a fish finder or a map app."
      >
        <Button
          label="Export waypoints"
          icon="share-outline"
          variant="tinted"
          isDisabled={waypointCount === 0}
          onPress={() => onExport('gpx')}
        />
      </OptionCard>
    </>
  );
}

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const { clock, documents, files, locale } = useServices();
  const units = useUnits();
  const [database, ownerId] = [useDatabase(), useOwnerId()];
  const context: ExportContext = { clock, documents, files, database, ownerId };
  const content = useLiveQuery(['exportCounts'], () => countExportContent(context), {
    tables: [catches, waypoints],
  });

  const task = useTask((format: ExportFormat, reportProgress: ReportProgress) => {
    if (format === 'zip') return createBackup(context, reportProgress);
    if (format === 'gpx') return createWaypointGpx(context, reportProgress);
    return createCatchCsv(context, { units, decimalMark: locale.getDecimalMark() }, reportProgress);
  }, shareFile);

  const counts = content.data;
  const isEmpty = counts !== undefined && counts.catchCount + counts.waypointCount === 0;
  return (
    <Screen>
      <Header title="Export" />
      <ScreenBody>
        {content.isPending && <Skeleton label="Loading your log" heights={[80, 200, 180]} />}
        {content.isError && (
          <EmptyState
            picture="alert-circle"
            title="Your log didn’t open"
            message="Try again, or restart Creel."
          >
            <Button label="Try again" onPress={content.refetch} />
          </EmptyState>
        )}
        {isEmpty && (
          <EmptyState
            picture="share-outline"
            title="Nothing to export yet"
            message="Once you have catches or waypoints, you can take them out here at any time."
          >
            <Button
              label="Import a log"
              icon="download"
              onPress={() => navigation.replace('Import')}
            />
          </EmptyState>
        )}
        {counts && !isEmpty && <ExportOptions counts={counts} onExport={task.start} />}
      </ScreenBody>
      {task.error && (
        <BottomBar>
          <Notice
            tone="error"
            title="The export didn’t finish"
            message={describeTransferError(task.error)}
          />
        </BottomBar>
      )}
      {task.isRunning && (
        <ProgressOverlay
          icon="share-outline"
          title="Preparing your file"
          message="Keep Creel open. You choose where it goes next."
          fraction={task.fraction}
          onCancel={task.cancel}
        />
      )}
    </Screen>
  );
}
