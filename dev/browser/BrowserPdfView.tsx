import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type UIEvent } from 'react';
import { getDocument, type PDFPageProxy } from 'unpdf/pdfjs';
import type { PdfViewProps } from '../../services/library/PdfView';
import { readBlob } from './browserFileStorage';
import { getPreviewSetting } from './previewSettings';

const RENDER_SCALE = 1.6;
const PAGE_GAP = 10;

async function loadPages(path: string): Promise<PDFPageProxy[]> {
  if (getPreviewSetting('pdf') === 'unreadable') throw new Error(`Simulated unreadable file at path=${path}`);
  const data = await (await readBlob(path)).arrayBuffer();
  const pdf = await getDocument({ data, verbosity: 0 }).promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Draws its page when it first scrolls into view. */
function PageCanvas({ page, onError }: { page: PDFPageProxy; onError: PdfViewProps['onError'] }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const reportError = useEffectEvent(onError);
  const { width, height } = page.getViewport({ scale: RENDER_SCALE });

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
      observer.disconnect();
      page.render({ canvas, viewport: page.getViewport({ scale: RENDER_SCALE }) }).promise.then(
        () => setIsDrawn(true),
        (error: unknown) => reportError(error),
      );
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page]);

  return (
    <canvas
      ref={canvasRef}
      aria-busy={!isDrawn}
      width={width}
      height={height}
      style={{ display: 'block', width: '100%', marginBottom: PAGE_GAP, background: 'white' }}
    />
  );
}

function scrollToPage(container: HTMLElement | null, pageNumber: number): void {
  container?.scrollTo({ top: container.querySelectorAll('canvas')[pageNumber - 1]?.offsetTop });
}

/** Stands in for react-native-pdf, and draws the real pages with pdf.js. */
export function BrowserPdfView({
  ref,
  path,
  initialPageNumber,
  backgroundColor,
  onPageChange,
  onLoad,
  onError,
}: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const reportError = useEffectEvent(onError);
  const handleLoad = useEffectEvent((pageCount: number) => {
    onLoad(pageCount);
    scrollToPage(containerRef.current, initialPageNumber);
  });

  useImperativeHandle(ref, () => ({
    goToPage: (pageNumber) => scrollToPage(containerRef.current, pageNumber),
  }));
  useEffect(() => void loadPages(path).then(setPages, (error: unknown) => reportError(error)), [path]);
  useEffect(() => {
    if (pages.length > 0) handleLoad(pages.length);
  }, [pages]);

  function handleScroll({ currentTarget: container }: UIEvent<HTMLDivElement>): void {
    const centerOffset = container.scrollTop + container.clientHeight / 2;
    const canvases = Array.from(container.querySelectorAll('canvas'));
    onPageChange(canvases.filter(({ offsetTop }) => offsetTop <= centerOffset).length);
  }

  return (
    <div
      ref={containerRef}
      onScroll={handleScroll}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto', backgroundColor }}
    >
      {pages.map((page) => (
        <PageCanvas key={page.pageNumber} page={page} onError={onError} />
      ))}
    </div>
  );
}
