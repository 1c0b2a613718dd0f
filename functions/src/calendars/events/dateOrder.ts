import type { Table } from '../tables/table';

const SLASH_DATE = /\b(\d\d?)\/(\d\d?)(?=\/(?:20)?\d\d\b)/g;
const MONTH_COUNT = 12;

/**
 * Excel with English settings prints "4/24/2027". A table whose dates can only be month first is rewritten day
 * first, so that "5/3/2027" in the same table is 3 May.
 */
export function normalizeDateOrder(table: Table): Table {
  const dates = [...table.rows.join('\n').matchAll(SLASH_DATE)];
  const isMonthFirst =
    dates.every(([, first]) => Number(first) <= MONTH_COUNT) &&
    dates.some(([, , second]) => Number(second) > MONTH_COUNT);
  if (!isMonthFirst) return table;
  return {
    ...table,
    rows: table.rows.map((cells) => cells.map((cell) => cell.replace(SLASH_DATE, '$2/$1'))),
  };
}
