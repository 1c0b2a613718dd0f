import { afterEach, beforeEach, vi } from 'vitest';
import { loadCoreModel } from '../../../lib/coreModel';
import { loadLibrary } from '../../../lib/library/library';
import { publishDocument } from '../../support/libraryServices';
import { buildDocument } from '../../support/records';
import { createTestServices, setOnline } from '../../support/testServices';

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-02-01T09:00:00Z') });
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => void vi.useRealTimers());

export async function launchLibrary(services) {
  const core = await loadCoreModel(services);
  const library = await loadLibrary(core, services);
  await vi.runAllTimersAsync();
  return { core, library };
}

/** A phone that has synced one document and downloaded nothing. */
export async function setUpLibrary(overrides = {}, pages = undefined) {
  const services = createTestServices();
  const document = publishDocument(services, buildDocument(overrides), pages);
  const { core, library } = await launchLibrary(services);
  await core.runSync();

  return {
    services,
    core,
    library,
    document,
    getEntry: () => library.localDocuments.getState()[document.id],
    getDownloadState: () => library.downloads.store.getState()[document.id],
    listPaths: () => [...services.fileStorage.files.keys()].filter((path) => path.startsWith('downloads/')),

    async downloadDocument() {
      library.downloads.startDownload(document.id);
      await vi.runAllTimersAsync();
    },

    async syncVersion(changes, nextPages = undefined, revisions = undefined) {
      const record = publishDocument(services, { ...document, ...changes }, nextPages, revisions);
      await core.runSync();
      return record;
    },

    async changeConnection(isOnline: boolean) {
      setOnline(services, isOnline);
      core.isOnline.setState(isOnline);
      await vi.runAllTimersAsync();
    },
  };
}
