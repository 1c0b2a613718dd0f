import { utils, write } from '@e965/xlsx';

export type SpreadsheetCell = string | number | Date;

interface SpreadsheetOptions {
  rows: SpreadsheetCell[][];
  format: 'xlsx' | 'xls';
  /** Cell ranges in A1 notation, such as "A3:A6". */
  merges?: string[];
}

export function createSpreadsheet({ rows, format, merges = [] }: SpreadsheetOptions): Buffer {
  const sheet = utils.aoa_to_sheet(rows, { dateNF: 'dd/mm/yyyy' });
  sheet['!merges'] = merges.map((range) => utils.decode_range(range));
  return write(utils.book_new(sheet, 'Sayfa1'), { type: 'buffer', bookType: format }) as Buffer;
}
