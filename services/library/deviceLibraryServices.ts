import { expoDocumentFileService } from './expoDocumentFileService';
import type { LibraryServices } from './LibraryServices';
import { NativePdfView } from './NativePdfView';

export function createDeviceLibraryServices(): LibraryServices {
  return { documentFiles: expoDocumentFileService, PdfView: NativePdfView };
}
