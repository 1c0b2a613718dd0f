const HTML_ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

export interface Link {
  path: string;
  text: string;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ESCAPES[character] ?? character);
}

export function renderLink({ path, text }: Link): string {
  return `<a href="${escapeHtml(path)}">${escapeHtml(text)}</a>`;
}

export function renderLinkList(links: readonly Link[]): string {
  return `<ul>${links.map((link) => `<li>${renderLink(link)}</li>`).join('\n')}</ul>`;
}

/** A row with one cell spans all columns. */
export function renderTable(rows: readonly (readonly string[])[]): string {
  const columnCount = Math.max(...rows.map((row) => row.length));
  const renderedRows = rows.map((row) => {
    const attributes = row.length === 1 ? ` colspan="${columnCount}"` : '';
    return `<tr>${row.map((cell) => `<td${attributes}>${escapeHtml(cell)}</td>`).join('')}</tr>`;
  });
  return `<table class="tablo">${renderedRows.join('\n')}</table>`;
}
