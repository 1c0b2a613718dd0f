import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore/lite';
import { sourceStatusesSchema, type SourceStatuses } from '../../domain/sourceStatus';
import { PROJECT_ID, type EmulatorAddress } from '../emulators/settings';

export function createStatusReader({ host, ports }: EmulatorAddress): () => Promise<SourceStatuses> {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
  connectFirestoreEmulator(firestore, host, ports.firestore);
  return async () =>
    sourceStatusesSchema.parse((await getDoc(doc(firestore, 'status/sources'))).data() ?? {});
}
