import fc from 'fast-check';
import Papa from 'papaparse';

import { readCatches } from '../../../tests/support/importFiles';
import { PENDING_WEATHER } from '../catch/snapshot';
import { type ImportedCatch, NEW_CATCH_DEFAULTS } from '../import/records';
import { IMPERIAL_UNITS, METRIC_UNITS } from '../units/presets';
import { type CsvOptions, formatCsvHeader, formatCsvRows } from './catchCsv';

const RECORD: ImportedCatch = {
  ...NEW_CATCH_DEFAULTS,
  id: '0b0f6c0e-6c1d-4a53-9d3e-2f1d5a7c9b11',
  speciesId: 'cyprinus-carpio',
  speciesText: 'Mirror carp',
  lengthCm: 40.005,
  weightKg: 3.401942775,
  bait: 'Corn',
  disposition: 'released',
  lat: 39.629,
  lon: -79.953,
  caughtAt: Date.parse('2023-08-20T19:18:07Z'),
  timeZone: 'America/New_York',
  notes: 'Windy; "cold"\nSecond line',
};
const IMPERIAL: CsvOptions = { units: IMPERIAL_UNITS, decimalMark: '.' };
const GERMAN: CsvOptions = { units: METRIC_UNITS, decimalMark: ',' };

function formatCsv(changes: Partial<ImportedCatch>, options = IMPERIAL): string {
  return formatCsvHeader(options) + formatCsvRows([{ ...RECORD, ...changes }], options);
}

function getFirstRow(text: string): Record<string, string> {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data[0];
}

it('names the units in the headers and gives local time with its offset', () => {
  expect(getFirstRow(formatCsv({}))).toMatchObject({
    Date: '2023-08-20',
    Time: '15:18:07',
    'UTC offset': 'UTC-04:00',
    Species: 'Mirror carp',
    'Length (in)': '15.75',
    'Weight (lb)': '7.5',
    Longitude: '-79.953',
  });
});

it('gives the weather in the angler’s units', () => {
  const weather = {
    ...PENDING_WEATHER,
    status: 'ok',
    tempC: -20,
    windKph: 16.09344,
    tideState: 'rising',
  } as const;
  expect(getFirstRow(formatCsv({ weather }))).toMatchObject({
    'Air temperature (°F)': '-4',
    'Wind (mph)': '10',
    Tide: 'rising',
  });
});

it('starts with the byte-order mark that Excel needs', () => {
  expect(formatCsv({})).toMatch(/^\ufeffDate,/);
});

it('uses semicolons where the decimal mark is a comma', () => {
  expect(formatCsv({}, GERMAN)).toContain(';39,629;-79,953;');
});

it('lets no text become a formula', () => {
  const formulaArbitrary = fc.tuple(
    fc.constantFrom('=', '+', '-', '@', '\t=', '\r=', ' ='),
    fc.string(),
  );
  fc.assert(
    fc.property(formulaArbitrary, (parts) => {
      const text = parts.join('');
      const row = getFirstRow(
        formatCsv({ speciesId: null, speciesText: text, bait: text, notes: text }),
      );
      expect([row.Species, row.Bait, row.Notes]).toEqual(Array(3).fill(`'${text}`));
    }),
    { seed: 16, numRuns: 50 },
  );
});

it.each([
  ['imperial', IMPERIAL],
  ['German', GERMAN],
])('is imported again as the same catch from the %s form', async (_name, options) => {
  const changes = { bait: '=Corn' };
  expect(await readCatches(formatCsv(changes, options))).toEqual([
    {
      ...RECORD,
      ...changes,
      lengthCm: expect.closeTo(40.005, 3),
      weightKg: expect.closeTo(3.4019, 3),
    },
  ]);
});
