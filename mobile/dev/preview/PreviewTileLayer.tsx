import { useQuery } from '@tanstack/react-query';
import { Image, View } from 'react-native';

import { MAX_MAGNIFIED_LEVELS, MIN_DETAIL_ZOOM } from '@/domain/map/detail';
import { getWorldSize, unprojectPoint } from '@/domain/map/projection';
import {
  getAncestor,
  getTileRectangle,
  listTiles,
  splitAtAntimeridian,
  type Tile,
} from '@/domain/map/tiles';
import {
  getVisibleRectangle,
  getZoomLevel,
  toScreenPoint,
  type Viewport,
} from '@/domain/map/viewport';
import { useServices } from '@/hooks/useServices';
import type { MapTileLayer } from '@/services/map/mapSurface';
import type { Services } from '@/services/types';

const REQUEST_TIMEOUT_MS = 60_000;

function getTileName({ zoom, column, row }: Tile): string {
  return `${zoom}/${column}/${row}`;
}

/** Resolves to the stored tile that is drawn for `tile`: itself or, offline, an ancestor. */
async function loadTile(
  { files, transport }: Services,
  layer: MapTileLayer,
  tile: Tile,
): Promise<Tile | null> {
  const getPath = (candidate: Tile) => `${layer.cacheDirectory}/${getTileName(candidate)}`;
  if (layer.isOffline) {
    const candidates = Array.from({ length: MAX_MAGNIFIED_LEVELS + 1 }, (_, levelCount) =>
      getAncestor(tile, levelCount),
    );
    return candidates.find((candidate) => files.hasFile(getPath(candidate))) ?? null;
  }
  if (files.hasFile(getPath(tile))) return tile;
  const request = new Request(layer.urlTemplate.replace('{z}/{x}/{y}', getTileName(tile)));
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await transport.fetch(request, { signal });
  if (!response.ok) return null;
  await files.writeBytes(getPath(tile), new Uint8Array(await response.arrayBuffer()));
  return tile;
}

/** Whole pixels, so that no seam shows between tiles. */
function getScreenBox(tile: Tile, viewport: Viewport) {
  const { left, top } = getTileRectangle(tile);
  const { x, y } = toScreenPoint(viewport, unprojectPoint({ x: left, y: top }));
  const side = Math.ceil(getWorldSize(viewport.zoom - tile.zoom));
  return { left: Math.round(x), top: Math.round(y), width: side, height: side };
}

interface PreviewTileLayerProps {
  layer: MapTileLayer;
  viewport: Viewport;
}

function PreviewTile({ layer, viewport, tile }: PreviewTileLayerProps & { tile: Tile }) {
  const services = useServices();
  const { data: storedTile, isPending } = useQuery({
    queryKey: ['previewTile', layer, tile],
    queryFn: () => loadTile(services, layer, tile),
    gcTime: 0,
  });
  if (isPending) return <View testID="pendingMapTile" />;
  if (!storedTile) return null;
  const box = getScreenBox(tile, viewport);
  const imageBox = getScreenBox(storedTile, viewport);
  return (
    <View testID="mapTile" style={{ position: 'absolute', overflow: 'hidden', ...box }}>
      <Image
        source={{
          uri: services.files.getUri(`${layer.cacheDirectory}/${getTileName(storedTile)}`),
        }}
        style={{ ...imageBox, left: imageBox.left - box.left, top: imageBox.top - box.top }}
      />
    </View>
  );
}

/** Behaves as the `UrlTile` of react-native-maps does, with the same files. */
export function PreviewTileLayer({ layer, viewport }: PreviewTileLayerProps) {
  const zoom = getZoomLevel(viewport.zoom);
  if (zoom < MIN_DETAIL_ZOOM) return null;
  const tiles = splitAtAntimeridian(getVisibleRectangle(viewport)).flatMap((part) =>
    listTiles(part, zoom),
  );
  return (
    <View style={{ pointerEvents: 'none' }}>
      {tiles.map((tile) => (
        <PreviewTile key={getTileName(tile)} layer={layer} viewport={viewport} tile={tile} />
      ))}
    </View>
  );
}
