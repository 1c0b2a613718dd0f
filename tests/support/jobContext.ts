import type { HttpClient } from '../../functions/src/http/HttpClient';
import type { PushRequest } from '../../functions/src/notifications/pushRequest';
import { createMemoryCatalogStore } from './memoryCatalogStore';

/** A `JobContext` with an in-memory store, a manual clock, and recorded pushes and log entries. */
export function createTestJobContext(httpClient: HttpClient, startTime = new Date('2027-03-01T06:00:00Z')) {
  let currentTime = startTime;
  const getCurrentTime = () => currentTime;
  const pushRequests: PushRequest[] = [];
  const logEntries: Record<string, unknown>[] = [];
  const recordLogEntry = (message: string, fields: Record<string, unknown>) => {
    logEntries.push({ message, ...fields });
  };

  return {
    httpClient,
    getCurrentTime,
    store: createMemoryCatalogStore(getCurrentTime),
    logger: { info: recordLogEntry, warn: recordLogEntry, error: recordLogEntry },
    pushQueue: {
      async enqueuePush(request: PushRequest) {
        if (!pushRequests.some(({ id }) => id === request.id)) pushRequests.push(request);
      },
    },
    pushRequests,
    logEntries,
    advanceHours(hourCount: number) {
      currentTime = new Date(currentTime.getTime() + hourCount * 3_600_000);
    },
  };
}
