import { groupBy } from '../../groupBy';
import { foldAligned } from '../../text/alignedFolding';
import { findMaximum } from '../findMaximum';
import type { Column, ColumnRole } from './header';
import type { ParsedRow } from './rowCells';
import { EVENT_WORD, OTHER_PLACE, TOWN } from './vocabulary';

export interface NamedRow extends ParsedRow {
  name?: string;
  place?: string;
}

/** Length counts up to this limit, so that a column of notes does not win by length alone. */
const MAX_SCORED_NAME_LENGTH = 40;
const EVENT_WORD_SCORE = 40;
const MAX_PLACE_LENGTH = 60;

function scorePlace(text: string): number {
  const foldedText = foldAligned(text);
  if (text.length > MAX_PLACE_LENGTH || EVENT_WORD.test(foldedText)) return 0;
  if (TOWN.test(foldedText)) return 3;
  return OTHER_PLACE.test(foldedText) ? 1 : 0;
}

function scoreName(text: string): number {
  const lengthScore = Math.min(text.length, MAX_SCORED_NAME_LENGTH);
  return EVENT_WORD.test(foldAligned(text))
    ? lengthScore + EVENT_WORD_SCORE
    : lengthScore / (1 + scorePlace(text));
}

/** Scores each distinct text once: a column of types ("Kamp", "Yarışma") repeats a few, and names differ. */
function findBestIndex(
  indexes: number[],
  getTexts: (index: number) => (string | undefined)[],
  getScore: (text: string) => number,
): number | undefined {
  const scores = indexes.map((index) => ({
    index,
    score: [...new Set(getTexts(index))].reduce((sum, text) => sum + (text ? getScore(text) : 0), 0),
  }));
  return findMaximum(
    scores.filter(({ score }) => score > 0),
    ({ score }) => score,
  )?.index;
}

/** Returns the columns that are labelled with `role`, or else every column that is still free. */
function getCandidateIndexes(role: ColumnRole, columns: Column[], columnCount: number): number[] {
  const indexes = [...Array(columnCount).keys()];
  const labelledIndexes = indexes.filter((index) => columns[index]?.role === role);
  return labelledIndexes.length > 0
    ? labelledIndexes
    : indexes.filter((index) => !['name', 'place'].includes(columns[index]?.role ?? ''));
}

function getDateIndex({ dates }: ParsedRow): number {
  return dates[0]?.columnIndex ?? 0;
}

/** `rows` have the same columns. */
function findTextIndexes(rows: ParsedRow[], columns: Column[]) {
  const columnCount = rows[0]?.texts.length ?? 0;
  const getTexts = (index: number) => rows.map(({ texts }) => texts[index]);
  const nameIndex = findBestIndex(getCandidateIndexes('name', columns, columnCount), getTexts, scoreName);
  const placeIndexes = getCandidateIndexes('place', columns, columnCount).filter(
    (index) => index !== nameIndex,
  );
  const labelledPlaceIndex = placeIndexes.find((index) => columns[index]?.role === 'place');
  return { nameIndex, placeIndex: findBestIndex(placeIndexes, getTexts, scorePlace) ?? labelledPlaceIndex };
}

/**
 * Finds each row's name and place by the header, and by the content of the columns where the header leaves a
 * choice. Pages omit empty cells, so rows without a header are compared with rows of the same shape.
 */
export function addNamesAndPlaces(rows: ParsedRow[], columns: Column[]): NamedRow[] {
  const getShape = (row: ParsedRow) => (columns.length > 0 ? '' : `${row.texts.length}:${getDateIndex(row)}`);
  const indexesByShape = new Map(
    [...groupBy(rows, getShape)].map(([shape, shapeRows]) => [shape, findTextIndexes(shapeRows, columns)]),
  );
  // A shape with only unknown towns has its place at the same distance from the date as the other rows.
  const [placeOffset] = rows.flatMap((row) => {
    const placeIndex = indexesByShape.get(getShape(row))?.placeIndex;
    return placeIndex === undefined ? [] : [placeIndex - getDateIndex(row)];
  });
  return rows.map((row) => {
    const { nameIndex = -1, placeIndex = placeOffset ? getDateIndex(row) + placeOffset : -1 } =
      indexesByShape.get(getShape(row)) ?? {};
    const place = placeIndex === nameIndex ? undefined : row.texts[placeIndex];
    return { ...row, name: row.texts[nameIndex] || undefined, place: place || undefined };
  });
}
