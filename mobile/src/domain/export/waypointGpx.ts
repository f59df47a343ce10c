/** Waypoints as GPX 1.1, which chartplotters and map apps read. */
import { wrapLongitude } from '../geo/geo';
import type { ImportedWaypoint } from '../import/records';

export const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Creel" xmlns="http://www.topografix.com/GPX/1/1">
`;
export const GPX_END = '</gpx>\n';

/** XML 1.0 cannot hold these, not even as character references. */
const FORBIDDEN_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_PATTERN, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** The schema fixes the order of the elements, and allows no exponent and no longitude of 180. */
export function formatGpxWaypoint({ name, note, lat, lon, createdAt }: ImportedWaypoint): string {
  const lines = [
    `  <wpt lat="${lat.toFixed(9)}" lon="${wrapLongitude(lon).toFixed(9)}">`,
    `    <time>${new Date(createdAt).toISOString().slice(0, 19)}Z</time>`,
    `    <name>${escapeXml(name)}</name>`,
    ...(note === '' ? [] : [`    <desc>${escapeXml(note)}</desc>`]),
    '  </wpt>',
  ];
  return `${lines.join('\n')}\n`;
}
