import { createRequire } from 'node:module';

export const EXPO_CLI_FILE = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops the Expo CLI from making outside requests and from probing the local network. */
export const UNATTENDED_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
