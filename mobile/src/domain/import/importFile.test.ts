import { strToU8, zipSync } from 'fflate';

import { openFile, openTable, readWaypointFile } from '../../../tests/support/importFiles';
import { ignoreProgress } from '../progress';
import { MAX_ROW_COUNT, MAX_TEXT_BYTES } from './importError';
import { readImportFile } from './importFile';

const POINT = '<Point><coordinates> -79.8946,32.7712,0 </coordinates></Point>';
const POSITION = { lat: 32.7712, lon: -79.8946 };

function createGpx(content: string): string {
  return `<?xml version="1.0"?>\n<gpx version="1.1">\n${content}\n</gpx>`;
}

function createWaypoint(content: string): string {
  return createGpx(`<wpt lon="-79.8946" lat="32.7712">${content}</wpt>`);
}

function createKml(content: string): string {
  return `<kml><Document><Folder><Placemark>${content}</Placemark></Folder></Document></kml>`;
}

function createZip(files: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
  );
}

async function readFirstWaypoint(content: string | Uint8Array) {
  return (await readWaypointFile(content)).waypoints[0];
}

describe('GPX', () => {
  it('gives the name, note, position and time', async () => {
    const text = createWaypoint(
      '<time>2020-09-30T07:52:39Z</time><name>Rock &amp; reef</name><desc>Ebb only</desc>',
    );
    expect(await readFirstWaypoint(text)).toMatchObject({
      ...POSITION,
      name: 'Rock & reef',
      note: 'Ebb only',
      createdAt: Date.parse('2020-09-30T07:52:39Z'),
    });
  });

  it('takes an empty name from the description', async () => {
    expect(await readFirstWaypoint(createWaypoint('<name></name><desc>001</desc>'))).toMatchObject({
      name: '001',
      note: '',
    });
  });

  it('shortens a long name and keeps it in the note', async () => {
    const name = 'Wreck '.repeat(15).trim();
    expect(
      await readFirstWaypoint(createWaypoint(`<name>${name}</name><desc>Deep</desc>`)),
    ).toMatchObject({
      name: `${name.slice(0, 59)}…`,
      note: `${name}\nDeep`,
    });
  });

  it('lists a point without a valid position by its line', async () => {
    const { problems } = await readWaypointFile(createGpx('<wpt lat="95" lon="10"/>'));
    expect(problems).toEqual([
      { line: 3, message: '“95, 10” isn’t a latitude and longitude.', isSkipped: true },
    ]);
  });

  it('does not expand an entity that it does not define', async () => {
    const text = `<!DOCTYPE gpx SYSTEM "gpx.dtd"><gpx><wpt lat="1" lon="2"><name>&spot;</name></wpt></gpx>`;
    expect((await readFirstWaypoint(text)).name).toBe('&spot;');
  });
});

describe('KML', () => {
  it('turns an HTML description into text', async () => {
    const description =
      '<description><![CDATA[<img src="a"><b>Ebb</b>&nbsp;only<br>12 m]]></description>';
    expect(
      await readFirstWaypoint(createKml(`<name>Reef</name>${description}${POINT}`)),
    ).toMatchObject({
      ...POSITION,
      note: 'Ebb only\n12 m',
    });
  });

  it('takes an empty name from the attribute table', async () => {
    const data =
      '<ExtendedData><SchemaData><SimpleData name="REEF_NAME">Two Mile</SimpleData></SchemaData></ExtendedData>';
    expect((await readFirstWaypoint(createKml(data + POINT))).name).toBe('Two Mile');
  });

  it.each([
    ['<name>Reef</name>', 'The place has no position.'],
    [POINT.replaceAll('.', ','), '“-79,8946,32,7712,0” isn’t a longitude and latitude.'],
  ])('lists the unreadable placemark %s', async (content, message) => {
    const { problems } = await readWaypointFile(createKml(content));
    expect(problems).toEqual([{ line: 1, message, isSkipped: true }]);
  });

  it('is read from a KMZ file', async () => {
    const archive = createZip({
      'doc.kml': createKml(`<name>Reef</name>${POINT}`),
      'images/a.png': '',
    });
    expect((await readFirstWaypoint(archive)).name).toBe('Reef');
  });
});

describe('waypoint CSV', () => {
  it.each([
    ['Name,Longitude WGS84,Latitude WGS84', 'Jetty,-79.8946,32.7712'],
    ['Name,Lat,Long', 'Jetty,32° 46.272′ N,79° 53.676′ W'],
    ['Name,GPS', 'Jetty,"32.7712, -79.8946"'],
    ['WKT,name', '"POINT (-79.8946 32.7712)",Jetty'],
    ['Name,Lat Deg,Lat Min,Long Deg,Long Min', 'Jetty,32,46.272,-79,53.676'],
    ['Name,Lat Deg,Lat Min,NS,Long Deg,Long Min,EW', 'Jetty,32,46.272,N,79,53.676,W'],
  ])('reads the position under %s', async (header, row) => {
    expect(await readFirstWaypoint(`${header}\n${row}`)).toMatchObject({
      name: 'Jetty',
      lat: expect.closeTo(POSITION.lat, 6),
      lon: expect.closeTo(POSITION.lon, 6),
    });
  });

  it('applies the answered hemispheres to unsigned positions', async () => {
    const { waypoints } = await readWaypointFile('Name,Lat,Long\nJetty,32 46.272,79 53.676', {
      hemispheres: 'NW',
    });
    expect(waypoints[0].lon).toBeCloseTo(POSITION.lon, 6);
  });

  it('keeps the first row of a file without a header', async () => {
    expect((await openTable('-79.89,32.77,Jetty\n-79.9,32.8,Reef')).rows).toHaveLength(2);
  });
});

describe('a refused file', () => {
  it.each([
    ['only_tracks', createGpx('<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>')],
    ['only_routes', createGpx('<rte><rtept lat="1" lon="2"/></rte>')],
    ['only_shapes', createGpx('<rte/><trk/>')],
    ['only_polygons', createKml('<MultiGeometry><Polygon/></MultiGeometry>')],
    ['only_link', '<kml><Document><NetworkLink/></Document></kml>'],
    ['no_waypoints', createGpx('')],
    ['xml_damaged', createWaypoint('<name>Reef</name>').slice(0, -20)],
    ['xml_damaged', `<gpx>${'<a>'.repeat(300)}`],
    ['xml_entities', '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>'],
    ['unknown_format', '<html><body>Sign in</body></html>'],
    ['empty_file', ' \n'],
    ['no_rows', 'Date,Species\n'],
    ['not_utf8', Buffer.from('\ufeffDatum\tArt\n2023\tHecht', 'utf16le')],
    ['workbook', createZip({ 'xl/workbook.xml': '' })],
    ['archive_unknown', createZip({ 'journal.json': '{}' })],
    ['archive_ambiguous', createZip({ 'a.csv': 'a', 'b.csv': 'b' })],
    ['archive_damaged', createZip({ 'doc.kml': createKml(POINT) }).slice(0, -30)],
  ])('has the code %s', async (code, content) => {
    await expect(openFile(content)).rejects.toMatchObject({ code });
  });

  it.each([
    ['marks.USR', 'plotter_format'],
    ['000.hwr', 'plotter_format'],
    ['log.xls', 'workbook'],
  ])('named %s has the code %s', async (name, code) => {
    await expect(openFile('data', name)).rejects.toMatchObject({ code });
  });

  it('has more rows than the limit', async () => {
    const text = `Date,Species\n${'1,a\n'.repeat(MAX_ROW_COUNT + 1)}`;
    await expect(openFile(text)).rejects.toMatchObject({ code: 'too_many_rows' });
  });

  it('is refused for its size without being read', async () => {
    const readBytes = jest.fn((_offset: number, length: number) => new Uint8Array(length));
    const file = { name: 'log.csv', size: MAX_TEXT_BYTES + 1, readBytes };
    await readImportFile(file, 0, ignoreProgress).catch(() => {});
    expect(readBytes.mock.calls).toEqual([[0, 4]]);
  });

  it.each([
    ['declares too large a size', MAX_TEXT_BYTES + 1, 'file_too_large'],
    ['unpacks to more than it declares', 100, 'archive_damaged'],
  ])('is a ZIP file that %s', async (_description, declaredSize, code) => {
    const archive = Buffer.from(createZip({ 'doc.kml': ' '.repeat(100_000) }));
    archive.writeUInt32LE(declaredSize, archive.indexOf('PK\x01\x02') + 24);
    await expect(openFile(archive)).rejects.toMatchObject({ code });
  });
});
