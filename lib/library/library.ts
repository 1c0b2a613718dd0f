import type { CoreModel } from '../coreModel';
import type { LibraryServices } from '../../services/library/LibraryServices';
export async function loadLibrary(_core: CoreModel, _services: LibraryServices) {
  return { getDownloadsSizeBytes: async () => 0, clearDownloads: async () => {} };
}
