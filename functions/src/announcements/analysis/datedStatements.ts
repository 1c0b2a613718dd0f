import { foldAligned } from '../../text/alignedFolding';
import { findDateMentions } from '../../text/dateMentions';
import { splitSentences } from '../../text/sentences';

const MAX_LABEL_LENGTH = 60;
const DATE_LABEL = /\b(?:tarih|son\b|baslangic|baslama|bitis|basvuru|muracaat|kayit|odeme|teslim)/;

function hasDate(text: string): boolean {
  return findDateMentions(text).length > 0;
}

function isDateLabel(text: string | undefined): text is string {
  if (!text || text.length > MAX_LABEL_LENGTH || /[.!]$/.test(text)) return false;
  return DATE_LABEL.test(foldAligned(text)) && !hasDate(text);
}

function addLabels(labels: string[], value: string): string[] {
  const label = labels.map((text) => text.replace(/ ?:$/, '')).join(', ');
  return splitSentences(label ? `${label}: ${value.replace(/^: ?/, '')}` : value);
}

function getCellStatements(cells: string[], headerCells: string[]): string[] {
  let rowLabel: string | undefined;
  return cells.flatMap((cell, index) => {
    if (!hasDate(cell)) {
      if (/\p{L}/u.test(cell)) rowLabel = cell;
      return [];
    }
    // In a table of label and value pairs, the cell above is another value.
    const isPair = /tarih|\bson /.test(foldAligned(rowLabel ?? ''));
    const columnLabel = !isPair && headerCells.length === cells.length ? headerCells[index] : undefined;
    return addLabels([rowLabel, columnLabel].filter(isDateLabel), cell);
  });
}

/**
 * Returns the sentences of every paragraph that holds a date. A date in a table cell, or at the start of its
 * line, becomes "label: date" with the label that stands beside or above it.
 */
export function getDatedStatements(paragraphs: string[]): string[] {
  let headerCells: string[] = [];
  return paragraphs.flatMap((paragraph, index) => {
    const cells = paragraph.split('\t').map((cell) => cell.trim());
    const [firstMention] = findDateMentions(paragraph);
    if (!firstMention) {
      headerCells = cells;
      return [];
    }
    if (cells.length > 1) return getCellStatements(cells, headerCells);
    const startsWithDate = !/\p{L}/u.test(paragraph.slice(0, firstMention.startIndex));
    return addLabels(startsWithDate ? [paragraphs[index - 1]].filter(isDateLabel) : [], paragraph);
  });
}
