import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import { ALL_CALLERS, CALLERS, type CallerName } from './callers';

type Operation = (firestore: Firestore, uid: CallerName) => Promise<unknown>;

let environment: RulesTestEnvironment;
const firestoreByCaller = new Map();

/** Gives the test file a project of its own that holds the callers' user documents and `documentByPath`. */
export function setUpRulesTest(documentByPath: Record<string, object> = {}) {
  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });

    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [uid, { user }] of Object.entries(CALLERS)) {
        if (user) batch.set(firestore.doc(`users/${uid}`), user);
      }
      for (const [path, data] of Object.entries(documentByPath)) batch.set(firestore.doc(path), data);
      await batch.commit();
    });

    for (const uid of ALL_CALLERS) firestoreByCaller.set(uid, createCallerContext(uid).firestore());
  });

  afterAll(() => environment.cleanup());
}

function createCallerContext(uid: CallerName) {
  const { provider, claims } = CALLERS[uid];
  if (!provider) return environment.unauthenticatedContext();
  return environment.authenticatedContext(uid, { ...claims, firebase: { sign_in_provider: provider } });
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
