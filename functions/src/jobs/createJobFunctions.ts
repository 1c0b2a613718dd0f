import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';
import type { SourceJob } from '../../../domain/sourceStatus';
import { createFirestoreCatalogStore } from '../catalog/firestoreCatalogStore';
import { publishFederations } from '../catalog/publishFederations';
import { createPushQueue } from '../notifications/pushTasks';
import type { RegistryEntry } from '../sources/registry';
import { createClientLoader, type ClientDependencies } from './clientLoader';
import type { FederationJob } from './FederationJob';
import {
  enqueueFederationTasks,
  federationTaskSchema,
  TASK_TIMEOUT_SECONDS,
  type FederationTaskFunction,
} from './federationTasks';
import { runFederationJob } from './runFederationJob';
import type { TaskQueue } from './taskQueue';

export interface JobDependencies extends ClientDependencies {
  registry: readonly RegistryEntry[];
  /** The number of federations that each task function processes at once. */
  maxConcurrentCrawls: number;
}

interface TaskDefinition extends Pick<TaskQueueOptions, 'memory' | 'concurrency'> {
  /** A dynamic import keeps the job's parsers out of every other function's cold start. */
  loadJob: () => Promise<FederationJob>;
  usesBrowser?: boolean;
}

const loadAnnouncementJob = async () =>
  (await import('../announcements/crawl/announcementJob')).announcementJob;
const loadDocumentJob = async () => (await import('../documents/documentJob')).documentJob;
const loadCalendarJob = async () => (await import('../calendars/calendarJob')).calendarJob;

const TASK_DEFINITIONS: Record<FederationTaskFunction, TaskDefinition> = {
  // A crawl mostly waits for the network, so four of them share an instance.
  crawlAnnouncements: { loadJob: loadAnnouncementJob, memory: '1GiB', concurrency: 4 },
  crawlRenderedAnnouncements: {
    loadJob: loadAnnouncementJob,
    memory: '2GiB',
    concurrency: 1,
    usesBrowser: true,
  },
  checkDocuments: { loadJob: loadDocumentJob, memory: '2GiB', concurrency: 1 },
  crawlCalendar: { loadJob: loadCalendarJob, memory: '1GiB', concurrency: 1 },
};

const TASK_RETRY_CONFIG = { maxAttempts: 3, minBackoffSeconds: 60, maxBackoffSeconds: 120 };
const SCHEDULE_OPTIONS = {
  timeZone: 'Europe/Istanbul',
  timeoutSeconds: 180,
  retryCount: 2,
  minBackoffSeconds: 30,
};

export function createJobFunctions(
  dependencies: JobDependencies,
  firestore: Firestore,
  taskQueue: TaskQueue,
) {
  const { registry, maxConcurrentCrawls } = dependencies;
  const federations = registry.map(({ federation }) => federation);
  const getCurrentTime = () => new Date();
  const store = createFirestoreCatalogStore(firestore, getCurrentTime);
  const sharedContext = { store, pushQueue: createPushQueue(taskQueue), logger, getCurrentTime };
  const { loadHttpClient, loadPageRenderer } = createClientLoader(dependencies);

  function defineSchedule(job: SourceJob, schedule: string) {
    return onSchedule({ ...SCHEDULE_OPTIONS, schedule }, async ({ scheduleTime }) => {
      await publishFederations(store, federations);
      await enqueueFederationTasks(job, registry, scheduleTime, taskQueue);
    });
  }

  function defineTask(functionName: FederationTaskFunction) {
    const { loadJob, usesBrowser, ...resources } = TASK_DEFINITIONS[functionName];
    const options: TaskQueueOptions = {
      ...resources,
      timeoutSeconds: TASK_TIMEOUT_SECONDS[functionName],
      retryConfig: TASK_RETRY_CONFIG,
      rateLimits: { maxConcurrentDispatches: maxConcurrentCrawls },
    };
    return onTaskDispatched(options, async ({ data }) => {
      const { federationId } = federationTaskSchema.parse(data);
      const entry = registry.find(({ federation }) => federation.id === federationId);
      if (!entry) throw new Error(`The registry has no entry with federationId=${federationId}`);
      await runFederationJob(await loadJob(), entry, {
        ...sharedContext,
        httpClient: await loadHttpClient(),
        pageRenderer: usesBrowser ? await loadPageRenderer() : undefined,
      });
    });
  }

  return {
    scheduleAnnouncements: defineSchedule('announcements', '0 * * * *'),
    scheduleDocuments: defineSchedule('documents', '20 3 * * *'),
    scheduleCalendars: defineSchedule('calendar', '20 5 * * *'),
    crawlAnnouncements: defineTask('crawlAnnouncements'),
    crawlRenderedAnnouncements: defineTask('crawlRenderedAnnouncements'),
    checkDocuments: defineTask('checkDocuments'),
    crawlCalendar: defineTask('crawlCalendar'),
  };
}
