import { addMonths, differenceInCalendarDays, parseISO, setDate } from 'date-fns';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { runFederationTask } from '../../dev/emulators/runFunctions';
import { launchBrowser, openSession } from '../../dev/preview/previewSession';
import { startPreview } from '../../dev/preview/startPreview';
import { getIstanbulDate } from '../../domain/isoDates';
import { toBackendAddress } from '../../scripts/screenshots/sampleBackend';
import { createFollowsEntry } from '../../scripts/screenshots/scenario';
import {
  clearFirestore,
  getAdminFirestore,
  getEmulators,
  startTestSites,
  waitForBackend,
} from '../support/emulatorBackend';
import { startExpoPushMock } from '../support/expoPushMock';

const DIRECTIVE_TITLE = 'Hakem ve Gözlemci Talimatı';

let sites;
let expoPush;
let preview;

const runJob = (job, federationId) =>
  runFederationTask(getEmulators(), job, sites.getSite(federationId).entry);
const listInstalls = async () =>
  (await getAdminFirestore().collection('installs').get()).docs.map((document) => document.data());

beforeAll(async () => {
  await clearFirestore();
  sites = await startTestSites();
  expoPush = await startExpoPushMock({ port: getEmulators().expoPort });
  const server = await startPreview('development');
  preview = {
    url: server.url,
    browser: await launchBrowser(),
    backendAddress: toBackendAddress(getEmulators(), sites.port),
  };
  await runJob('announcements', 'yuzme');
  await runJob('calendar', 'yuzme');
  await runJob('documents', 'voleybol');
  return () => Promise.all([preview.browser.close(), server.stop(), expoPush.stop(), sites.close()]);
});

/** Opens a new install in English, without ads. A console error fails the test. */
async function launchApp({ followedIds = [], ...options } = {}) {
  const storage = { 'preview.ads': 'failing', ...createFollowsEntry(followedIds) };
  const session = await openSession(preview, { language: 'en', storage, ...options });
  onTestFinished(async () => {
    await session.close();
    expect(session.consoleErrors).toEqual([]);
  });
  await session.waitForFirstSync();
  return session;
}

async function expectVisible(locator) {
  await expect.poll(() => locator.filter({ visible: true }).count(), { timeout: 30_000 }).toBeGreaterThan(0);
}

// The task queue remembers push ids across test files, so the published items need URLs of their own.
test('a new announcement appears after a crawl, and stays after a restart with the backend down', async () => {
  const { page, setNetwork, waitForText } = await launchApp();
  const { title } = sites.getSite('yuzme').publishItem({ title: 'Olimpik havuz yeniden açıldı' });
  await runJob('announcements', 'yuzme');
  await page.reload();
  await waitForText(title);

  await setNetwork('serverDown');
  await page.reload();

  await expectVisible(page.getByText(/^Data as of/));
  await expectVisible(page.getByText(title));
});

test('acceptance check 10: a starred federation publishes, the push arrives, and a tap opens the detail', async () => {
  const { page, pressButton } = await launchApp({ settings: { hasFinishedOnboarding: false } });
  await page.getByRole('searchbox').fill('yüzme');
  await pressButton('Follow Yüzme');
  await pressButton('Continue');
  await pressButton('Allow notifications');
  await waitForBackend(async () =>
    expect(await listInstalls()).toContainEqual(
      expect.objectContaining({ followedFederationIds: ['yuzme'] }),
    ),
  );

  const { title } = sites.getSite('yuzme').publishItem({ title: 'Ek antrenör vize semineri' });
  await runJob('announcements', 'yuzme');
  await waitForBackend(() =>
    expect(expoPush.messages).toContainEqual(expect.objectContaining({ body: title })),
  );
  // The inbox takes the place of Expo's delivery to the phone.
  await fetch(new URL('/push-inbox', sites.controlUrl), {
    method: 'POST',
    body: JSON.stringify(expoPush.messages.filter(({ body }) => body === title)),
  });
  await page.getByRole('status').getByText(title).click();

  await expectVisible(page.getByRole('heading', { name: title }));
});

test('a referee reads what changed in a directive offline', async () => {
  sites.getSite('voleybol').amendDocument('hakem-ve-gozlemci-talimati');
  await runJob('documents', 'voleybol');
  const { page, pressButton, pressRadio, setNetwork } = await launchApp({ followedIds: ['voleybol'] });
  await pressButton('Referees');
  await pressButton(DIRECTIVE_TITLE);
  await page.locator('canvas').first().waitFor();

  await setNetwork('offline');
  await page.reload();
  await pressRadio(/What changed/);

  await expectVisible(page.getByText(/^Geçici Madde 1/));
});

test('a coach enters a licence and the Feed counts down', async () => {
  const { page, pressButton, pressRadio, pressTab } = await launchApp({ path: 'licence' });
  await pressButton('Enter licence details');
  await pressButton(/^Branch/);
  await pressRadio('Yüzme');
  await pressButton('Done');
  await pressButton(/^Level/);
  await pressRadio('Level 2');
  await pressButton('Done');
  await pressButton(/^Expiry date/);
  await pressButton('Sonraki ay');
  await pressRadio(/-15$/);
  await pressButton('Done');
  await pressButton('Save');
  await pressButton('Back');
  await pressTab('Feed');

  const today = parseISO(getIstanbulDate(new Date()));
  const expectedDayCount = differenceInCalendarDays(setDate(addMonths(today, 1), 15), today);
  const countdown = page.getByRole('button', { name: 'days until your licence expires' });
  await expectVisible(countdown.getByText(String(expectedDayCount), { exact: true }));
});

test('buying premium for a sixth star makes the install premium on the server', async () => {
  const followedIds = ['judo', 'boks', 'gures', 'tenis', 'kano'];
  const { pressButton } = await launchApp({ path: 'federations', followedIds });

  await pressButton('Follow Atletizm');
  await pressButton('Get Premium');
  await pressButton('Tamamla');

  const expectedInstall = expect.objectContaining({
    isPremium: true,
    followedFederationIds: [...followedIds, 'atletizm'],
  });
  await waitForBackend(async () => expect(await listInstalls()).toContainEqual(expectedInstall));
});
