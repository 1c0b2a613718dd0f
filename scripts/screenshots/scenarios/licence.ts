import { createStoredEntry } from '../../../dev/preview/previewSession';
import { SYNC_STATUS_STORE } from '../../../lib/sync/syncStatus';
import { waitForSkeleton, waitForSync } from '../catalogStates';
import {
  createButtonSteps,
  createLicenceEntry,
  createRecordScenarios,
  TODAY,
  type GetButtonNames,
} from '../plannerSamples';
import { SAMPLE_FOLLOWS, type SampleCatalog, type Scenario } from '../scenario';

const SAMPLE_COACH = { ...SAMPLE_FOLLOWS, ...createLicenceEntry(45) };

/** Opens the tracker from More, or the form when `storage` has no licence. */
function createScenario(
  name: string,
  storage: Scenario['storage'],
  getButtonNames: GetButtonNames = () => [],
): Scenario {
  return {
    name,
    path: 'more',
    storage: { ...SAMPLE_FOLLOWS, ...storage },
    reachState: createButtonSteps((t) => [/vizeniz|your licence/i, ...getButtonNames(t)]),
  };
}

export function createLicenceScenarios({ announcements }: SampleCatalog): Scenario[] {
  const seminar = announcements.find(
    ({ federationId, category, deadline = '' }) =>
      federationId === 'yuzme' && category === 'seminar' && deadline >= TODAY,
  );
  return [
    ...['feed', 'courses', 'more'].map((path) => ({
      name: `${path}-licence`,
      path,
      storage: SAMPLE_COACH,
      reachState: waitForSync,
    })),
    ...createRecordScenarios('detail-licence', seminar, ({ id }) => [
      { name: 'detail-licence', path: `announcements/${id}`, storage: SAMPLE_COACH, reachState: waitForSync },
    ]),
    { name: 'more-licence-expired', path: 'more', storage: createLicenceEntry(-12), reachState: waitForSync },
    {
      name: 'licence-loading',
      path: 'licence',
      storage: SAMPLE_COACH,
      network: 'hanging',
      reachState: waitForSkeleton,
    },
    createScenario('licence', SAMPLE_COACH),
    {
      name: 'licence-empty',
      path: 'licence',
      network: 'hanging',
      reachState: ({ waitForText, t }) => waitForText(t('licence.empty.action')),
    },
    {
      name: 'licence-no-courses',
      path: 'licence',
      network: 'hanging',
      storage: {
        ...SAMPLE_COACH,
        ...createStoredEntry(SYNC_STATUS_STORE, {
          lastSyncedAt: new Date().toISOString(),
          sourceStatuses: {},
        }),
      },
      reachState: ({ waitForText, t }) => waitForText(t('licence.noMatching.title')),
    },
    createScenario('licence-urgent-not-starred', createLicenceEntry(5, 'gures')),
    createScenario('licence-today-not-monitored', createLicenceEntry(0, 'kizak')),
    createScenario('licence-expired', createLicenceEntry(-12)),
    createScenario('licence-reminders-off', {
      ...createLicenceEntry(214),
      'preview.notifications': 'denied',
    }),
    createScenario('licence-delete', SAMPLE_COACH, (t) => [t('licence.delete')]),
    createScenario('licence-deleted', SAMPLE_COACH, (t) => [
      t('licence.delete'),
      t('licence.deleteQuestion.action'),
    ]),
    createScenario('licence-form', {}),
    createScenario('licence-form-errors', {}, (t) => [t('licence.form.save')]),
    createScenario('licence-form-past-date', createLicenceEntry(-12), (t) => [t('licence.edit')]),
    createScenario('licence-form-level', SAMPLE_COACH, (t) => [
      t('licence.edit'),
      `${t('licence.form.level.label')}:`,
    ]),
    createScenario('licence-form-date', SAMPLE_COACH, (t) => [
      t('licence.edit'),
      t('licence.form.expiryDate.label'),
    ]),
    createScenario('licence-form-discard', {}, (t) => [
      t('licence.form.branchFederationId.placeholder'),
      t('licence.form.done'),
      t('common.back'),
    ]),
  ];
}
