import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { containsExtent, type DownloadProgress, type SavedArea } from '@/domain/map/savedArea';
import { downloadArea } from '@/services/map/areaDownload';
import { deleteAreaTiles } from '@/services/map/tileStore';
import { useOwnerId } from '@/stores/sessionStore';
import { createScheduler } from '@/sync/scheduler';

import { useIsForeground, useIsOnline } from '../useAppStatus';
import { useServices } from '../useServices';
import { type StoredValueDefinition, useStoredValue } from '../useStoredValue';

const SAVED_AREAS: StoredValueDefinition<SavedArea[]> = { name: 'savedAreas.v1', defaultValue: [] };
const DOWNLOAD_QUERY_KEY = ['areaDownload'];

/** The latest download, which may have been stopped or be waiting for its retry. */
export interface ActiveDownload {
  areaId: string;
  progress: DownloadProgress;
  error?: unknown;
}

type NewArea = Pick<SavedArea, 'name' | 'camera' | 'rectangles' | 'maxZoom'>;

/** An area that moved from the guest is saved only once its tiles are in the account's directory. */
function resolveStatus(area: SavedArea, ownerId: string): SavedArea {
  return area.status === 'saved' && area.ownerId !== ownerId ? { ...area, status: 'queued' } : area;
}

export function useSavedAreas() {
  const { files, random } = useServices();
  const ownerId = useOwnerId();
  const { value, isLoading, updateValue } = useStoredValue(SAVED_AREAS);
  const areas = value.map((area) => resolveStatus(area, ownerId));

  /** Does nothing if an area already contains the new one, as after a double tap. */
  function addArea(fields: NewArea): void {
    const area: SavedArea = {
      ...fields,
      id: random.createUuid(),
      ownerId,
      status: 'queued',
      progress: { tileCount: 0, byteCount: 0 },
    };
    updateValue((storedAreas) =>
      storedAreas.some((stored) => containsExtent(stored, area))
        ? storedAreas
        : [area, ...storedAreas],
    );
  }

  function updateArea(id: string, changes: Partial<SavedArea>): void {
    updateValue((storedAreas) =>
      storedAreas.map((area) => (area.id === id ? { ...area, ...changes } : area)),
    );
  }

  /** Tiles that a failure leaves behind count as viewed tiles, and are pruned with them. */
  function deleteArea(area: SavedArea): Promise<void> {
    const isOtherArea = ({ id }: SavedArea) => id !== area.id;
    updateValue((storedAreas) => storedAreas.filter(isOtherArea));
    return deleteAreaTiles(files, ownerId, area, areas.filter(isOtherArea));
  }

  return { areas, isLoading, addArea, updateArea, deleteArea };
}

export function useActiveDownload(): ActiveDownload | undefined {
  return useQuery<ActiveDownload>({ queryKey: DOWNLOAD_QUERY_KEY, queryFn: skipToken }).data;
}

/** Downloads queued areas, oldest first, while the app is in the foreground and online. */
export function useAreaDownloads(): void {
  const services = useServices();
  const ownerId = useOwnerId();
  const queryClient = useQueryClient();
  const { areas, updateArea } = useSavedAreas();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const area = areas.findLast(({ status }) => status === 'queued');

  function publishDownload(download: ActiveDownload) {
    queryClient.setQueryData(DOWNLOAD_QUERY_KEY, download);
  }

  const runDownload = useEffectEvent(async (signal: AbortSignal) => {
    if (!area) return;
    const areaId = area.id;
    const previous = queryClient.getQueryData<ActiveDownload>(DOWNLOAD_QUERY_KEY);
    let { progress } = previous?.areaId === areaId ? previous : area;

    function onProgress(newProgress: DownloadProgress) {
      // A resumed download first counts the tiles that it already has.
      if (newProgress.tileCount > progress.tileCount) progress = newProgress;
      publishDownload({ areaId, progress });
    }

    try {
      const result = await downloadArea(services, { area, ownerId, signal, onProgress });
      if (result) updateArea(areaId, { status: 'saved', ownerId, progress: result });
    } catch (error) {
      if (!signal.aborted) publishDownload({ areaId, progress, error });
      throw error;
    }
  });

  const runnableAreaId = isOnline && isForeground ? area?.id : undefined;
  useEffect(() => {
    if (runnableAreaId === undefined) return;
    const scheduler = createScheduler((signal) => runDownload(signal));
    void scheduler.requestRun();
    return scheduler.stop;
  }, [runnableAreaId]);
}
