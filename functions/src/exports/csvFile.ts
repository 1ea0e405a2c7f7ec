import type { DayRange } from '@tallystar/domain';
import { stringify } from 'csv-stringify/sync';
import type { Row } from './dataset';

/** Letters and digits of any script, with their combining marks. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** A name that every file system accepts. */
export function buildFileName(
  groupName: string,
  fileLabel: string,
  { firstDay, lastDay }: DayRange,
): string {
  const words = groupName.match(WORD_PATTERN) ?? ['Tallystar'];
  return `${[...words, fileLabel, firstDay, 'to', lastDay].join('-')}.csv`;
}

/** `header` is null on every page but the first. Without the byte order mark, Excel misreads UTF-8. */
export function formatCsv(header: string[] | null, rows: Row[]): string {
  return stringify(header ? [header, ...rows] : rows, {
    bom: header !== null,
    record_delimiter: 'windows',
    // Prefixes an apostrophe to text that a spreadsheet would evaluate. Numbers stay numbers.
    escape_formulas: true,
    // Some locales split on semicolons, and a line break need not equal the record delimiter.
    quoted_match: /[;\t\r\n]/,
  });
}
