import { expect, onTestFinished, test, vi } from 'vitest';
import { loopbackAddressPolicy } from '../../dev/loopbackAddressPolicy';
import { startSites } from '../../dev/sites/startSites';
import { createHttpClient } from '../../functions/src/http/createHttpClient';
import { runSourceChecks } from '../../scripts/sourceChecks/runSourceChecks';

/** `kizak` has no site. An HTML calendar has only this year's events, which are those of `listEvents`. */
async function setUpCommand() {
  const simulator = await startSites({
    federationIds: ['yuzme', 'kizak'],
    profiles: { yuzme: { calendarFormat: 'html' } },
  });
  onTestFinished(simulator.close);
  const output = { log: vi.fn(), error: vi.fn(), table: vi.fn() };
  const httpClient = createHttpClient({ addressPolicy: loopbackAddressPolicy });
  const runCommand = (...commandArguments: string[]) =>
    runSourceChecks(commandArguments, { registry: simulator.registry, httpClient, output });
  return { site: simulator.getSite('yuzme'), output, runCommand };
}

test('prints the number of records that each job finds for the named federation', async () => {
  const { site, output, runCommand } = await setUpCommand();

  expect(await runCommand('yuzme')).toBe(0);
  expect(output.table).toHaveBeenCalledWith({
    yuzme: {
      announcements: `ok (${site.listItems().length})`,
      documents: `ok (${site.listDocuments().length})`,
      calendar: `ok (${site.listEvents().length})`,
    },
    TOTAL: expect.objectContaining({ documents: `1/1 ok (${site.listDocuments().length})` }),
  });
});

test('checks every federation by default, and exits with 1 when one is blocked', async () => {
  const { site, output, runCommand } = await setUpCommand();
  site.setAvailability('blocked');

  expect(await runCommand()).toBe(1);
  expect(output.table.mock.lastCall).toMatchObject([
    { yuzme: { announcements: 'blocked' }, kizak: { announcements: 'notConfigured' } },
  ]);
});

test('reports progress with the cause of a failure', async () => {
  const { site, output, runCommand } = await setUpCommand();
  site.setAvailability('down');

  await runCommand('yuzme');

  expect(output.error).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\[1\/1\] yuzme: announcements failing.*status=503/s),
  );
});

test('rejects an unknown federation id before any request', async () => {
  const { site, output, runCommand } = await setUpCommand();

  expect(await runCommand('yuzme', 'yüzme')).toBe(2);
  expect(output.error).toHaveBeenCalledWith(expect.stringContaining('Unknown FEDERATION_ID=yüzme'));
  expect(site.getTraffic().requestCount).toBe(0);
});

test('prints its usage for --help', async () => {
  const { output, runCommand } = await setUpCommand();

  expect(await runCommand('--help')).toBe(0);
  expect(output.log).toHaveBeenCalledWith(expect.stringMatching(/^Usage: npm run check-sources/));
});
