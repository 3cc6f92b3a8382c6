import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/core/context';
import { createFirestorePushSender } from '@/functions/src/notifications/firestorePushSender';

import { DEV_EMAIL_DOMAIN, DEV_PROJECT_ID, EMULATOR_PORTS } from '../emulators';
import { createLocalMediaStore, DEV_MEDIA_DIRECTORY } from './localMediaStore';

/** Returns a context for calling handlers directly. It shares its data and files with the emulated functions. */
export function createEmulatorContext(projectId = DEV_PROJECT_ID): ServerContext {
  // The Admin SDK takes emulator addresses only from the environment.
  process.env.FIRESTORE_EMULATOR_HOST ??= `127.0.0.1:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST ??= `127.0.0.1:${EMULATOR_PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION ??= 'none';

  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);

  return {
    firestore,
    auth: getAuth(app),
    pushSender: createFirestorePushSender(firestore),
    mediaStore: createLocalMediaStore(path.resolve(__dirname, '../..', DEV_MEDIA_DIRECTORY)),
    getOfficialEmailDomain: () => DEV_EMAIL_DOMAIN,
  };
}
