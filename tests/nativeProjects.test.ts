import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { load } from 'cheerio';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import createAppConfig from '../app.config';
import { runExpoCommand, SAMPLE_BUILD_ENVIRONMENT } from '../dev/expoCli';

/** Expo drops the non-ASCII letter of the app's name. */
const IOS_PROJECT_NAME = 'SahaBlteni';
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_KEY = 'NSLocalNetworkUsageDescription';

let projectDirectory: string;

// `expo prebuild` writes into its project, so it runs on a copy of the files that it reads.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'saha-prebuild-'));
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets']) {
    await cp(name, path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpoCommand(['prebuild', projectDirectory, '--no-install'], SAMPLE_BUILD_ENVIRONMENT);
}, 600_000);

afterAll(() => rm(projectDirectory, { recursive: true }));

const readXml = async (filePath: string) =>
  load(await readFile(path.join(projectDirectory, filePath)), { xml: true });
const readManifest = () => readXml('android/app/src/main/AndroidManifest.xml');

async function readPlist(fileName: string) {
  const $ = await readXml(`ios/${IOS_PROJECT_NAME}/${fileName}`);
  const entries = $('plist > dict > key')
    .toArray()
    .map((key) => [$(key).text(), $(key).next().text().trim() || $(key).next()[0].name]);
  return Object.fromEntries(entries);
}

test('Android requests only the permissions that the app uses', async () => {
  const permissions = (await readManifest())('uses-permission')
    .toArray()
    .filter(({ attribs }) => attribs['tools:node'] !== 'remove')
    .map(({ attribs }) => attribs['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('Android backup is off', async () => {
  expect((await readManifest())('application').attr('android:allowBackup')).toBe('false');
});

test('iOS excludes the stored user data from backup', async () => {
  expect((await readPlist('Info.plist')).RCTAsyncStorageExcludeFromBackup).toBe('true');
});

test('iOS asks for calendar access in Turkish', async () => {
  expect((await readPlist('Info.plist')).NSCalendarsWriteOnlyAccessUsageDescription).toContain('takviminize');
});

test('iOS describes only the permissions that the app uses', async () => {
  const keys = Object.keys(await readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));

  expect(keys).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    DEBUG_ONLY_KEY,
  ]);
});

test('the iOS privacy manifest declares no tracking', async () => {
  expect((await readPlist('PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe('false');
});

test('both platforms register the URL scheme', async () => {
  expect((await readManifest()).xml()).toContain('android:scheme="sahabulteni"');
  expect((await readPlist('Info.plist')).CFBundleURLTypes).toContain('sahabulteni');
});

test('a production build without Firebase settings fails and names them', () => {
  vi.stubEnv('FIREBASE_API_KEY', '');
  vi.stubEnv('APP_VARIANT', '');

  expect(() => createAppConfig({ config: {} })).toThrow('A production build needs FIREBASE_API_KEY');
});
