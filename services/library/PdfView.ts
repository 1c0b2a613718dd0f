import type { Ref } from 'react';

export interface PageNavigator {
  goToPage(pageNumber: number): void;
}

export interface PdfViewProps {
  ref: Ref<PageNavigator>;
  /** A relative path of `FileStorage`. */
  path: string;
  /** Read once, on mount. */
  initialPageNumber: number;
  backgroundColor: string;
  onPageChange: (pageNumber: number) => void;
  onLoad: (pageCount: number) => void;
  onLinkPress: (url: string) => void;
  onError: (error: unknown) => void;
}
