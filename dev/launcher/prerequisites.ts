import { spawnSync } from 'node:child_process';
import { findChromium } from '../findChromium';

const MIN_NODE_VERSION = '20.19';
/** The Firestore emulator's minimum. A Firebase CLI that needs a newer Java says so when it starts. */
const MIN_JAVA_VERSION = '11';

export interface InstalledTools {
  nodeVersion: string;
  /** `undefined` when Java is not installed. */
  javaVersion?: string;
  hasFirebaseCli: boolean;
}

function isOlderVersion(version: string, minVersion: string): boolean {
  return version.localeCompare(minVersion, 'en', { numeric: true }) < 0;
}

function detectInstalledTools(): InstalledTools {
  // macOS has a `java` launcher even without a runtime, so only a successful run proves an installation.
  const java = spawnSync('java', ['-version'], { encoding: 'utf8' });
  return {
    nodeVersion: process.versions.node,
    javaVersion: java.status === 0 ? /version "([^"]+)"/.exec(java.stderr)?.[1] : undefined,
    hasFirebaseCli: spawnSync('sh', ['-c', 'command -v firebase']).status === 0,
  };
}

export function checkInstalledTools({ nodeVersion, javaVersion, hasFirebaseCli }: InstalledTools): void {
  if (isOlderVersion(nodeVersion, MIN_NODE_VERSION))
    throw new Error(`Node ${nodeVersion} is too old. Install Node ${MIN_NODE_VERSION} or later.`);
  if (!javaVersion)
    throw new Error(
      `Java was not found on PATH. The Firestore emulator needs JDK ${MIN_JAVA_VERSION} or later.`,
    );
  if (isOlderVersion(javaVersion, MIN_JAVA_VERSION))
    throw new Error(
      `Java ${javaVersion} is too old. The Firestore emulator needs JDK ${MIN_JAVA_VERSION} or later.`,
    );
  if (!hasFirebaseCli)
    throw new Error(
      'The Firebase CLI was not found on PATH. Install it with "npm install -g firebase-tools".',
    );
}

/** Throws an error that names the first missing prerequisite. */
export function checkPrerequisites(): void {
  checkInstalledTools(detectInstalledTools());
  findChromium();
}
