/** Real files from other programs; the expected values are from their `sources.csv`. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  openFile,
  readCatches,
  readCatchFile,
  readWaypointFile,
} from '../../../tests/support/importFiles';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../../..');
const DATASET_DIRECTORY = process.env.DATASET_DIRECTORY ?? '../shared';
const SAMPLE_DIRECTORY = path.resolve(REPOSITORY_DIRECTORY, DATASET_DIRECTORY, 'import-samples');
const describeSamples = existsSync(SAMPLE_DIRECTORY) ? describe : describe.skip;
const IMPERIAL = { lengthUnit: 'in', weightUnit: 'lb' } as const;

function readSample(name: string): Buffer {
  return readFileSync(path.join(SAMPLE_DIRECTORY, name));
}

describeSamples('import samples (skipped without DATASET_DIRECTORY/import-samples)', () => {
  it.each([
    [
      'angler-log-datetime',
      IMPERIAL,
      1154,
      { lengthCm: 12.7, bait: 'Nightcrawler', time: { day: 20, hour: 15, minute: 18 } },
    ],
    [
      'surf-log-mixed-dates',
      {},
      14,
      { lengthCm: 30.48, weightKg: null, time: { month: 7, day: 11, hour: 6 } },
    ],
    [
      'lake-superior-trolling',
      IMPERIAL,
      300,
      { lengthCm: 63.5, weightKg: null, placeName: 'Lower Harbor', time: { hour: 8 } },
    ],
    [
      'japan-charter-log',
      {},
      30,
      {
        lengthCm: 130,
        weightKg: 30,
        species: { name: 'イシナギ' },
        spot: { timeZone: 'Asia/Tokyo' },
      },
    ],
    [
      'trip-log-multi-species',
      {},
      60,
      { bait: 'Crankbait', species: { name: 'Walleye, Trout' }, time: { hour: 7, minute: 45 } },
    ],
  ])('reads every row of %s', async (name, answers, rowCount, firstRow) => {
    const { rows } = await readCatchFile(readSample(`catches/${name}.csv`), answers);
    expect(rows).toMatchObject([firstRow, ...Array(rowCount - 1).fill({})]);
  });

  it('reads Anglers’ Log’s export in its own zone', async () => {
    expect(
      await readCatches(readSample('catches/anglers-log-export-reconstructed.csv')),
    ).toMatchObject([
      {
        caughtAt: 0,
        speciesId: 'oncorhynchus-mykiss',
        bait: 'Stone Fly, Bugger',
        disposition: 'released',
        lon: 6.54321,
      },
    ]);
  });

  it('skips only the iNaturalist observations without a date', async () => {
    const { problems } = await readCatchFile(readSample('catches/inaturalist-fish-export.csv'));
    expect(new Set(problems.map(({ message }) => message))).toEqual(
      new Set(['The row has no date.']),
    );
  });

  it('takes iNaturalist’s private position before the obscured one', async () => {
    const catches = await readCatches(readSample('catches/inaturalist-fish-export.csv'));
    expect(catches.map(({ lat }) => lat)).toContain(42.3212630758);
  });

  it.each([
    ['garmin-basecamp.gpx', 2, 'Hwy 119', 39.97387],
    ['navico-zeus2.gpx', 1, 'Coconut Grove', 25.71541],
    ['humminbird-converted.gpx', 11, 'WP001', 46.2503],
    ['opencpn-waypoints.gpx', 260, 'Chisman Creek', 37.18499],
    ['expertgps-latin1.gpx', 86, '5066', 42.43888],
    ['fishfinder-blank-names.gpx', 41, '001', 36.81267],
    ['texas-reefs.csv', 92, 'BA-336 - George Vancouver Liberty Ship', 28.793],
    ['google-my-maps.kmz', 2, 'Werk-Statt-Schule e.V.', 51.70818],
  ])('reads every waypoint of %s', async (fileName, count, name, lat) => {
    const { waypoints } = await readWaypointFile(readSample(`waypoints/${fileName}`));
    expect(waypoints).toMatchObject([
      { name, lat: expect.closeTo(lat, 4) },
      ...Array(count - 1).fill({}),
    ]);
  });

  it.each([
    ['catches/anglers-log-backup-ios.zip', 'archive_unknown'],
    ['catches/bass-tournament-totals.xlsx', 'workbook'],
    ['waypoints/lowrance-native.usr', 'plotter_format'],
    ['waypoints/navionics-route.gpx', 'only_routes'],
    ['waypoints/louisiana-reefs-polygons.kml', 'only_polygons'],
    ['waypoints/google-my-maps-link-only.kmz', 'only_link'],
  ])('refuses %s with the code %s', async (name, code) => {
    await expect(openFile(readSample(name), name)).rejects.toMatchObject({ code });
  });
});
