import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { isPortFree } from '../sites/server/ports';
import type { CliProject } from './cliProject';
import { LOOPBACK_HOST, PROJECT_ID } from './settings';

const CLI_ARGUMENTS = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
const READY_MESSAGE = 'All emulators ready';
/** The CLI keeps running after this message, with no functions. */
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

const START_TIMEOUT_MS = 400_000;
const STOP_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 200;
const LOG_TAIL_LINE_COUNT = 15;

const hubResponseSchema = z.object({ firestore: z.object({ pid: z.int().positive() }) });

export interface CliProcess {
  exited: Promise<void>;
  waitUntilReady(signal?: AbortSignal): Promise<void>;
  stop(): Promise<void>;
}

function signalProcessGroup(leaderPid: number | undefined, signal: NodeJS.Signals): void {
  if (leaderPid === undefined) return;
  try {
    process.kill(-leaderPid, signal);
  } catch (error) {
    const hasExited = error instanceof Error && 'code' in error && error.code === 'ESRCH';
    if (!hasExited) throw error;
  }
}

/** A suspended process spawns no further child, so the list is complete. */
function suspendAndListChildren(leaderPid: number | undefined): number[] {
  signalProcessGroup(leaderPid, 'SIGSTOP');
  const { status, stdout } = spawnSync('pgrep', ['-P', String(leaderPid)], { encoding: 'utf8' });
  return status === 0 ? stdout.trim().split('\n').map(Number) : [];
}

/** Returns after `STOP_TIMEOUT_MS` at the latest, because another program may hold the port. */
async function waitUntilPortIsFree(port: number, host: string): Promise<void> {
  const deadline = Date.now() + STOP_TIMEOUT_MS;
  while (!(await isPortFree(port, host)) && Date.now() < deadline) await delay(POLL_INTERVAL_MS);
}

async function fetchFirestorePid(hubPort: number): Promise<number> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${hubPort}/emulators`);
  return hubResponseSchema.parse(await response.json()).firestore.pid;
}

async function waitForReadyMessage(
  logFile: string,
  isRunning: () => boolean,
  signal?: AbortSignal,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  let log = '';
  while (!log.includes(READY_MESSAGE)) {
    await delay(POLL_INTERVAL_MS, undefined, { signal });
    log = await readFile(logFile, 'utf8');
    if (!isRunning() || log.includes(LOAD_FAILURE_MESSAGE) || Date.now() > deadline) {
      const logTail = log.trim().split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
      throw new Error(`The Firebase emulators did not start. ${logFile} ends with:\n${logTail}`);
    }
  }
}

/** Starts the CLI as the leader of a process group, so that one signal also reaches its function workers. */
export async function spawnCli(
  project: CliProject,
  environment: Record<string, string>,
  logFile: string,
): Promise<CliProcess> {
  await mkdir(path.dirname(logFile), { recursive: true });
  const log = await open(logFile, 'w');
  const child = spawn('firebase', CLI_ARGUMENTS, {
    cwd: project.directory,
    env: { ...process.env, ...project.environment, ...environment },
    stdio: ['ignore', log.fd, log.fd],
    detached: true,
  });
  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  await once(child, 'spawn').finally(() => log.close());

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  let firestorePid: number | undefined;

  // The emulators keep no data. The CLI's own shutdown waits for running functions, and during start-up it
  // can exit while the Firestore emulator, which has a process group of its own, is being spawned.
  function killProcesses(): void {
    const childPids = isRunning() ? suspendAndListChildren(child.pid) : [];
    for (const pid of new Set([child.pid, firestorePid, ...childPids])) signalProcessGroup(pid, 'SIGKILL');
  }
  process.once('exit', killProcesses);

  return {
    exited,
    async waitUntilReady(signal) {
      await waitForReadyMessage(logFile, isRunning, signal);
      // After a crash of the CLI, the Firestore emulator is no longer its child.
      firestorePid = await fetchFirestorePid(project.ports.hub);
    },
    async stop() {
      process.off('exit', killProcesses);
      killProcesses();
      await exited;
      await waitUntilPortIsFree(project.ports.firestore, project.host);
    },
  };
}
