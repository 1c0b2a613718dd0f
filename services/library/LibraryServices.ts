import type { ComponentType } from 'react';
import type { DocumentFileService } from './DocumentFileService';
import type { PdfViewProps } from './PdfView';

export interface LibraryServices {
  documentFiles: DocumentFileService;
  PdfView: ComponentType<PdfViewProps>;
}
