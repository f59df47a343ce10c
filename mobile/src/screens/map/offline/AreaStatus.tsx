import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Text } from '@/components/Text';
import { AppError } from '@/domain/errors';
import {
  countAreaTiles,
  type DownloadProgress,
  formatMegabytes,
  type SavedArea,
} from '@/domain/map/savedArea';
import { useActiveDownload, useSavedAreas } from '@/hooks/map/useSavedAreas';
import { useIsOnline } from '@/hooks/useAppStatus';

function useAreaDownload(area: SavedArea): { progress: DownloadProgress; error?: unknown } {
  const download = useActiveDownload();
  return download?.areaId === area.id && area.status === 'queued' ? download : area;
}

function describeState(area: SavedArea, isOnline: boolean, error: unknown): string {
  if (area.status === 'paused') return 'Paused';
  if (!isOnline) return 'Waiting for a connection';
  if (!error) return 'Downloading';
  return error instanceof AppError
    ? 'Interrupted. Creel will try again shortly'
    : 'Can’t be stored. Free up space on your phone';
}

/** The size of a saved area, or the progress of its download. */
export function AreaStatus({ area }: { area: SavedArea }) {
  const isOnline = useIsOnline();
  const { progress, error } = useAreaDownload(area);
  const size = formatMegabytes(progress.byteCount);
  if (area.status === 'saved') {
    return (
      <Text variant="caption" color="successText" aria-live="polite">
        {`Available offline · ${size}`}
      </Text>
    );
  }
  const fraction = progress.tileCount / countAreaTiles(area);
  return (
    <View className="gap-1.5">
      <Text variant="caption" color={error ? 'cautionText' : 'textMuted'}>
        {`${describeState(area, isOnline, error)} · ${Math.floor(fraction * 100)}% · ${size}`}
      </Text>
      <ProgressBar fraction={fraction} height={6} />
    </View>
  );
}

/** Pause or Resume; nothing for a saved area. */
export function PauseButton({ area }: { area: SavedArea }) {
  const { updateArea } = useSavedAreas();
  const { progress } = useAreaDownload(area);
  if (area.status === 'saved') return null;
  const isPaused = area.status === 'paused';
  return (
    <Button
      isCompact
      variant="tinted"
      className="grow"
      label={isPaused ? 'Resume' : 'Pause'}
      onPress={() => updateArea(area.id, { status: isPaused ? 'queued' : 'paused', progress })}
    />
  );
}
