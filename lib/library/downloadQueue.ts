import { createStore } from 'zustand/vanilla';
import type { DownloadFailure } from './downloadError';
import { replaceEntry } from './recordEntries';

export const MAX_CONCURRENT_DOWNLOADS = 3;

export type DownloadState =
  | { status: 'queued' }
  | { status: 'downloading'; progress: number }
  | { status: 'failed'; failure: DownloadFailure };

export interface DownloadContext {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  reportProgress: (progress: number) => void;
}

/** Resolves to the cause of a failure, or to `undefined` after a success or an abort. */
export type RunDownload = (
  documentId: string,
  context: DownloadContext,
) => Promise<DownloadFailure | undefined>;

export function isDownloadPending(state: DownloadState | undefined): boolean {
  return state !== undefined && state.status !== 'failed';
}

/** `store` is keyed by document id. A finished or cancelled download has no entry. */
export function createDownloadQueue(runDownload: RunDownload) {
  const { setState, ...store } = createStore<Record<string, DownloadState>>(() => ({}));
  const queuedIds = new Set<string>();
  const activeControllers = new Map<string, AbortController>();

  function setDownloadState(documentId: string, state: DownloadState | undefined): void {
    setState(replaceEntry(store.getState(), documentId, state), true);
  }

  function startQueuedDownloads(): void {
    for (const documentId of queuedIds) {
      if (activeControllers.size >= MAX_CONCURRENT_DOWNLOADS) return;
      startDownload(documentId);
    }
  }

  /** Bypasses the queue and the concurrency limit, for the document that the user is waiting to read. */
  function startDownload(documentId: string): void {
    if (activeControllers.has(documentId)) return;
    const controller = new AbortController();
    const { signal } = controller;
    queuedIds.delete(documentId);
    activeControllers.set(documentId, controller);

    function reportProgress(progress: number): void {
      if (activeControllers.get(documentId) !== controller) return;
      setDownloadState(documentId, { status: 'downloading', progress });
    }

    reportProgress(0);
    void runDownload(documentId, { signal, reportProgress }).then((failure) => {
      if (signal.aborted) return;
      activeControllers.delete(documentId);
      setDownloadState(documentId, failure && { status: 'failed', failure });
      startQueuedDownloads();
    });
  }

  function enqueueDownloads(documentIds: readonly string[]): void {
    for (const documentId of documentIds) {
      if (activeControllers.has(documentId)) continue;
      queuedIds.add(documentId);
      setDownloadState(documentId, { status: 'queued' });
    }
    startQueuedDownloads();
  }

  function cancelDownloads(documentIds: readonly string[]): void {
    for (const documentId of documentIds) {
      activeControllers.get(documentId)?.abort();
      activeControllers.delete(documentId);
      queuedIds.delete(documentId);
      setDownloadState(documentId, undefined);
    }
    startQueuedDownloads();
  }

  function retryOfflineFailures(): void {
    enqueueDownloads(
      Object.entries(store.getState())
        .filter(([, state]) => state.status === 'failed' && state.failure === 'offline')
        .map(([documentId]) => documentId),
    );
  }

  return { store, startDownload, enqueueDownloads, cancelDownloads, retryOfflineFailures };
}
