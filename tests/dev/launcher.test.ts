import { expect, test, vi } from 'vitest';
import { waitForFirstRun } from '../../dev/launcher/jobProgress';
import { parseLaunchOptions } from '../../dev/launcher/launchOptions';
import { checkPorts } from '../../dev/launcher/portChecks';
import { checkInstalledTools } from '../../dev/launcher/prerequisites';
import { applySampleRevisions } from '../../dev/launcher/sampleScenario';
import { createServiceGroup } from '../../dev/launcher/serviceGroup';
import { startSimulator } from './siteFixture';

const INSTALLED_TOOLS = { nodeVersion: '22.1.0', javaVersion: '21.0.2', hasFirebaseCli: true };

test('the launcher defaults to simulated sites on loopback', () => {
  expect(parseLaunchOptions([], [])).toMatchObject({ host: '127.0.0.1', isLive: false });
});

test('--host accepts an address of this computer', () => {
  expect(parseLaunchOptions(['--host', '192.0.2.7'], ['192.0.2.7']).host).toBe('192.0.2.7');
});

test('--host lists the valid addresses when given another one', () => {
  expect(() => parseLaunchOptions(['--host', '192.0.2.8'], ['192.0.2.7'])).toThrow('Use one of: 192.0.2.7');
});

test('supported tools pass the prerequisite check', () => {
  expect(() => checkInstalledTools(INSTALLED_TOOLS)).not.toThrow();
});

test.each([
  [{ nodeVersion: '20.9.0' }, 'Node 20.9.0 is too old'],
  [{ javaVersion: undefined }, 'Java was not found'],
  [{ javaVersion: '1.8.0_402' }, 'Java 1.8.0_402 is too old'],
  [{ hasFirebaseCli: false }, 'The Firebase CLI was not found'],
])('the prerequisite check reports %o as "%s"', (overrides, expectedMessage) => {
  expect(() => checkInstalledTools({ ...INSTALLED_TOOLS, ...overrides })).toThrow(expectedMessage);
});

test('a busy port is reported with the service that needs it', async () => {
  const { port } = await startSimulator({ federationIds: [] });

  await expect(checkPorts('127.0.0.1', { Metro: [port] })).rejects.toThrow(
    `Port ${port} is in use, and is needed for Metro`,
  );
});

test('progress ends with the count of each state once every federation has one', async () => {
  const reportProgress = vi.fn();
  const readStatuses = vi
    .fn()
    .mockResolvedValueOnce({ judo: { calendar: { state: 'ok' } }, boks: { documents: { state: 'ok' } } })
    .mockResolvedValueOnce({ judo: { calendar: { state: 'ok' } }, boks: { calendar: { state: 'blocked' } } });

  await waitForFirstRun('calendar', { federationCount: 2, readStatuses, reportProgress });

  expect(reportProgress).toHaveBeenCalledExactlyOnceWith('Calendars: 2/2 federations (1 ok, 1 blocked)');
});

test('progress reports a stalled job and stops waiting', async () => {
  const reportProgress = vi.fn();

  await waitForFirstRun('calendar', {
    federationCount: 2,
    readStatuses: async () => ({}),
    reportProgress,
    stallTimeoutMs: 0,
  });

  expect(reportProgress).toHaveBeenCalledWith(expect.stringContaining('stalled'));
});

test('a service that exits aborts its group', async () => {
  const services = createServiceGroup();
  const exited = Promise.resolve();

  services.addService('Metro', { exited, stop: async () => {} });
  await exited;

  expect(() => services.signal.throwIfAborted()).toThrow('Metro exited unexpectedly');
});

test('a service that fails to stop does not keep the others running', async () => {
  const services = createServiceGroup();
  const stopMetro = vi.fn(async () => {});
  services.addService('Emulators', { stop: () => Promise.reject(new Error('EPERM')) });
  services.addService('Metro', { stop: stopMetro });

  await expect(services.stopServices()).rejects.toThrow('EPERM');

  expect(stopMetro).toHaveBeenCalledOnce();
});

test('the sample revisions cover every job on the last day of a year', async () => {
  const now = new Date('2027-12-31T12:00:00Z');
  const simulator = await startSimulator({
    federationIds: ['yuzme', 'voleybol', 'gures'],
    getCurrentTime: () => now,
  });

  const jobs = applySampleRevisions(simulator, now).map(({ job }) => job);

  expect(new Set(jobs)).toEqual(new Set(['announcements', 'calendar', 'documents']));
});
