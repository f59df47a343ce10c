import { openTable } from '../../../../tests/support/importFiles';
import { assignColumn, findMissingField, guessMapping, listSettings } from './mapping';

async function guessFromText(text: string) {
  return guessMapping(await openTable(text));
}

describe('guessMapping', () => {
  it.each([
    ['Length (in)', 'in'],
    ['LengthIn', 'in'],
    ['size_cm', 'cm'],
    ['Length in cm', 'cm'],
    ['Total Length (mm)', 'mm'],
    ['Length (")', 'in'],
    ['Länge [cm]', 'cm'],
    ['Length', null],
    ['Length (cm or in)', null],
  ])('takes from the header %s the unit %s', async (header, expected) => {
    const mapping = await guessFromText(`Date;Species;${header}\n2023-08-20;Pike;40`);
    expect(mapping).toMatchObject({ columns: { length: [2] }, lengthUnit: expected });
  });

  it.each([
    ['Weight (lbs)', 'lb'],
    ['Weight (lb/oz)', 'lb'],
    ['weight_kg', 'kg'],
    ['Weight (g)', 'g'],
    ['Weight (oz)', 'oz'],
    ['Weight', null],
    ['Weight (kg/lb)', null],
  ])('takes from the header %s the unit %s', async (header, expected) => {
    const mapping = await guessFromText(`Date;Species;${header}\n2023-08-20;Pike;4`);
    expect(mapping).toMatchObject({ columns: { weight: [2] }, weightUnit: expected });
  });

  it('takes units from a row below the header', async () => {
    const mapping = await guessFromText('Date,Species,Length\n,,cm\n2023-08-20,Pike,40');
    expect(mapping.lengthUnit).toBe('cm');
  });

  it('takes the date order from the header when the dates leave it open', async () => {
    expect((await guessFromText('Date (MM/DD/YYYY),Species\n3/4/2023,Pike')).dateOrder).toBe('mdy');
  });

  it('tells the two Spanish "Longitud" columns apart', async () => {
    const mapping = await guessFromText(
      'Fecha,Especie,Longitud,Peso,Latitud,Longitud\n2023-08-20,Lucio,40,1,40.1,-3.2',
    );
    expect(mapping.columns).toMatchObject({ length: [2], lat: [4], lon: [5] });
  });

  it('maps no weight to a column of trip shares', async () => {
    const mapping = await guessFromText(
      'date,species,weight\n2023-08-20,Pike,0.3333333333\n2023-08-21,Pike,0.5',
    );
    expect(mapping.columns.weight).toBeUndefined();
  });

  it('maps no size to the size of a lure or the depth of the water', async () => {
    const { columns } = await guessFromText(
      'Date,Species,Lure size,Lure weight,Water depth\n2023-08-20,Pike,3,1,9',
    );
    expect(Object.keys(columns)).toEqual(['species', 'date']);
  });

  it('maps headers that only contain the name of a field', async () => {
    const header =
      'Date of trip,Target species,Species landed,Rod length,Measured fish length (cm),Capture latitude,Capture longitude';
    const { columns } = await guessFromText(`${header}\n2023-08-20,Pike,Perch,7,30,52.1,4.2`);
    expect(columns).toEqual({ date: [0], species: [2], length: [4], lat: [5], lon: [6] });
  });

  it('maps no species to a column of numbers', async () => {
    const { columns } = await guessFromText('Date,Fish caught,Fish type\n2023-08-20,3,Pike');
    expect(columns.species).toEqual([2]);
  });

  it('takes a list of wrecks with dates and lengths for waypoints', async () => {
    const text = 'Name,Deploy date,Length (ft),Lat,Lon\nBarge,2001-08-20,120,28.1,-95.2';
    expect((await guessFromText(text)).kind).toBe('waypoints');
  });

  it('takes a table with positions and no dates for waypoints', async () => {
    expect((await guessFromText('Reef,Species,Lat,Lon\nTwo Mile,Snapper,28.1,-95.2')).kind).toBe(
      'waypoints',
    );
  });

  it('leaves the hemispheres open for unsigned degrees and minutes', async () => {
    expect(
      (await guessFromText('Name,Lat,Long\nJetty,32 46.272,79 53.676')).hemispheres,
    ).toBeNull();
  });

  it('takes the hemisphere from the header', async () => {
    expect((await guessFromText('Name,Lat (N),Long (W)\nJetty,32.77,79.89')).hemispheres).toBe(
      'NW',
    );
  });

  it('names the missing column when the headers are unknown', async () => {
    expect(findMissingField(await guessFromText('First,Second\nPike,40'))).toBe('date');
  });
});

describe('listSettings', () => {
  it('asks for no unit when every cell names one', async () => {
    const table = await openTable('Date,Species,Length\n2023-08-20,Pike,15 in\n2023-08-20,Pike,');
    expect(listSettings(table, guessMapping(table).columns)).toEqual([]);
  });

  it('gives the header and an example of each open value', async () => {
    const table = await openTable('Day,Species,Size\n3/4/2023,Pike,15');
    expect(listSettings(table, guessMapping(table).columns)).toEqual([
      { name: 'dateOrder', header: 'Day', example: '3/4/2023' },
      { name: 'lengthUnit', header: 'Size', example: '15' },
    ]);
  });
});

describe('assignColumn', () => {
  const TEXT = 'Date,Species,Length,Girth (cm)\n3/4/2023,Pike,15,20';

  it('takes the column from its previous field', async () => {
    const table = await openTable(TEXT);
    expect(assignColumn(table, guessMapping(table), 'weight', 2).columns.length).toBeUndefined();
  });

  it('guesses the unit of the new column', async () => {
    const table = await openTable(TEXT);
    const answered = { ...guessMapping(table), lengthUnit: 'in' as const };
    expect(assignColumn(table, answered, 'length', 3).lengthUnit).toBe('cm');
  });

  it('keeps the answers about other columns', async () => {
    const table = await openTable(TEXT);
    const answered = { ...guessMapping(table), dateOrder: 'mdy' as const };
    expect(assignColumn(table, answered, 'length', 3).dateOrder).toBe('mdy');
  });
});
