import { randomBytes } from 'node:crypto';

import { createEmulatorContext } from '@/dev/functions/emulatorContext';
import type { ServerContext } from '@/functions/src/core/context';

/** The project that the app and the emulated functions use. Test files share it, so never clear it. */
export const sharedContext = createEmulatorContext();

export function createUniqueId(): string {
  return randomBytes(6).toString('hex');
}

/** Returns an empty project, for handlers that act on every document, such as the scheduled ones. */
export function createIsolatedContext(): ServerContext {
  return createEmulatorContext(`demo-${createUniqueId()}`);
}
