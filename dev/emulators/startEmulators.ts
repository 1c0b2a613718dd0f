import path from 'node:path';
import { bundleFunctions } from '../../functions/bundleFunctions';
import { SITES_VARIABLE, type SiteSettings } from '../functions/siteSettings';
import { spawnCli, type CliProcess } from './cliProcess';
import { createCliProject } from './cliProject';
import { createMetadataEnvironment } from './metadataEnvironment';
import { LOOPBACK_HOST, PROJECT_DIRECTORY, type EmulatorAddress, type EmulatorPorts } from './settings';

export interface EmulatorOptions {
  /** The functions entry point to bundle and serve. */
  entryFile: string;
  sites: Omit<SiteSettings, 'host'>;
  /** The address of Auth, Firestore, Functions and the simulated sites. Every other listener is on loopback. */
  host?: string;
  /** Defaults to free ports. */
  ports?: EmulatorPorts;
  /** Extra environment variables for the functions. */
  environment?: Record<string, string>;
  /** Aborts the start-up. */
  signal?: AbortSignal;
}

export interface Emulators extends EmulatorAddress {
  /** Receives the output of the Firebase CLI and the functions. */
  logFile: string;
  /** Resolves when the Firebase CLI ends, for any reason. */
  exited: Promise<void>;
  /** Idempotent. */
  stop: () => Promise<void>;
}

/** Starts the Auth, Firestore, Functions and task queue emulators with an empty database. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { entryFile, sites, host = LOOPBACK_HOST, signal } = options;
  const project = await createCliProject(host, options.ports);
  const { auth, firestore, functions } = project.ports;
  const logFile = path.join(PROJECT_DIRECTORY, `.cache/logs/emulators-${functions}.log`);
  const environment = {
    ...createMetadataEnvironment(sites.port),
    [SITES_VARIABLE]: JSON.stringify({ ...sites, host }),
    ...options.environment,
  };

  let cli: CliProcess | undefined;
  let stopped: Promise<void> | undefined;
  const stop = () => (stopped ??= Promise.resolve(cli?.stop()).then(project.removeFiles));

  try {
    await bundleFunctions(entryFile, project.functionsDirectory);
    signal?.throwIfAborted();
    cli = await spawnCli(project, environment, logFile);
    await cli.waitUntilReady(signal);
    return { host, ports: { auth, firestore, functions }, logFile, exited: cli.exited, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
