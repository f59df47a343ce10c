/** Waypoints from GPX 1.0, GPX 1.1 and KML. */
import type { Coordinates } from '../geo/geo';
import { type ReportProgress, scaleProgress } from '../progress';
import { cleanText, createValueError } from './importedText';
import { ImportError, type ImportErrorCode, MAX_ROW_COUNT } from './importError';
import { readRow, RowError } from './records';
import { createWaypointBuilder, type SourcePoint, type WaypointReading } from './waypointRecords';
import { convertHtmlToText, findDescendants, visitXml, type XmlElement } from './xmlElements';

/** The elements that are not waypoints, with the refusal for a file that holds nothing else. */
const OTHER_CONTENT_CODES = new Map<string, ImportErrorCode>([
  ['trk', 'only_tracks'],
  ['track', 'only_tracks'],
  ['linestring', 'only_tracks'],
  ['rte', 'only_routes'],
  ['polygon', 'only_polygons'],
  ['networklink', 'only_link'],
]);
const HTML_PATTERN = /<(br|p|div|img|a|b|i|table|html|span|font|ul|h\d|strong)[\s/>]/i;
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

function getChildText(element: XmlElement, name: string): string {
  const text = element.children.find((child) => child.name === name)?.text ?? '';
  return cleanText(HTML_PATTERN.test(text) ? convertHtmlToText(text) : text);
}

function parseTime(text: string): number | null {
  return ISO_TIME_PATTERN.test(text) ? Date.parse(text) || null : null;
}

function parsePosition(latText = '', lonText = ''): Coordinates {
  if (latText.trim() === '' || lonText.trim() === '') {
    throw new RowError('The point has no position.');
  }
  // Some plotters write the decimal mark of their language.
  const [lat, lon] = [latText, lonText].map((text) => Number(text.replace(',', '.')));
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw createValueError(`${latText}, ${lonText}`, 'isn’t a latitude and longitude.');
}

function readGpxPoint(element: XmlElement): SourcePoint {
  const name = getChildText(element, 'name');
  // Many programs repeat the name as the description and the comment.
  const texts = new Set([getChildText(element, 'desc'), getChildText(element, 'cmt')]);
  return {
    ...parsePosition(element.attributes.lat, element.attributes.lon),
    name,
    description: [...texts].filter((text) => text !== '' && text !== name).join('\n'),
    createdAt: parseTime(getChildText(element, 'time')),
  };
}

/** The attribute table of a placemark that a GIS or a spreadsheet import produced. */
function listExtendedData(placemark: XmlElement): { label: string; value: string }[] {
  return [...findDescendants(placemark, 'data'), ...findDescendants(placemark, 'simpledata')]
    .map((data) => ({
      label: cleanText(data.attributes.name ?? ''),
      value: getChildText(data, 'value') || cleanText(data.text),
    }))
    .filter(({ label, value }) => value !== '' && !label.startsWith('gx_'));
}

function readKmlPoint(placemark: XmlElement, point: XmlElement): SourcePoint {
  const coordinatesText = getChildText(point, 'coordinates');
  const [lonText, latText, ...altitudeTexts] = coordinatesText.split(',');
  // Decimal commas would turn the longitude's fraction into the latitude.
  if (altitudeTexts.length > 1) {
    throw createValueError(coordinatesText, 'isn’t a longitude and latitude.');
  }
  const data = listExtendedData(placemark);
  const dataName = data.find(({ label }) => /name/i.test(label))?.value ?? '';
  const dataLines = data.map(({ label, value }) => `${label}: ${value}`);
  return {
    ...parsePosition(latText, lonText),
    name: getChildText(placemark, 'name') || dataName,
    description: getChildText(placemark, 'description') || dataLines.join('\n'),
    createdAt: parseTime(findDescendants(placemark, 'when')[0]?.text.trim() ?? ''),
  };
}

function hasGeometry(placemark: XmlElement): boolean {
  const names = ['point', ...OTHER_CONTENT_CODES.keys()];
  return names.some((name) => findDescendants(placemark, name).length > 0);
}

function getRefusalCode(contentCodes: Set<ImportErrorCode>): ImportErrorCode {
  if (contentCodes.size > 1) return 'only_shapes';
  return [...contentCodes][0] ?? 'no_waypoints';
}

export interface XmlWaypointReading extends WaypointReading {
  /** The number of tracks, routes, polygons and links, which are not imported. */
  otherContentCount: number;
}

/** `documents` has several items for a KMZ file with several layers. */
export async function readXmlWaypoints(
  documents: string[],
  now: number,
  reportProgress: ReportProgress,
): Promise<XmlWaypointReading> {
  const reading: XmlWaypointReading = { waypoints: [], problems: [], otherContentCount: 0 };
  const contentCodes = new Set<ImportErrorCode>();
  const buildWaypoint = createWaypointBuilder(now);
  let pointCount = 0;

  function addPoint(line: number, readPoint: () => SourcePoint) {
    pointCount += 1;
    if (pointCount > MAX_ROW_COUNT) throw new ImportError('too_many_rows');
    const waypoint = readRow(line, reading.problems, (warn) => buildWaypoint(readPoint(), warn));
    if (waypoint) reading.waypoints.push(waypoint);
  }

  function selectElement(name: string, depth: number): boolean {
    if (depth === 0 && name !== 'gpx' && name !== 'kml' && name !== 'document') {
      throw new ImportError(name === 'workbook' ? 'workbook' : 'unknown_format');
    }
    const contentCode = OTHER_CONTENT_CODES.get(name);
    if (contentCode) {
      contentCodes.add(contentCode);
      reading.otherContentCount += 1;
    }
    return name === 'wpt' || name === 'placemark';
  }

  function receiveElement(element: XmlElement) {
    if (element.name === 'wpt') return addPoint(element.line, () => readGpxPoint(element));
    for (const point of findDescendants(element, 'point')) {
      addPoint(element.line, () => readKmlPoint(element, point));
    }
    if (!hasGeometry(element)) {
      const hasAddress = findDescendants(element, 'address').length > 0;
      const message = `The place has ${hasAddress ? 'an address, but ' : ''}no position.`;
      reading.problems.push({ line: element.line, message, isSkipped: true });
    }
  }

  for (const [index, text] of documents.entries()) {
    const [start, end] = [index / documents.length, (index + 1) / documents.length];
    const visitor = { selectElement, receiveElement };
    await visitXml(text, visitor, scaleProgress(reportProgress, start, end));
  }
  if (reading.waypoints.length + reading.problems.length === 0) {
    throw new ImportError(getRefusalCode(contentCodes));
  }
  return reading;
}
