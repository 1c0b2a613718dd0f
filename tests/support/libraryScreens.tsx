import { screen } from '@testing-library/react-native';
import { publishDocument } from './libraryServices';
import { buildDocument } from './records';
import { pressButton, pressElement, pressTab, renderApp, runAndFlush } from './renderApp';
import { createTestServices, storeFollows } from './testServices';

export const TITLE = 'Hakem ve Gözlemci Talimatı';
export const PAGES = ['Amaç ve kapsam', 'Hakem vizesi yıllıktır.', 'VİZE ücreti ödenir.'];

const RETRY_COUNT = 3;
const MAX_RETRY_DELAY_MS = 3000;

/** Launches the app with one volleyball document on the server, and opens that federation's documents. */
export async function openFederationDocuments(overrides = {}, pages = PAGES, revisions = []) {
  const services = createTestServices();
  storeFollows(services, ['voleybol']);
  const document = publishDocument(services, buildDocument({ title: TITLE, ...overrides }), pages, revisions);
  await renderApp(services);
  await navigateToFederation();
  return { services, document };
}

export async function navigateToFederation() {
  await pressTab('Library');
  await pressElement(screen.getAllByText('Voleybol').at(-1));
}

export const pressDocumentRow = () => pressElement(screen.getByText(TITLE));

export async function openViewer(overrides = {}, pages = PAGES, revisions = []) {
  const context = await openFederationDocuments(overrides, pages, revisions);
  await pressDocumentRow();
  return context;
}

/** Leaves the app on the federation's documents, with the document downloaded. */
export async function downloadFromRow(overrides = {}, pages = PAGES, revisions = []) {
  const context = await openFederationDocuments(overrides, pages, revisions);
  await pressButton(`Download: ${TITLE}`);
  return context;
}

export async function waitForRetries() {
  for (let retry = 0; retry < RETRY_COUNT; retry += 1) {
    await runAndFlush(() => jest.advanceTimersByTime(MAX_RETRY_DELAY_MS));
  }
}

export const getPdfProps = () => screen.getByTestId('pdf-view').props;
