import { listAreaTiles } from '@/domain/map/savedArea';
import { getTileRectangle } from '@/domain/map/tiles';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { createMemoryFileStore } from '../../../tests/support/memoryFileStore';
import { downloadArea } from './areaDownload';
import { deleteAreaTiles, deleteInvalidTiles, getTilePath, pruneViewedTiles } from './tileStore';

const OWNER_ID = 'owner';
const PNG_BYTES = new Uint8Array([0x89, 0x50, 0x4e, 0x47]);
const ERROR_BYTES = new TextEncoder().encode('{"code":"rate_limited"}');

function createArea(column) {
  const rectangles = [getTileRectangle({ zoom: 13, column, row: 4862 })];
  return { id: String(column), ownerId: OWNER_ID, rectangles, maxZoom: 14 };
}

const AREA = createArea(6730);
/** One tile at each of the zooms 9 to 13 and four at zoom 14, in two themes. */
const TILE_COUNT = 18;

const listPaths = (area, ownerId = OWNER_ID) =>
  listAreaTiles(area).map((tile) => getTilePath(ownerId, tile));

let api;
let files;
beforeEach(() => {
  api = createFakeApi({ now: () => 0 });
  api.map.installArchive({
    version: '1',
    bounds: { west: 115, south: -32, east: 116, north: -31 },
  });
  files = createMemoryFileStore();
});

function runDownload(overrides = {}) {
  const { signal } = new AbortController();
  return downloadArea(
    { files, transport: api.transport },
    { area: AREA, ownerId: OWNER_ID, signal, onProgress() {}, ...overrides },
  );
}

const listStoredPaths = () => [...files.contents.keys()].sort();

describe('downloadArea', () => {
  test('stores every tile', async () => {
    await runDownload();

    expect(listStoredPaths()).toEqual(listPaths(AREA).sort());
  });

  test('resolves to the tile count and the size', async () => {
    expect(await runDownload()).toEqual({ tileCount: TILE_COUNT, byteCount: TILE_COUNT * 1000 });
  });

  test('requests only the missing tiles after an interruption', async () => {
    api.setInterceptor((_request, respond) =>
      api.requestLog.length > 8 ? Promise.reject(new TypeError('Connection lost')) : respond(),
    );
    await runDownload().catch(() => {});
    api.setInterceptor(null);
    api.requestLog.length = 0;

    await runDownload();

    expect(api.requestLog).toHaveLength(TILE_COUNT - 8);
  });

  test('replaces a stored error body', async () => {
    const [path] = listPaths(AREA);
    await files.writeBytes(path, ERROR_BYTES);

    await runDownload();

    expect(await files.readBytes(path)).toHaveLength(1000);
  });

  test('rejects a captive portal page', async () => {
    api.setInterceptor(async () => new Response('<html>Sign in to the Wi-Fi</html>'));

    await expect(runDownload()).rejects.toMatchObject({ code: 'network' });
  });

  test('writes nothing after an abort', async () => {
    const controller = new AbortController();
    api.setInterceptor((_request, respond) => {
      controller.abort();
      return respond();
    });

    await runDownload({ signal: controller.signal });

    expect(listStoredPaths()).toEqual([]);
  });

  test('copies an inherited area from the guest without a request', async () => {
    const area = { ...AREA, ownerId: 'guest' };
    await runDownload({ area, ownerId: 'guest' });
    api.setInterceptor(() => Promise.reject(new TypeError('Connection lost')));

    await runDownload({ area });

    expect(listStoredPaths()).toEqual(expect.arrayContaining(listPaths(area)));
  });
});

test('deleteAreaTiles keeps the tiles that another area shares', async () => {
  const adjacentArea = createArea(6731);
  await runDownload();
  await runDownload({ area: adjacentArea });

  await deleteAreaTiles(files, OWNER_ID, AREA, [adjacentArea]);

  expect(listStoredPaths()).toEqual(listPaths(adjacentArea).sort());
});

describe('pruneViewedTiles', () => {
  test('deletes the oldest viewed tiles past maxBytes', async () => {
    const paths = listPaths(createArea(100)).slice(0, 3);
    for (const path of paths) await files.writeBytes(path, PNG_BYTES);

    await pruneViewedTiles(files, OWNER_ID, () => [], 2 * PNG_BYTES.length);

    expect(listStoredPaths()).toEqual(paths.slice(1).sort());
  });

  test('keeps saved areas at any maxBytes', async () => {
    await runDownload();

    await pruneViewedTiles(files, OWNER_ID, () => [AREA], 0);

    expect(listStoredPaths()).toHaveLength(TILE_COUNT);
  });
});

test('deleteInvalidTiles deletes only a file that is not a PNG', async () => {
  await files.writeBytes('valid', PNG_BYTES);
  await files.writeBytes('invalid', ERROR_BYTES);

  await deleteInvalidTiles(files, ['valid', 'invalid', 'missing']);

  expect(listStoredPaths()).toEqual(['valid']);
});
