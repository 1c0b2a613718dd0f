import type { LibraryServices } from '../../services/library/LibraryServices';
import { browserDocumentFiles } from './browserDocumentFiles';
import { BrowserPdfView } from './BrowserPdfView';

export function createBrowserLibraryServices(): LibraryServices {
  return { documentFiles: browserDocumentFiles, PdfView: BrowserPdfView };
}
