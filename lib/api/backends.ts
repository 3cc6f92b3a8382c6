import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache, memoryLruGarbageCollector } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Backend, Backends } from '@/context/backend';
import { FUNCTIONS_REGION } from '@/domain/region';

import { installAuthTimeout } from './authTimeout';

export function createBackends(options: FirebaseOptions, persistence: Persistence): Backends {
  installAuthTimeout();
  // Auth stores each user under the app's name. Renaming an app would lose every citizen's identity.
  return {
    citizen: createBackend('citizen', options, persistence),
    official: createBackend('official', options, persistence),
  };
}

function createBackend(appName: string, options: FirebaseOptions, persistence: Persistence): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    // The LRU collector keeps resume tokens, so subscribing again downloads only what changed.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryLruGarbageCollector({ cacheSizeBytes: 4_000_000 }) }),
    }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
  };
}
