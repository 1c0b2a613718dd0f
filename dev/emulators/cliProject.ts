import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePortRange } from '../sites/server/ports';
import { LOOPBACK_HOST, PROJECT_DIRECTORY, type EmulatorPorts } from './settings';

const PORT_NAMES = [
  'auth',
  'firestore',
  'functions',
  'websocket',
  'hub',
  'logging',
  'tasks',
  'eventarc',
] as const;
type CliPorts = Record<(typeof PORT_NAMES)[number], number>;

const FUNCTIONS_SOURCE = 'functions';
const FUNCTION_LOAD_TIMEOUT_SECONDS = 180;

/** The directories, ports and environment of one Firebase CLI process. No two processes share any of them. */
export interface CliProject {
  directory: string;
  functionsDirectory: string;
  host: string;
  ports: CliPorts;
  environment: Record<string, string>;
  removeFiles: () => Promise<void>;
}

async function findFreePorts(): Promise<CliPorts> {
  const firstPort = await findFreePortRange(PORT_NAMES.length);
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, firstPort + index])) as CliPorts;
}

function createFirebaseConfig(host: string, ports: CliPorts) {
  return {
    firestore: { rules: path.join(PROJECT_DIRECTORY, 'firestore.rules') },
    functions: { source: FUNCTIONS_SOURCE },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** A fresh message of the day stops the CLI from fetching one. The store has no login and no analytics consent. */
async function writeCliConfigStore(configDirectory: string): Promise<void> {
  const storeFile = path.join(configDirectory, 'configstore/firebase-tools.json');
  await mkdir(path.dirname(storeFile));
  await writeFile(storeFile, JSON.stringify({ motd: { fetched: Date.now() } }));
}

export async function createCliProject(host: string, fixedPorts?: EmulatorPorts): Promise<CliProject> {
  const ports = { ...(await findFreePorts()), ...fixedPorts };
  // Holds the hub locator and the workers' Unix sockets, whose paths are limited to about 100 bytes.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'saha-'));
  // Inside the repository, so that the bundle resolves its external packages from node_modules.
  const directory = path.join(PROJECT_DIRECTORY, '.cache/emulators', path.basename(temporaryDirectory));
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(createFirebaseConfig(host, ports)));
  await writeCliConfigStore(temporaryDirectory);

  return {
    directory,
    functionsDirectory: path.join(directory, FUNCTIONS_SOURCE),
    host,
    ports,
    environment: {
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: temporaryDirectory,
      NO_UPDATE_NOTIFIER: '1',
      // The CLI runs `npm show` to find the latest SDK version.
      npm_config_offline: 'true',
      // The CLI reports its start to an editor extension, by default on a port that it does not own.
      VSCODE_WEBHOOK_PORT: String(ports.hub),
      // Function discovery otherwise listens on a random port from 8000 to 9000.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTION_LOAD_TIMEOUT_SECONDS),
    },
    async removeFiles() {
      await rm(directory, { recursive: true, force: true });
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
