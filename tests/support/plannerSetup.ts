import { afterEach, beforeEach, vi } from 'vitest';
import { loadCoreModel } from '../../lib/coreModel';
import { loadPlanner } from '../../lib/planner';

/** Fixes the time at Monday 1 March 2027, 09:41 in Türkiye, and restores the time zone after each test. */
export function installPlannerClock() {
  beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-03-01T06:41:00Z'), toFake: ['Date'] }));
  afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllEnvs();
  });
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the planner without screens. Each helper resolves after the reconciliation that it triggers. */
export async function launchPlanner(services) {
  const core = await loadCoreModel(services);
  const planner = await loadPlanner(core, services);
  const stopReconciliation = planner.startReconciliation();
  await core.runSync().then(flushPromises);
  return {
    core,
    planner,
    services,
    stopReconciliation,
    listFireTimes: () => services.localNotifications.listScheduled().map(({ fireAt }) => new Date(fireAt)),
    saveReminder: (reminder) => planner.saveReminder(reminder).then(flushPromises),
    saveLicence: (licence) => planner.licence.updateState(() => licence).then(flushPromises),

    async syncRecord(collection, record) {
      services.catalogApi.publishRecords(collection, [record]);
      await core.runSync().then(flushPromises);
    },

    async enterForeground() {
      services.device.emitForeground(true);
      await flushPromises();
    },
  };
}
