import { chromium, type Browser } from 'playwright-core';
import type { ThemeName } from '../../constants/theme';
import { createI18n } from '../../lib/i18n/createI18n';
import type { Language } from '../../lib/i18n/language';
import { SETTINGS_STORE, type Settings } from '../../lib/settings';
import type { StoreDefinition } from '../../lib/storage/persistedStore';
import type { BackendAddress } from '../backendAddress';
import { findChromium } from '../findChromium';

const ACTION_TIMEOUT_MS = 60_000;
const NAVIGATION_TIMEOUT_MS = 180_000;

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export interface Preview {
  browser: Browser;
  url: string;
  backendAddress: BackendAddress;
}

/** `hanging`: requests never finish. `serverDown`: they fail while the phone is online. */
export type NetworkState = 'online' | 'hanging' | 'serverDown' | 'offline';

export interface SessionOptions {
  phone?: keyof typeof PHONES;
  theme?: ThemeName;
  language?: Language;
  /** A deep link path from `app/linking.ts`. */
  path?: string;
  settings?: Partial<Settings>;
  /** localStorage entries: stored app state from `createStoredEntry`, and `preview.*` settings. */
  storage?: Record<string, string>;
  network?: NetworkState;
}

export function createStoredEntry<Value>(
  { key, version }: StoreDefinition<Value>,
  data: Value,
): Record<string, string> {
  return { [key]: JSON.stringify({ version, data }) };
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

/** Opens the app as a new install in its own browser context. */
export async function openSession({ browser, url, backendAddress }: Preview, options: SessionOptions = {}) {
  const { phone = 'regular', theme = 'dark', language = 'tr', path = '' } = options;
  const { viewport, insets } = PHONES[phone];
  const storage = {
    ...createStoredEntry(SETTINGS_STORE, {
      ...SETTINGS_STORE.initialState,
      hasFinishedOnboarding: true,
      theme,
      ...options.settings,
    }),
    'preview.backendAddress': JSON.stringify(backendAddress),
    'preview.network': options.network ?? 'online',
    ...options.storage,
  };
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    locale: language,
    timezoneId: 'Europe/Istanbul',
    storageState: {
      cookies: [],
      origins: [
        { origin: url, localStorage: Object.entries(storage).map(([name, value]) => ({ name, value })) },
      ],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);

  let network = options.network ?? 'online';
  await context.route(
    ({ origin }) => origin !== url,
    async (route) => {
      if (network === 'online') await route.continue();
      else if (network !== 'hanging') await route.abort();
    },
  );

  // A development bundle opens Metro's sockets, which the static server does not have.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

  const page = await context.newPage();
  const consoleErrors: string[] = [];
  page.on('pageerror', ({ message }) => consoleErrors.push(message));
  page.on('console', (message) => {
    // Chromium itself logs each request that the session aborts.
    if (message.type() === 'error' && !message.text().includes('net::ERR_FAILED'))
      consoleErrors.push(message.text());
  });
  await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`${url}/${path}`);

  return {
    page,
    consoleErrors,
    t: (await createI18n(language)).t,
    close: () => context.close(),
    pressButton: (name: string | RegExp) => page.getByRole('button', { name }).first().click(),
    pressRadio: (name: string | RegExp) => page.getByRole('radio', { name }).first().click(),
    pressTab: (name: string) => page.getByRole('tab', { name }).click(),
    waitForText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    waitForFirstSync: () => page.waitForFunction(() => localStorage.getItem('syncStatus') !== null),

    setNetwork: async (nextNetwork: NetworkState): Promise<void> => {
      network = nextNetwork;
      await page.evaluate((state) => {
        localStorage.setItem('preview.network', state);
        window.dispatchEvent(new Event(state === 'offline' ? 'offline' : 'online'));
      }, nextNetwork);
    },
  };
}
export type PreviewSession = Awaited<ReturnType<typeof openSession>>;
