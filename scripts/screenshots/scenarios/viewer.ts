import type { PreviewSession } from '../../../dev/preview/previewSession';
import type { LibraryDocument } from '../../../domain/document';
import {
  relaunchAt,
  relaunchWithEditedRecords,
  reopenEditedCopy,
  waitForDownloads,
} from '../documentActions';
import { findSampleRecord, type Scenario } from '../scenario';

type Step = Scenario['reachState'];

function chainSteps(...steps: Step[]): Step {
  return async (session) => {
    for (const step of steps) await step(session);
  };
}

const waitForPdf: Step = ({ page }) => page.locator('canvas[aria-busy=false]').first().waitFor();
const waitForReader: Step = ({ page }) => page.getByRole('searchbox').waitFor();
const waitForFailure: Step = ({ waitForText, t }) => waitForText(t('library.download.failed'));
const waitForChanges: Step = ({ waitForText, t }) =>
  waitForText(new RegExp(t('viewer.changes.dates', { detectedDate: '.+', previousDate: '.+' })));
const showText: Step = ({ pressRadio, t }) => pressRadio(t('viewer.tab.text'));
const showChanges: Step = ({ pressRadio, t }) => pressRadio(t('viewer.tab.changes'));

async function submitPageNumber({ page, pressButton, t }: PreviewSession, text: string): Promise<void> {
  await pressButton(t('viewer.page.jump'));
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: t('viewer.page.submit'), exact: true }).click();
}

function createReadingScenarios(path: string): Scenario[] {
  const steps: Record<string, Step> = {
    pdf: waitForPdf,
    'pdf-page': chainSteps(waitForPdf, (session) => submitPageNumber(session, '2')),
    'page-invalid': chainSteps(waitForPdf, (session) => submitPageNumber(session, '99')),
    text: chainSteps(showText, waitForReader),
    'text-page': chainSteps(waitForPdf, (session) => submitPageNumber(session, '2'), showText, waitForReader),
    'text-find': chainSteps(showText, async ({ page, pressButton, t }) => {
      await page.getByRole('searchbox').fill('vize');
      await pressButton(t('viewer.find.next'));
    }),
    'text-no-match': chainSteps(showText, ({ page }) => page.getByRole('searchbox').fill('zeplin')),
    outdated: chainSteps(
      (session) => reopenEditedCopy(session, (entry) => ({ ...entry, downloadedHash: 'previous' })),
      waitForPdf,
    ),
    removed: chainSteps(
      (session) =>
        reopenEditedCopy(session, (entry) => ({
          ...entry,
          documentId: 'removed',
          snapshot: { ...entry.snapshot, id: 'removed', removedAt: entry.downloadedAt },
        })),
      waitForPdf,
    ),
  };
  return Object.entries(steps).map(([name, reachState]) => ({ name: `viewer-${name}`, path, reachState }));
}

function createDownloadScenarios(path: string): Scenario[] {
  const waitForProgress: Step = ({ waitForText }) => waitForText(/62/);
  const createScenario = (name: string, fault: string, reachState: Step): Scenario => ({
    name: `viewer-download-${name}`,
    path,
    storage: { 'preview.downloads': fault },
    reachState,
  });
  const removePorts: Step = (session) =>
    relaunchWithEditedRecords(session, 'documents', (json) => json.replace(/(http:\/\/[\d.]+):\d+/g, '$1'));

  return [
    createScenario('progress', 'stalled', waitForProgress),
    createScenario(
      'cancelled',
      'stalled',
      chainSteps(waitForProgress, ({ pressButton, t }) => pressButton(t('common.cancel'))),
    ),
    createScenario('failed', 'failing', waitForFailure),
    createScenario('error-page', 'errorPage', waitForFailure),
    createScenario('disk-full', 'diskFull', waitForFailure),
    {
      ...createScenario('cleartext', 'failing', chainSteps(removePorts, waitForFailure)),
      network: 'offline',
    },
  ];
}

function lengthenPages(json: string): string {
  return json.replace(/(?<="text":\{"stringValue":")(?:[^"\\]|\\.)*/g, (text) => `${text}\\n`.repeat(5));
}

function removeChanges(json: string): string {
  return json.replace('"changes":', '"changes":{"arrayValue":{}},"unusedChanges":');
}

function markAsPreviousVersion(json: string): string {
  return json.replace(/("contentHash":\{"stringValue":")/, '$1previous');
}

/** Puts a revision without a change in the text before the stored ones. */
function prependSameTextRevision(json: string): string {
  const sameTextJson = removeChanges(json).replace(/(Count":\{"integerValue":)"\d+"/g, '$1"0"');
  return `${sameTextJson.slice(0, -1)},${markAsPreviousVersion(json).slice(1)}`;
}

function createChangeScenarios(path: string): Scenario[] {
  const createEditedScenario = (name: string, editJson: (json: string) => string): Scenario => ({
    name: `viewer-changes-${name}`,
    path,
    network: 'offline',
    reachState: chainSteps(
      (session) => relaunchWithEditedRecords(session, 'revisions', editJson),
      waitForDownloads,
      showChanges,
      waitForChanges,
    ),
  });
  return [
    { name: 'viewer-changes', path, reachState: chainSteps(waitForDownloads, showChanges, waitForChanges) },
    createEditedScenario('history', prependSameTextRevision),
    createEditedScenario('latest-missing', markAsPreviousVersion),
    createEditedScenario('not-comparable', (json) =>
      removeChanges(json).replace('"changeSummary"', '"unusedSummary"'),
    ),
  ];
}

export function createViewerScenarios(
  documents: LibraryDocument[],
  amendedDocument: LibraryDocument,
): Scenario[] {
  const path = `documents/${amendedDocument.id}`;
  const findPath = (isMatch: (document: LibraryDocument) => boolean) =>
    `documents/${findSampleRecord(documents, isMatch).id}`;
  const openOffline: Step = async (session) => {
    await session.waitForFirstSync();
    await session.setNetwork('offline');
    await relaunchAt(session, path);
    await session.waitForText(session.t('library.download.offline'));
  };

  return [
    ...createReadingScenarios(path),
    ...createDownloadScenarios(path),
    ...createChangeScenarios(path),
    {
      name: 'viewer-changes-none',
      path: findPath(({ changedAt }) => !changedAt),
      reachState: chainSteps(showChanges, ({ waitForText, t }) =>
        waitForText(t('viewer.changes.empty.title')),
      ),
    },
    { name: 'viewer-changes-offline', reachState: chainSteps(openOffline, showChanges) },
    {
      name: 'viewer-removed-no-copy',
      path,
      network: 'offline',
      async reachState(session) {
        await relaunchWithEditedRecords(session, 'documents', (json) =>
          json.replaceAll('"changedAt"', '"removedAt"'),
        );
        await session.waitForText(session.t('viewer.removed.noCopy'));
      },
    },
    {
      name: 'viewer-text-earlier-pages',
      path,
      network: 'offline',
      reachState: chainSteps(
        (session) => relaunchWithEditedRecords(session, 'textChunks', lengthenPages),
        showText,
        waitForReader,
        (session) => submitPageNumber(session, '3'),
        ({ page, t }) => page.getByText(t('viewer.page.showEarlier')).scrollIntoViewIfNeeded(),
      ),
    },
    { name: 'viewer-offline', reachState: openOffline },
    { name: 'viewer-word', path: findPath(({ format }) => format === 'docx'), reachState: waitForReader },
    { name: 'viewer-web-page', path: findPath(({ format }) => format === 'html'), reachState: waitForReader },
    {
      name: 'viewer-scanned',
      path: findPath(({ textStatus }) => textStatus === 'scanned'),
      reachState: chainSteps(waitForPdf, showText),
    },
    {
      name: 'viewer-encrypted',
      path: findPath(({ textStatus }) => textStatus === 'encrypted'),
      reachState: waitForDownloads,
    },
    {
      name: 'viewer-unreadable',
      path,
      storage: { 'preview.pdf': 'unreadable' },
      reachState: waitForDownloads,
    },
    {
      name: 'viewer-loading',
      path,
      network: 'hanging',
      reachState: ({ waitForText, t }) => waitForText(t('viewer.title')),
    },
    {
      name: 'viewer-not-found',
      path: 'documents/unknown',
      reachState: ({ waitForText, t }) => waitForText(t('viewer.notFound.title')),
    },
  ];
}
