import { randomBytes } from 'node:crypto';

import { DEV_PROJECT_ID } from '@/dev/emulators';
import { createEmulatorContext } from '@/dev/functions/emulatorContext';
import type { ServerContext } from '@/functions/src/core/context';

export const SHARED_FIRESTORE_PROJECT_ID = process.env.TEST_FIRESTORE_PROJECT_ID ?? DEV_PROJECT_ID;

/** The data that the app and the emulated functions see. */
export const sharedContext: ServerContext = {
  ...createEmulatorContext(SHARED_FIRESTORE_PROJECT_ID),
  // The Auth emulator signs every client in to its default project.
  auth: createEmulatorContext().auth,
};

export function createUniqueId(): string {
  return randomBytes(6).toString('hex');
}

/** Returns an empty project, for handlers that act on every document, such as the scheduled ones. */
export function createIsolatedContext(): ServerContext {
  return createEmulatorContext(`demo-${createUniqueId()}`);
}
