import { FirebaseError } from 'firebase/app';
import { signInAnonymously, type Auth } from 'firebase/auth';
import { doc, setDoc, type Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import {
  INSTALLS_COLLECTION,
  VERIFY_PURCHASE_FUNCTION,
  type VerifyPurchaseRequest,
} from '../../domain/install';
import { logFailure, rejectAfterTimeout } from '../../lib/async';
import type { InstallApi } from './InstallApi';

const WRITE_TIMEOUT_MS = 30_000;

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseInstallApi({ auth, firestore, functions }: FirebaseClients): InstallApi {
  let pendingUid: Promise<string> | undefined;

  /** `signInAnonymously` reuses a stored user, but two concurrent first calls would create two users. */
  function getUid(): Promise<string> {
    pendingUid ??= signInAnonymously(auth)
      .then(({ user }) => user.uid)
      .finally(() => (pendingUid = undefined));
    return pendingUid;
  }

  return {
    async writeInstall(registration) {
      const reference = doc(firestore, INSTALLS_COLLECTION, await getUid());
      await rejectAfterTimeout(setDoc(reference, registration, { merge: true }), WRITE_TIMEOUT_MS);
    },

    async submitReceipt(receipt) {
      await getUid();
      try {
        await httpsCallable<VerifyPurchaseRequest>(functions, VERIFY_PURCHASE_FUNCTION)({ receipt });
      } catch (error) {
        if (!(error instanceof FirebaseError && error.code === 'functions/permission-denied')) throw error;
        logFailure('Receipt verification', error);
      }
    },
  };
}
