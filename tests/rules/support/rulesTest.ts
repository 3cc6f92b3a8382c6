import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import { EMULATOR_PORTS } from '@/dev/emulators';

import { ALL_CALLERS, CALLERS, type CallerName } from './callers';

type Operation = (firestore: Firestore, uid: CallerName) => Promise<unknown>;

// The emulator applies firestore.rules to every project, and exempts this token from them.
const OWNER_TOKEN = 'owner';

const projectId = `demo-${randomUUID()}`;
const firestoreByCaller = new Map(ALL_CALLERS.map((uid) => [uid, createFirestore(uid, createCallerToken(uid))]));

/** The Lite SDK sends each operation as one request, so no caller holds a stream to the emulator. */
function createFirestore(appName: string, mockUserToken) {
  const firestore = getFirestore(initializeApp({ projectId }, appName));
  connectFirestoreEmulator(firestore, '127.0.0.1', EMULATOR_PORTS.firestore, { mockUserToken });
  return firestore;
}

function createCallerToken(uid: CallerName) {
  const { provider, claims } = CALLERS[uid];
  return provider && { ...claims, sub: uid, firebase: { sign_in_provider: provider } };
}

/** Gives the test file a project of its own that holds the callers' user documents and `documentByPath`. */
export function setUpRulesTest(documentByPath: Record<string, object> = {}) {
  beforeAll(async () => {
    // The SDK logs every refused request.
    setLogLevel('silent');

    const firestore = createFirestore('owner', OWNER_TOKEN);
    const batch = writeBatch(firestore);
    for (const [uid, { user }] of Object.entries(CALLERS)) {
      if (user) batch.set(doc(firestore, `users/${uid}`), user);
    }
    for (const [path, data] of Object.entries(documentByPath)) batch.set(doc(firestore, path), data);
    await batch.commit();
  });
}

/** Declares a test that runs `operation` as every caller and expects the rules to refuse all but `expectedCallers`. */
export function testAccess(title: string, operation: Operation, expectedCallers: CallerName[]) {
  it(`allows ${title} for ${expectedCallers.join(', ') || 'no caller'}`, async () => {
    const results = await Promise.all(ALL_CALLERS.map((uid) => isAllowed(operation, uid)));

    const allowedCallers = ALL_CALLERS.filter((_uid, index) => results[index]);
    expect(new Set(allowedCallers)).toEqual(new Set(expectedCallers));
  });
}

async function isAllowed(operation: Operation, uid: CallerName) {
  try {
    await operation(firestoreByCaller.get(uid), uid);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Declares the tests for a collection that only functions write. `path` is a stored document that holds `data`. */
export function testNoClientWrites(path: string, data: object) {
  testAccess('create', (firestore) => setDoc(doc(firestore, `${path}-copy`), data), []);
  testAccess('update', updateDocument(path, data), []);
  testAccess('delete', (firestore) => deleteDoc(doc(firestore, path)), []);
}

export function getDocument(path: string): Operation {
  return (firestore) => getDoc(doc(firestore, path));
}

export function listDocuments(path: string, ...constraints: QueryConstraint[]): Operation {
  return (firestore) => getDocs(query(collection(firestore, path), ...constraints));
}

export function updateDocument(path: string, fields: object): Operation {
  return (firestore) => updateDoc(doc(firestore, path), fields);
}
