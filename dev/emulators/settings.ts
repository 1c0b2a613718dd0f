import path from 'node:path';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real projects. */
export const PROJECT_ID = 'demo-saha-bulteni';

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
