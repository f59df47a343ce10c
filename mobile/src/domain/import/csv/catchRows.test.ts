import fc from 'fast-check';

import { readCatches, readCatchFile } from '../../../../tests/support/importFiles';

const HEADER = 'Date,Time,Species,Length (cm),Latitude,Longitude,Notes';
const ROW = '2023-08-20,15:18,Walleye,42.5,39.629,-79.953,"Windy, cold"';
const CLEAN_TEXT = `${HEADER}\n${ROW}\n`;

function withRow(row: string): string {
  return `${HEADER}\n${row}`;
}

describe('a catch table', () => {
  it('gives metric values at the spot’s local time', async () => {
    expect(await readCatches(CLEAN_TEXT)).toMatchObject([
      {
        speciesId: 'sander-vitreus',
        speciesText: null,
        lengthCm: 42.5,
        caughtAt: Date.parse('2023-08-20T19:18:00Z'),
        timeZone: 'America/New_York',
        notes: 'Windy, cold',
        privacy: 'hidden',
      },
    ]);
  });

  it.each([
    ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
    ['Windows line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['a title above the header', `My fishing log; 2023\n\n${CLEAN_TEXT}`],
    ['empty rows', `${HEADER}\n\n,,,,,,\n${ROW}\n  \n`],
    ['another letter case', `${HEADER.toUpperCase()}\n${ROW.replace('Walleye', 'WALLEYE')}`],
    [
      'spaces after the commas',
      withRow('2023-08-20, 15:18, Walleye, 42.5, 39.629, -79.953, "Windy, cold"'),
    ],
    ['another date spelling', withRow(ROW.replace('2023-08-20,15:18', '20 Aug 2023,3:18 PM'))],
    [
      'hemisphere columns',
      'Date,Time,Species,Length (cm),Latitude,N/S,Longitude,E/W,Notes\n2023-08-20,15:18,Walleye,42.5,39.629,N,79.953,West,"Windy, cold"',
    ],
    ['an AM/PM column', `AM/PM,${HEADER}\nPM,${ROW.replace('15:18', '3:18')}`],
    ['hemisphere letters', withRow(ROW.replace('39.629,-79.953', '39.629 N,79.953 W'))],
    [
      'tabs',
      `${HEADER.replaceAll(',', '\t')}\n2023-08-20\t15:18\tWalleye\t42.5\t39.629\t-79.953\tWindy, cold`,
    ],
    [
      'semicolons and decimal commas',
      `sep=;\n${HEADER.replaceAll(',', ';')}\n20.08.2023;15:18;Walleye;42,5;39,629;-79,953;Windy, cold`,
    ],
  ])('gives the same catches with %s', async (_description, text) => {
    expect(await readCatches(text)).toEqual(await readCatches(CLEAN_TEXT));
  });

  it('gives equal rows different ids', async () => {
    const [first, second] = await readCatches(`${CLEAN_TEXT}${ROW}`);
    expect(first.id).not.toBe(second.id);
  });

  it('gives a row the same id whichever unit is answered', async () => {
    const text = CLEAN_TEXT.replace(' (cm)', '');
    const [inInches] = await readCatches(text, { lengthUnit: 'in' });
    const [inCentimeters] = await readCatches(text, { lengthUnit: 'cm' });
    expect(inInches.id).toBe(inCentimeters.id);
  });

  it.each([
    ['Weight', '5lb 3oz', '5lb 8oz'],
    ['Lb,Oz', '5,3', '5,8'],
    ['Inches', '19', '19½'],
  ])('gives different ids under %s to %s and %s in two files', async (header, ...cellTexts) => {
    const [first, second] = await Promise.all(
      cellTexts.map((cells) => readCatchFile(`Date,Species,${header}\n2023-08-20,Carp,${cells}`)),
    );
    expect(first.rows[0].id).not.toBe(second.rows[0].id);
  });

  it.each(['Length,Length unit', 'Length,Unit'])(
    'reads each row in its own unit under %s',
    async (header) => {
      const { rows } = await readCatchFile(
        `Date,Species,${header}\n2023-08-20,Walleye,20,in\n2023-08-21,Walleye,40,cm`,
      );
      expect(rows.map(({ lengthCm }) => lengthCm)).toEqual([50.8, 40]);
    },
  );

  it.each([
    ['Time (UTC)', '2023-08-20T15:18:00Z'],
    ['Time (GMT-5)', '2023-08-20T20:18:00Z'],
  ])('reads the time at the offset of the header %s', async (header, expected) => {
    const [record] = await readCatches(CLEAN_TEXT.replace('Time', header));
    expect(record.caughtAt).toBe(Date.parse(expected));
  });

  it('keeps a lure in the notes when the row has a bait too', async () => {
    const { rows } = await readCatchFile('Date,Species,Bait,Lure\n2023-08-20,Walleye,Leech,Jig');
    expect(rows[0]).toMatchObject({ bait: 'Leech', notes: 'Lure: Jig' });
  });

  it('reads the time in the zone that the row names', async () => {
    const [record] = await readCatches(
      'Date,Time,Time Zone,Species,Lat,Lon\n2023-08-20,7:00 PM,America/Los Angeles,Walleye,39.6,-79.9',
    );
    expect(record.caughtAt).toBe(Date.parse('2023-08-21T02:00:00Z'));
  });

  it('logs a row without a time at local noon', async () => {
    const [record] = await readCatches(withRow(ROW.replace('15:18', '')));
    expect(record.caughtAt).toBe(Date.parse('2023-08-20T16:00:00Z'));
  });

  it('joins year, month and day columns', async () => {
    const { rows } = await readCatchFile('Year,Month,Day,Species\n2023,Aug,20,Walleye');
    expect(rows[0].time).toMatchObject({ year: 2023, month: 8, day: 20 });
  });

  it.each([
    ['Lb,Oz', '7,4'],
    ['Weight (lb-oz)', '7-4'],
    ['Weight (lb.oz)', '7.04'],
    ['Weight (lb/oz)', '7.25'],
  ])('reads pounds and ounces under %s', async (header, cells) => {
    const { rows } = await readCatchFile(`Date,Species,${header}\n2023-08-20,Walleye,${cells}`);
    expect(rows[0].weightKg).toBeCloseTo(3.28854, 4);
  });

  it.each([
    ['Released', 'Yes', 'released'],
    ['Released', 'FALSE', 'kept'],
    ['Kept', 'Y', 'kept'],
    ['Kept/Released', 'Released', 'released'],
    ['Released', '', null],
  ])('reads %s "%s" as %s', async (header, cell, expected) => {
    const { rows } = await readCatchFile(`Date,Species,${header}\n2023-08-20,Walleye,${cell}`);
    expect(rows[0].disposition).toBe(expected);
  });

  it('appends the other columns to the notes on request', async () => {
    const { rows } = await readCatchFile(
      'Date,Species,Depth,Notes\n2023-08-20,Walleye,12 ft,Windy',
      { keepsOtherColumns: true },
    );
    expect(rows[0].notes).toBe('Windy\nDepth: 12 ft');
  });
});

describe('a row that cannot be read', () => {
  it.each([
    [ROW.replace('2023-08-20', ''), 'The row has no date.'],
    [
      ROW.replace('2023-08-20', 'summer'),
      '“summer” isn’t a date with day, month and year, like 2024-05-31.',
    ],
    [ROW.replace('2023', '2031'), 'The date is in the future.'],
    [ROW.replace('2023', '1890'), 'The year 1890 is too long ago.'],
    [ROW.replace('39.629', '139.6'), '“139.6” isn’t a latitude (-90 to 90).'],
    [ROW.replace('-79.953', ''), '“39.629” has no longitude beside it.'],
    [ROW.replaceAll('"', ''), 'The row has more cells than there are columns.'],
  ])('is listed with its line and cause: %s', async (row, message) => {
    const { problems } = await readCatchFile(`Title\n\n${CLEAN_TEXT}${row}`);
    expect(problems).toEqual([{ line: 5, message, isSkipped: true }]);
  });

  it('counts the line breaks inside the cells above it', async () => {
    const { problems } = await readCatchFile(
      `${HEADER}\n${ROW.replace(', cold', '\ncold')}\n,,Pike`,
    );
    expect(problems).toMatchObject([{ line: 4 }]);
  });

  it('names the lines that an open quotation mark swallows', async () => {
    const { problems } = await readCatchFile(
      `${HEADER}\n2023-08-20,,"Pike,,,,\n2023-08-21,,Pike,,,,`,
    );
    expect(problems[0].message).toContain('lines 2 to 3');
  });

  it('is not read in the other date order', async () => {
    const { problems } = await readCatchFile('Date,Species\n4/13/2023,Pike', { dateOrder: 'dmy' });
    expect(problems[0].message).toBe('“4/13/2023” isn’t a date with the day first.');
  });

  it('is never dropped silently', async () => {
    const cellArbitrary = fc.oneof(
      fc.constantFrom('2023-08-20', '15:18', 'Pike', '42', '39.6', ''),
      fc.string({ unit: 'grapheme-ascii' }).map((text) => text.replace(/[",]/g, '')),
    );
    const rowArbitrary = fc
      .array(cellArbitrary, { maxLength: 8 })
      .map((cells) => ['1', ...cells].reverse().join());
    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 5 }), async (lines) => {
        const { rows, problems } = await readCatchFile([HEADER, ...lines].join('\n'));
        expect(rows.length + problems.filter(({ isSkipped }) => isSkipped).length).toBe(
          lines.length,
        );
      }),
      { seed: 16, numRuns: 100 },
    );
  });
});

describe('a value that cannot be stored', () => {
  it('stays in the notes', async () => {
    const [record] = await readCatches(withRow(ROW.replace('42.5', 'about 40')));
    expect(record).toMatchObject({ lengthCm: null, notes: 'Windy, cold\nLength: about 40' });
  });

  it('is listed as a warning', async () => {
    const { problems } = await readCatchFile(withRow(ROW.replace('15:18', 'dusk')) + `\n${ROW}`);
    expect(problems).toEqual([
      {
        line: 2,
        message: '“dusk” isn’t a time of day. It is kept in the notes.',
        isSkipped: false,
      },
    ]);
  });

  it('is listed when its bytes are not UTF-8', async () => {
    const { problems } = await readCatchFile(
      Buffer.from(withRow(ROW.replace('Windy', 'Zürich')), 'latin1'),
    );
    expect(problems[0].message).toContain('Save the file as UTF-8');
  });
});
