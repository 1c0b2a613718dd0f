import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_HOST, PROJECT_DIRECTORY } from '../emulators/settings';
import { EXPO_CLI_FILE, UNATTENDED_EXPO_ENVIRONMENT } from '../expoCli';
import type { LaunchOptions } from './launchOptions';
import { EMULATOR_PORTS, METRO_PORTS, SITES_PORT } from './settings';

const STOP_TIMEOUT_MS = 5000;

function createEnvironment({ host, isLive }: LaunchOptions): Record<string, string> {
  return {
    ...UNATTENDED_EXPO_ENVIRONMENT,
    // Expo would otherwise write a tsconfig.json into each entry directory.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_DEV_HOST: host,
    EXPO_PUBLIC_AUTH_PORT: String(EMULATOR_PORTS.auth),
    EXPO_PUBLIC_FIRESTORE_PORT: String(EMULATOR_PORTS.firestore),
    EXPO_PUBLIC_FUNCTIONS_PORT: String(EMULATOR_PORTS.functions),
    EXPO_PUBLIC_SITES_PORT: String(SITES_PORT),
    EXPO_PUBLIC_LIVE_DATA: isLive ? '1' : '0',
  };
}

/** Serves `dev/<entryName>` and prints Metro's output with that name as a prefix. */
export function startMetro(entryName: keyof typeof METRO_PORTS, options: LaunchOptions) {
  const args = [
    EXPO_CLI_FILE,
    'start',
    `dev/${entryName}`,
    `--port=${METRO_PORTS[entryName]}`,
    // Only a phone needs Metro on the network. The browser preview always stays on loopback.
    entryName === 'phone' && options.host !== LOOPBACK_HOST ? '--lan' : '--localhost',
    ...(entryName === 'phone' ? ['--dev-client'] : []),
  ];
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...createEnvironment(options) },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr])
    createInterface({ input }).on('line', (line) => {
      if (line.trim()) console.log(`[${entryName}] ${line}`);
    });
  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));

  return {
    exited,
    async stop(): Promise<void> {
      child.kill('SIGTERM');
      await Promise.race([exited, delay(STOP_TIMEOUT_MS, undefined, { ref: false })]);
      child.kill('SIGKILL');
      await exited;
    },
  };
}
