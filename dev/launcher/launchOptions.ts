import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST } from '../emulators/settings';

export const USAGE = `Usage: npm run dev -- [--host ADDRESS] [--live]

  --host ADDRESS  Serve on this IPv4 address of the computer, for a phone on the same network.
  --live          Crawl the real federation sites instead of the simulated ones.`;

export interface LaunchOptions {
  host: string;
  isLive: boolean;
  isHelpRequested: boolean;
}

function listLocalAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
}

export function parseLaunchOptions(args: string[], localAddresses = listLocalAddresses()): LaunchOptions {
  const { host, live, help } = parseArgs({
    args,
    options: {
      host: { type: 'string', default: LOOPBACK_HOST },
      live: { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
  }).values;
  if (host !== LOOPBACK_HOST && !localAddresses.includes(host))
    throw new Error(
      `--host ${host} is not an IPv4 address of this computer. Use one of: ${localAddresses.join(', ')}.`,
    );
  return { host, isLive: live, isHelpRequested: help };
}
