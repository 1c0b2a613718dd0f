import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeEach } from 'vitest';
import { PROJECT_DIRECTORY } from '../../dev/emulators/settings';
import { getEmulators } from './emulatorBackend';

/** Loads `firestore.rules` into a database that triggers no function, and empties it before each test. */
export async function setUpRulesEnvironment() {
  const { host, ports } = getEmulators();
  const rules = await readFile(path.join(PROJECT_DIRECTORY, 'firestore.rules'), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { host, port: ports.firestore, rules },
  });
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    signedOutClient: environment.unauthenticatedContext().firestore(),
    createSignedInClient: (uid: string) => environment.authenticatedContext(uid).firestore(),
    writeAsServer: (documentPath: string, data: object) =>
      environment.withSecurityRulesDisabled((context) => context.firestore().doc(documentPath).set(data)),
  };
}
