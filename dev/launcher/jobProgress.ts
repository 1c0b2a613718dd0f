import { setTimeout as delay } from 'node:timers/promises';
import type { SourceJob, SourceState, SourceStatuses } from '../../domain/sourceStatus';

const POLL_INTERVAL_MS = 1000;
/** Progress is reported once per this many finished federations. */
const REPORT_INTERVAL = 10;
const STALL_TIMEOUT_MS = 10 * 60_000;

const JOB_LABELS: Record<SourceJob, string> = {
  announcements: 'Announcements',
  calendar: 'Calendars',
  documents: 'Documents',
};
const STATE_LABELS: Record<SourceState, string> = {
  ok: 'ok',
  failing: 'failing',
  blocked: 'blocked',
  notConfigured: 'not configured',
};

interface ProgressOptions {
  federationCount: number;
  readStatuses: () => Promise<SourceStatuses>;
  reportProgress: (message: string) => void;
  signal?: AbortSignal;
  stallTimeoutMs?: number;
}

function formatStateCounts(states: SourceState[]): string {
  return Object.entries(STATE_LABELS)
    .map(([state, label]) => ({ label, count: states.filter((other) => other === state).length }))
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => `${count} ${label}`)
    .join(', ');
}

/** Follows the first run of `job`: the database starts empty, so each recorded state is one finished task. */
export async function waitForFirstRun(job: SourceJob, options: ProgressOptions): Promise<void> {
  const {
    federationCount,
    readStatuses,
    reportProgress,
    signal,
    stallTimeoutMs = STALL_TIMEOUT_MS,
  } = options;
  let previousCount = 0;
  let lastProgressTime = Date.now();
  for (;;) {
    const states = Object.values(await readStatuses()).flatMap((statuses) => statuses[job]?.state ?? []);
    const progress = `${JOB_LABELS[job]}: ${states.length}/${federationCount} federations`;
    if (states.length >= federationCount) return reportProgress(`${progress} (${formatStateCounts(states)})`);

    if (Math.floor(states.length / REPORT_INTERVAL) > Math.floor(previousCount / REPORT_INTERVAL))
      reportProgress(progress);
    if (states.length > previousCount) lastProgressTime = Date.now();
    else if (Date.now() - lastProgressTime >= stallTimeoutMs)
      return reportProgress(`${progress}; the other tasks have stalled. See the server log.`);
    previousCount = states.length;
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}
