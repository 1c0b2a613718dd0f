import type { TFunction } from 'i18next';
import type { DownloadState } from './downloadQueue';

export function describeDownload(t: TFunction, state: DownloadState): string {
  switch (state.status) {
    case 'queued':
      return t('library.download.queued');
    case 'downloading':
      return t('library.download.progress', { percent: Math.round(state.progress * 100) });
    case 'failed':
      return t(state.failure === 'offline' ? 'library.download.offline' : 'library.download.failed');
  }
}
