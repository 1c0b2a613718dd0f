import type { FileStorage } from '../../services/storage/FileStorage';

const CACHE_NAME = 'files';

/** The preview keeps the phone's files in Cache Storage, which survives a reload. */
export async function readBlob(path: string): Promise<Blob> {
  const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`No file at path=${path}`);
  return response.blob();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${path}`, new Response(blob));
}

export const browserFileStorage: FileStorage = {
  readText: async (path) => (await readBlob(path)).text(),
  writeText: (path, text) => writeBlob(path, new Blob([text])),

  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${path}`);
  },

  async listFiles(directoryPath) {
    const cache = await caches.open(CACHE_NAME);
    const paths = (await cache.keys())
      .map((request) => new URL(request.url).pathname.slice(1))
      .filter((path) => path.slice(0, path.lastIndexOf('/')) === directoryPath);
    return Promise.all(paths.map(async (path) => ({ path, sizeBytes: (await readBlob(path)).size })));
  },
};
