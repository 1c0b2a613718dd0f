import path from 'node:path';

export { PROJECT_ID } from '../backendAddress';

export const LOOPBACK_HOST = '127.0.0.1';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const SIMULATED_ENTRY_FILE = path.join(PROJECT_DIRECTORY, 'dev/functions/index.ts');
export const LIVE_ENTRY_FILE = path.join(PROJECT_DIRECTORY, 'dev/functions/live.ts');

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface EmulatorAddress {
  host: string;
  ports: EmulatorPorts;
}
