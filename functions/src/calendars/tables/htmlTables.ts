import type { CheerioAPI } from 'cheerio';
import { isTag, type Element } from 'domhandler';
import { isInsideBoilerplate } from '../../html/boilerplate';
import { findClosest, isHeading, listElements } from '../../html/dom';
import { getInlineText } from '../../html/text';
import { MAX_COLUMN_COUNT, type Table } from './table';

const MAX_TITLE_LENGTH = 120;

function isTable({ name }: Element): boolean {
  return name === 'table';
}

function isCell({ name }: Element): boolean {
  return name === 'td' || name === 'th';
}

function parseSpan(attribute: string | undefined): number {
  return Math.max(1, Number.parseInt(attribute ?? '', 10) || 1);
}

/** A cell that holds a table is page layout. The inner table is read on its own. */
function getCellText(cell: Element): string {
  return listElements(cell.children).some(isTable) ? '' : getInlineText(cell);
}

function readRows(table: Element): string[][] {
  const rowElements = listElements(table.children, isCell).filter(({ name }) => name === 'tr');
  const rows = rowElements.map((): (string | undefined)[] => []);
  rowElements.forEach((rowElement, rowIndex) => {
    let columnIndex = 0;
    for (const cell of rowElement.children.filter(isTag).filter(isCell)) {
      while (rows[rowIndex]?.[columnIndex] !== undefined) columnIndex += 1;
      const endIndex = Math.min(columnIndex + parseSpan(cell.attribs.colspan), MAX_COLUMN_COUNT);
      if (columnIndex >= endIndex) break;
      const text = getCellText(cell);
      for (const row of rows.slice(rowIndex, rowIndex + parseSpan(cell.attribs.rowspan))) {
        for (let index = columnIndex; index < endIndex; index += 1) row[index] = text;
      }
    }
  });
  return rows.map((row) => Array.from(row, (cell) => cell ?? ''));
}

function isTitleElement(element: Element): boolean {
  return (
    isHeading(element) || element.name === 'title' || (element.name === 'p' && !findClosest(element, isTable))
  );
}

/** Returns the tables of the page's content, each titled by its caption and the short lines above it. */
export function readHtmlTables($: CheerioAPI): Table[] {
  // Federations strike out the old dates of a moved event, and the whole row of a cancelled one.
  $('s, del, strike').remove();
  const tables: Table[] = [];
  let titleLines: string[] = [];
  for (const element of listElements($.root().toArray())) {
    if (isTitleElement(element) && !isInsideBoilerplate(element))
      titleLines.push(getInlineText(element.children));
    if (!isTable(element) || isInsideBoilerplate(element)) continue;
    const lines = [...titleLines, getInlineText($(element).children('caption').toArray())];
    tables.push({
      titleLines: lines.filter((line) => line.length <= MAX_TITLE_LENGTH),
      rows: readRows(element),
    });
    titleLines = [];
  }
  return tables;
}
