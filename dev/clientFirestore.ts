import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';

import { EMULATOR_PORTS } from './emulators';

/** Returns a signed-out client of the Firestore emulator, for tests and benchmarks of the app's public queries. */
export function createClientFirestore(projectId: string): Firestore {
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(firestore, '127.0.0.1', EMULATOR_PORTS.firestore);
  return firestore;
}
