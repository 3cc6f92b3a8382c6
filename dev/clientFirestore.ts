import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  type EmulatorMockTokenOptions,
  type Firestore,
} from 'firebase/firestore';

import { EMULATOR_PORTS } from './emulators';

/** Returns a client for tests and benchmarks of the app's queries. Without `mockUserToken` it is signed out. */
export function createClientFirestore(projectId: string, mockUserToken?: EmulatorMockTokenOptions): Firestore {
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(firestore, '127.0.0.1', EMULATOR_PORTS.firestore, { mockUserToken });
  return firestore;
}
