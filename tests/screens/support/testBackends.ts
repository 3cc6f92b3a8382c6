import type { Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import type { Backend, Backends } from '@/context/backend';
import { createEmulatorBackends } from '@/dev/client/emulatorBackends';
import { SHARED_FIRESTORE_PROJECT_ID } from '@/tests/support/context';

function routeToProjectFunctions(backend: Backend): Backend {
  const functionsUrl = `${backend.functionsUrl}/callInProject/${SHARED_FIRESTORE_PROJECT_ID}`;
  return { ...backend, functionsUrl, functions: getFunctions(backend.functions.app, functionsUrl) };
}

/** Returns backends whose Firestore client and functions use the test file's own project. */
export function createTestBackends(persistence: Persistence, ports): Backends {
  const options = { ports, firestoreProjectId: SHARED_FIRESTORE_PROJECT_ID };
  const { citizen, official } = createEmulatorBackends('127.0.0.1', persistence, options);
  return { citizen: routeToProjectFunctions(citizen), official: routeToProjectFunctions(official) };
}
