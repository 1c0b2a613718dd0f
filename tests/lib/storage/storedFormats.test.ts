import { expect, test } from 'vitest';
import { loadAppModel } from '../../../lib/appModel';
import { createTestServices } from '../../support/testServices';
import version1Values from './version1.json';

// `version1.json` is what released phones hold. It must not be edited when a schema changes.
test.each([
  ['settings', (model) => model.settings],
  ['follows', (model) => model.follows],
  ['savedItems', (model) => model.savedItems],
  ['readAnnouncementIds', (model) => model.readIds],
  ['entitlement', (model) => model.subscription.store],
  ['licence', (model) => model.planner.licence],
  ['reminders', (model) => model.planner.reminders],
  ['addedEvents', (model) => model.planner.addedEvents],
  ['scheduleChanges', (model) => model.planner.scheduleChanges],
  ['localDocuments', (model) => model.library.localDocuments],
  ['lastPages', (model) => model.library.lastPages],
])('a version 1 value of "%s" opens whole', async (key, getStore) => {
  const services = createTestServices();
  services.keyValueStorage.values.set(key, JSON.stringify({ version: 1, data: version1Values[key] }));

  const model = await loadAppModel(services);

  expect(getStore(model).getInitialState()).toEqual(version1Values[key]);
});
