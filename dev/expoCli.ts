import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from './emulators/settings';

export const EXPO_CLI_FILE = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops the Expo CLI from making outside requests and from probing the local network. */
export const UNATTENDED_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Satisfies `app.config.ts` for a production build that is inspected and never run. */
export const SAMPLE_BUILD_ENVIRONMENT = {
  FIREBASE_API_KEY: 'sample',
  FIREBASE_PROJECT_ID: 'demo-sample',
  FIREBASE_APP_ID: 'sample',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
};

/** Rejects with the command's error output when it fails. */
export async function runExpoCommand(args: string[], environment: Record<string, string>): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_FILE, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...UNATTENDED_EXPO_ENVIRONMENT, ...environment },
  });
}
