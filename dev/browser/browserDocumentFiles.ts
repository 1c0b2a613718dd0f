import type { DocumentFileService, DownloadOptions } from '../../services/library/DocumentFileService';
import { showDialog } from '../client/dialogs';
import { readBlob, writeBlob } from './browserFileStorage';
import { getPreviewSetting } from './previewSettings';

const STALLED_PROGRESS = 0.62;

/** `preview.downloads` is `failing`, `diskFull`, `errorPage` or `stalled`. */
async function fetchBlob(url: string, { signal, onProgress }: DownloadOptions): Promise<Blob> {
  const fault = getPreviewSetting('downloads');
  if (fault === 'failing' || fault === 'diskFull') throw new Error(`Simulated fault=${fault} for ${url}`);
  if (fault === 'errorPage') return new Blob(['<h1>Bakımdayız</h1>']);

  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok) throw new Error(`Response from ${url} has status=${response.status}`);
  const blob = await response.blob();
  onProgress(fault === 'stalled' ? blob.size * STALLED_PROGRESS : blob.size);
  if (fault === 'stalled') await new Promise((resolve) => signal.addEventListener('abort', resolve));
  signal.throwIfAborted();
  return blob;
}

export const browserDocumentFiles: DocumentFileService = {
  downloadFile: async (url, path, options) => writeBlob(path, await fetchBlob(url, options)),

  async readFileSample(path, headBytes, tailBytes) {
    const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
    return { head: bytes.subarray(0, headBytes), tail: bytes.subarray(-tailBytes), sizeBytes: bytes.length };
  },

  getFreeSpaceBytes: () => (getPreviewSetting('downloads') === 'diskFull' ? 0 : Infinity),

  shareFile: (_path, { fileName }) =>
    showDialog({ icon: 'document-attach', title: 'Paylaşım menüsü', message: fileName }, [
      { label: 'Tamam', value: undefined },
    ]),
};
