import { RowError, type WarnAboutRow } from './records';

const MAX_QUOTED_LENGTH = 40;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
/** Control characters other than tab and line feed, zero-width spaces and direction marks. */
const INVISIBLE_PATTERN = /[\0-\x08\x0b-\x1f\x7f\u200b\u200e\u200f\ufeff]/g;
/** What the decoder puts in place of bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\ufffd';

/** Trimmed and in NFC, without invisible characters or no-break spaces. */
export function cleanText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.trim();
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}

export function collapseWhiteSpace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** At most `maxLength` code points, ending in an ellipsis if anything was cut. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters = [...text.slice(0, 2 * maxLength + 1)];
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}

/** A value from the file, as a message quotes it. */
export function quoteValue(text: string): string {
  return `“${shortenText(collapseWhiteSpace(text), MAX_QUOTED_LENGTH)}”`;
}

export function createValueError(text: string, cause: string): RowError {
  return new RowError(`${quoteValue(text)} ${cause}`);
}

/** Joins the distinct, non-empty `lines` into a note of at most `maxLength` code points. */
export function joinNote(lines: string[], maxLength: number, warn: WarnAboutRow): string {
  const note = [...new Set(lines)].filter((line) => line !== '').join('\n');
  const shortNote = shortenText(note, maxLength);
  if (shortNote !== note) warn(`The note is cut to its first ${maxLength} characters.`);
  return shortNote;
}

export function warnAboutEncoding(texts: string[], warn: WarnAboutRow): void {
  const damagedText = texts.find((text) => text.includes(REPLACEMENT_CHARACTER));
  if (damagedText === undefined) return;
  warn(`${quoteValue(damagedText)} has letters that can’t be read. Save the file as UTF-8.`);
}
