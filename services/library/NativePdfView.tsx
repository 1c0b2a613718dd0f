import { useImperativeHandle, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { getDeviceFile } from '../storage/deviceFileStorage';
import type { PdfViewProps } from './PdfView';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

export function NativePdfView({
  ref,
  path,
  initialPageNumber,
  backgroundColor,
  onPageChange,
  onLoad,
  onLinkPress,
  onError,
}: PdfViewProps) {
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the file whenever a native prop changes, so `page` stays constant and jumps use `setPage`.
  const [mountPageNumber] = useState(initialPageNumber);
  useImperativeHandle(ref, () => ({ goToPage: (pageNumber) => pdfRef.current?.setPage(pageNumber) }), []);

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri: getDeviceFile(path).uri }}
      page={mountPageNumber}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onPressLink={onLinkPress}
      onError={onError}
      style={{ flex: 1, backgroundColor }}
    />
  );
}
