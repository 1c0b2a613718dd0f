import { expect, onTestFinished, test } from 'vitest';
import { SIMULATED_ENTRY_FILE } from '../../dev/emulators/settings';
import { startEmulators } from '../../dev/emulators/startEmulators';
import { isPortFree } from '../../dev/sites/server/ports';
import { getEmulators } from '../support/emulatorBackend';

const OPTIONS = { entryFile: SIMULATED_ENTRY_FILE, sites: getEmulators().sites };

test('starts beside running emulators and releases its ports on stop', async () => {
  const emulators = await startEmulators(OPTIONS);
  onTestFinished(emulators.stop);
  const getPortAvailability = () =>
    Promise.all(Object.values(emulators.ports).map((port) => isPortFree(port)));
  expect(await getPortAvailability()).toEqual([false, false, false]);

  await emulators.stop();

  expect(await getPortAvailability()).toEqual([true, true, true]);
});

test("rejects with the CLI's message when a port is in use", async () => {
  await expect(startEmulators({ ...OPTIONS, ports: getEmulators().ports })).rejects.toThrow('port taken');
});

test('rejects when the start-up is aborted', async () => {
  await expect(startEmulators({ ...OPTIONS, signal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
