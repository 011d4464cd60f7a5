import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { formatDecimalPesos } from '../domain/money.ts';

/** A string is untrusted text, which is escaped so that a spreadsheet cannot evaluate it. */
type CsvCell = string | null | { unescapedValue: string };

export interface CsvFile {
  fileName: string;
  content: string;
}

export function toPesosCell(amountMxn: number): CsvCell {
  return { unescapedValue: formatDecimalPesos(amountMxn) };
}

/** Excel reads bare digits as a number, dropping leading zeros and every digit after the 15th. */
export function toDigitsCell(digits: string): CsvCell {
  return { unescapedValue: `="${digits.replace(/\D/g, '')}"` };
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function renderCsv(rows: CsvCell[][]): string {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
    cast: { object: (cell) => ({ value: String(cell.unescapedValue), escape_formulas: false }) },
  });
}

export function sendCsv(response: Response, file: CsvFile): void {
  response.attachment(file.fileName).send(file.content);
}
