import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../domain/install';

export function createFirebaseClients(options: FirebaseOptions, persistence: Persistence) {
  // Every failure reaches its caller as a rejection. The SDK would also log each offline request as an error.
  setLogLevel('silent');
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    /** Belongs to an app without Auth, so catalog reads never wait for a token and carry no identity. */
    publicFirestore: getFirestore(initializeApp(options, 'public')),
  };
}
