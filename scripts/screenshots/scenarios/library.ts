import type { PreviewSession } from '../../../dev/preview/previewSession';
import {
  relaunchAt,
  relaunchWithEditedRecords,
  setDownloadFault,
  waitForDownloads,
} from '../documentActions';
import { findSampleRecord, SAMPLE_FOLLOWS, type SampleCatalog, type Scenario } from '../scenario';
import { createViewerScenarios } from './viewer';

const FEDERATION_ID = 'voleybol';
const LONG_TITLE =
  'TÜRKİYE VOLEYBOL FEDERASYONU MERKEZ HAKEM VE GÖZLEMCİ KURULU İLE İL HAKEM KURULLARININ GÖREV, YETKİ VE ÇALIŞMA USULLERİNE İLİŞKİN UYGULAMA TALİMATLARI';
const LIBRARY = { path: 'library', storage: SAMPLE_FOLLOWS };
const FEDERATION = { path: `library/${FEDERATION_ID}`, storage: SAMPLE_FOLLOWS };
const REFEREE = { path: 'referee', storage: SAMPLE_FOLLOWS };

const waitForSync = ({ waitForFirstSync }: PreviewSession) => waitForFirstSync();

/** Starts the download of the first row that has none. */
function downloadNextRow({ pressButton, t }: PreviewSession): Promise<void> {
  return pressButton(new RegExp(`^${t('library.download.start', { title: '' })}`));
}

async function downloadAll({ waitForFirstSync, pressButton, t }: PreviewSession): Promise<void> {
  await waitForFirstSync();
  await pressButton(t('library.download.all', { size: '' }));
}

const TAB_SCENARIOS: Scenario[] = [
  {
    name: 'library-tab',
    ...FEDERATION,
    async reachState(session) {
      await session.waitForFirstSync();
      await downloadNextRow(session);
      await waitForDownloads(session);
      await session.pressButton(session.t('common.back'));
      await session.pressTab(session.t('common.tabs.Library'));
    },
  },
  {
    name: 'library-tab-loading',
    ...LIBRARY,
    network: 'hanging',
    reachState: ({ page }) => page.getByRole('progressbar').first().waitFor(),
  },
  {
    name: 'library-tab-error',
    ...LIBRARY,
    network: 'serverDown',
    reachState: ({ waitForText, t }) => waitForText(t('common.connectionError.server.title')),
  },
  {
    name: 'library-tab-empty',
    ...LIBRARY,
    network: 'offline',
    async reachState(session) {
      await relaunchWithEditedRecords(session, 'documents', () => '[]');
      await session.waitForText(session.t('library.empty.title'));
    },
  },
];

const FEDERATION_SCENARIOS: Scenario[] = [
  {
    name: 'library-federation-rows',
    ...FEDERATION,
    async reachState(session) {
      await session.waitForFirstSync();
      await downloadNextRow(session);
      await downloadNextRow(session);
      await waitForDownloads(session, 2);
      await setDownloadFault(session, 'stalled');
      await downloadNextRow(session);
      await session.waitForText(session.t('library.download.progress', { percent: 62 }));
      await setDownloadFault(session, 'failing');
      await downloadNextRow(session);
      await session.waitForText(session.t('library.download.failed'));
    },
  },
  {
    name: 'library-federation-download-all',
    ...FEDERATION,
    storage: { 'preview.downloads': 'stalled' },
    reachState: downloadAll,
  },
  {
    name: 'library-federation-offline',
    ...FEDERATION,
    async reachState(session) {
      await session.waitForFirstSync();
      await session.setNetwork('offline');
      await downloadNextRow(session);
    },
  },
  {
    name: 'library-federation-long-title',
    ...FEDERATION,
    network: 'offline',
    async reachState(session) {
      await relaunchWithEditedRecords(session, 'documents', (json) =>
        json.replace(/("title":\{"stringValue":")[^"]*/g, `$1${LONG_TITLE}`),
      );
      await session.waitForFirstSync();
    },
  },
  { name: 'library-federation-blocked', path: 'library/motosiklet', reachState: waitForSync },
  { name: 'library-federation-unknown', path: 'library/unknown', reachState: waitForSync },
];

const REFEREE_SCENARIOS: Scenario[] = [
  { name: 'library-referee', ...REFEREE, reachState: waitForSync },
  {
    name: 'library-referee-all',
    ...REFEREE,
    async reachState({ waitForFirstSync, pressButton, t }) {
      await waitForFirstSync();
      await pressButton(t('common.showAll'));
    },
  },
];

export function createLibraryScenarios({ documents }: SampleCatalog): Scenario[] {
  const federationDocuments = documents.filter(
    ({ federationId, removedAt }) => federationId === FEDERATION_ID && !removedAt,
  );
  const amendedDocument = findSampleRecord(federationDocuments, ({ changedAt }) => changedAt);
  const path = `documents/${amendedDocument.id}`;

  return [
    ...TAB_SCENARIOS,
    ...FEDERATION_SCENARIOS,
    {
      name: 'library-federation-downloaded',
      ...FEDERATION,
      async reachState(session) {
        await downloadAll(session);
        await waitForDownloads(session, federationDocuments.length);
        await session.pressRadio(session.t('library.kind.gameRule'));
      },
    },
    ...REFEREE_SCENARIOS,
    ...createViewerScenarios(documents, amendedDocument),
    {
      name: 'settings-clear-downloads',
      path,
      async reachState(session) {
        await waitForDownloads(session);
        await relaunchAt(session, 'settings');
        await session.pressButton(session.t('settings.storage.clear'));
      },
    },
    {
      name: 'search-document-text',
      path,
      async reachState(session) {
        await session.waitForFirstSync();
        await waitForDownloads(session);
        await relaunchAt(session, 'search');
        await session.page.getByRole('searchbox').fill('geçici madde');
        await session.waitForText(new RegExp(session.t('search.page', { pageNumber: '\\d+' })));
      },
    },
  ];
}
