import type { DocumentFormat } from '../../domain/document';

export type ViewerTab = 'file' | 'text' | 'changes';

/** The first tab is the default. Only a PDF has pages to show; Word and HTML documents open as text. */
export function getViewerTabs(format: DocumentFormat): [ViewerTab, ...ViewerTab[]] {
  return format === 'pdf' ? ['file', 'text', 'changes'] : ['text', 'changes'];
}

/** Returns `undefined` unless `text` is a whole number from 1 to `pageCount`. */
export function parsePageNumber(text: string, pageCount: number): number | undefined {
  const pageNumber = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber : undefined;
}
