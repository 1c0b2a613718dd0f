import { createElement, useImperativeHandle, useState } from 'react';

export const PDF_BODY = '%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n';
const DOCX_BODY = 'PK\x03\x04word/document.xmlPK\x05\x06';
export const NEW_VERSION = { contentHash: 'hash-2', changedAt: '2027-02-28T01:10:00.000Z' };

/** Stores bodies as Latin-1 strings in the in-memory file storage. */
function createTestDocumentFiles({ fileStorage, device }) {
  const documentFiles = {
    requestedUrls: [] as string[],
    sharedFiles: [],
    freeSpaceBytes: 1_000_000_000,
    /** Replace it to change what the sites answer. It receives the URL and `{ path, onProgress }`. */
    handleRequest: async (url) => (url.endsWith('.docx') ? DOCX_BODY : PDF_BODY),

    async downloadFile(url, path, { signal, onProgress }) {
      if (signal.aborted || !device.isOnline) throw new Error(`Request for ${url} was not sent`);
      documentFiles.requestedUrls.push(url);
      const body = await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error(`Request for ${url} was aborted`)));
        documentFiles.handleRequest(url, { path, onProgress }).then(resolve, reject);
      });
      await fileStorage.writeText(path, body);
    },

    async readFileSample(path, headBytes, tailBytes) {
      const bytes = Buffer.from(await fileStorage.readText(path), 'latin1');
      return {
        head: bytes.subarray(0, headBytes),
        tail: bytes.subarray(-tailBytes),
        sizeBytes: bytes.length,
      };
    },

    getFreeSpaceBytes: () => documentFiles.freeSpaceBytes,
    shareFile: async (path, options) => void documentFiles.sharedFiles.push({ path, ...options }),
  };
  return documentFiles;
}

/** A host element with the view's props and the `pageNumber` that it was told to show. */
function TestPdfView({ ref, ...props }) {
  const [pageNumber, setPageNumber] = useState(props.initialPageNumber);
  useImperativeHandle(ref, () => ({ goToPage: setPageNumber }));
  return createElement('PdfView', { testID: 'pdf-view', pageNumber, ...props });
}

export function createTestLibraryServices(coreServices) {
  return { documentFiles: createTestDocumentFiles(coreServices), PdfView: TestPdfView };
}

/** Puts `document` on the fake server with `pages` as its text. Returns the record with matching counts. */
export function publishDocument({ catalogApi }, document, pages = ['MADDE 1 - Amaç'], revisions = []) {
  const { id, contentHash } = document;
  const chunkPages = pages.map((text, index) => ({ pageNumber: index + 1, text })).filter(({ text }) => text);
  catalogApi.textChunks[id] = chunkPages.length > 0 ? [{ index: 0, contentHash, pages: chunkPages }] : [];
  catalogApi.revisions[id] = revisions;
  const record = { ...document, pageCount: pages.length, textChunkCount: catalogApi.textChunks[id].length };
  catalogApi.publishRecords('documents', [record]);
  return record;
}

/** Makes every request write a partial file, report `receivedBytes` and wait. Returns the functions that finish them. */
export function stallRequests({ documentFiles, fileStorage }, receivedBytes = 0) {
  const finishCallbacks = [];
  documentFiles.handleRequest = (_url, { path, onProgress }) => {
    fileStorage.files.set(path, '%PDF-1.7\n');
    onProgress(receivedBytes);
    return new Promise((resolve) => finishCallbacks.push(() => resolve(PDF_BODY)));
  };
  return finishCallbacks;
}

export function failRequests({ documentFiles }) {
  documentFiles.handleRequest = (url) => Promise.reject(new Error(`Response from ${url} has status=503`));
}

export function answerRequests({ documentFiles }, body = PDF_BODY) {
  documentFiles.handleRequest = async () => body;
}

export function buildRevision(overrides = {}) {
  return {
    id: 'revision-2',
    contentHash: 'hash-2',
    detectedAt: '2027-02-28T01:10:00.000Z',
    previousVersionAt: '2026-09-03T01:10:00.000Z',
    changeSummary: { addedCount: 0, removedCount: 0, changedCount: 1 },
    changes: [
      {
        type: 'changed',
        label: 'Madde 9',
        heading: 'Aday hakemlik',
        pageNumber: 2,
        segments: [
          { type: 'unchanged', text: 'Yaş sınırı ' },
          { type: 'removed', text: '30 ' },
          { type: 'added', text: '35' },
        ],
      },
    ],
    omittedChangeCount: 0,
    ...overrides,
  };
}
