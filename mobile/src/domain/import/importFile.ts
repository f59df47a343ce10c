/** Decides what a file is by its content, and opens it with the reader for that format. */

import type { ReportProgress } from '../progress';
import { type Backup, isBackupLog, readBackup } from './backup';
import { type CsvTable, parseCsvTable } from './csv/table';
import { ImportError, type ImportErrorCode, MAX_TEXT_BYTES } from './importError';
import { readXmlWaypoints, type XmlWaypointReading } from './xmlWaypoints';
import { type ByteSource, isZipArchive, listZipEntries, readZipEntry } from './zipArchive';

export type ImportFile =
  | { format: 'csv'; table: CsvTable }
  | { format: 'xml'; reading: XmlWaypointReading }
  | { format: 'backup'; backup: Backup };

const REFUSED_EXTENSIONS: [RegExp, ImportErrorCode][] = [
  [/\.(xls[xmb]?|ods|numbers)$/i, 'workbook'],
  [/\.(usr|hwr|ht|adm|gdb|gpi|fit|fsh|rwf|sl[23g]|tzd|nob)$/i, 'plotter_format'],
  [/\.(json|geojson|pdf|docx?|shp|jpe?g|png|heic)$/i, 'unknown_format'],
];
const WORKBOOK_ENTRY_PATTERN = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
const TEXT_ENTRY_PATTERN = /\.(csv|tsv|gpx|kml)$/i;

/** Drops a byte-order mark. The readers warn about each row with bytes that are not UTF-8. */
function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

async function readTexts(
  texts: string[],
  now: number,
  reportProgress: ReportProgress,
): Promise<ImportFile> {
  const firstCharacter = /\S/.exec(texts[0])?.[0];
  if (firstCharacter === undefined) throw new ImportError('empty_file');
  if (firstCharacter !== '<') return { format: 'csv', table: parseCsvTable(texts[0]) };
  return { format: 'xml', reading: await readXmlWaypoints(texts, now, reportProgress) };
}

/** A backup, a KMZ file, or a download that holds one text file, as iNaturalist's does. */
async function readArchive(
  source: ByteSource,
  now: number,
  reportProgress: ReportProgress,
): Promise<ImportFile> {
  const entries = listZipEntries(source).filter(({ name }) => !name.startsWith('__MACOSX/'));
  if (entries.some(isBackupLog)) {
    return { format: 'backup', backup: await readBackup(source, entries, reportProgress) };
  }
  if (entries.some(({ name }) => WORKBOOK_ENTRY_PATTERN.test(name))) {
    throw new ImportError('workbook');
  }
  const textEntries = entries.filter(({ name }) => TEXT_ENTRY_PATTERN.test(name));
  if (textEntries.length === 0) throw new ImportError('archive_unknown');
  if (textEntries.length > 1 && textEntries.some(({ name }) => !/\.kml$/i.test(name))) {
    throw new ImportError('archive_ambiguous');
  }
  const totalSize = textEntries.reduce((sum, { size }) => sum + size, 0);
  if (totalSize > MAX_TEXT_BYTES) throw new ImportError('file_too_large');
  const texts = textEntries.map((entry) => decodeText(readZipEntry(source, entry, MAX_TEXT_BYTES)));
  return readTexts(texts, now, reportProgress);
}

/** @throws ImportError if the file holds nothing that can be imported, or exceeds a limit. */
export async function readImportFile(
  file: ByteSource & { name: string },
  now: number,
  reportProgress: ReportProgress,
): Promise<ImportFile> {
  const refusal = REFUSED_EXTENSIONS.find(([pattern]) => pattern.test(file.name));
  if (refusal) throw new ImportError(refusal[1]);
  if (isZipArchive(file)) return readArchive(file, now, reportProgress);
  if (file.size > MAX_TEXT_BYTES) throw new ImportError('file_too_large');
  return readTexts([decodeText(file.readBytes(0, file.size))], now, reportProgress);
}
