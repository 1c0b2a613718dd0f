import path from 'node:path';
import { LOOPBACK_HOST } from '../emulators/settings';
import type { LaunchOptions } from './launchOptions';
import { METRO_PORTS, SITES_PORT } from './settings';

/** Prints `message` after the minutes and seconds since the launcher started. */
export function printStatus(message: string): void {
  const elapsedSeconds = Math.floor(process.uptime());
  console.log(
    `[${Math.floor(elapsedSeconds / 60)}:${String(elapsedSeconds % 60).padStart(2, '0')}] ${message}`,
  );
}

export function printAddresses({ host, isLive }: LaunchOptions, logFile: string): void {
  const phoneHint =
    host === LOOPBACK_HOST
      ? 'for a phone on your network, restart with "-- --host ADDRESS"'
      : 'enter it in the development build';
  const lines = [
    `Browser preview  http://${LOOPBACK_HOST}:${METRO_PORTS.browser}`,
    `Phone            http://${host}:${METRO_PORTS.phone} (${phoneHint})`,
    ...(isLive
      ? []
      : [`Control page     http://${host}:${SITES_PORT} (publish, revise, take a site down, run a job)`]),
    `Server log       ${path.relative(process.cwd(), logFile)}`,
    'Ctrl-C stops everything.',
  ];
  console.log(`\n${lines.map((line) => `  ${line}`).join('\n')}\n`);
}
