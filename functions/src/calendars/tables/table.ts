/** The common form of every file format. */
export interface Table {
  /** The headings above the table, or the sheet name. They can give the year or the month of the rows. */
  titleLines: string[];
  /** One line of text per cell. A merged cell is repeated in every position that it covers. */
  rows: string[][];
}

/** A merged or formatted range can reach the edge of a sheet. No programme has this many columns. */
export const MAX_COLUMN_COUNT = 64;
