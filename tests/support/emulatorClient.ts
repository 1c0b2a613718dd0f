import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getFirestore, setDoc } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable, type Functions } from 'firebase/functions';
import { onTestFinished } from 'vitest';
import { PROJECT_ID } from '../../dev/emulators/settings';
import {
  FUNCTIONS_REGION,
  INSTALLS_COLLECTION,
  VERIFY_PURCHASE_FUNCTION,
  verifyPurchaseResponseSchema,
  type InstallRegistration,
} from '../../domain/install';
import { getEmulators } from './emulatorBackend';
import { buildRegistration } from './pushRecords';

/** Connects the client SDK to the emulators until the current test ends. The security rules apply to it. */
export function createClient() {
  const { host, ports } = getEmulators();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  onTestFinished(() => deleteApp(app));

  const client = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}

export async function createSignedInClient() {
  const client = createClient();
  const { user } = await signInAnonymously(client.auth);
  return { ...client, uid: user.uid };
}

/** Signs in and writes an install document, as the app does. */
export async function createRegisteredClient(overrides: Partial<InstallRegistration> = {}) {
  const client = await createSignedInClient();
  const registration = buildRegistration(overrides);
  await setDoc(doc(client.firestore, INSTALLS_COLLECTION, client.uid), registration, { merge: true });
  return { ...client, ...registration };
}

export async function callVerifyPurchase({ functions }: { functions: Functions }, request: unknown) {
  const { data } = await httpsCallable(functions, VERIFY_PURCHASE_FUNCTION)(request);
  return verifyPurchaseResponseSchema.parse(data);
}
