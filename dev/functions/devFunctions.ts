import path from 'node:path';

import type { Firestore } from 'firebase-admin/firestore';

import type { CloudFunctions } from '@/functions/src/core/cloudFunctions';
import { createFunctions } from '@/functions/src/createFunctions';

import { DEV_EMAIL_DOMAIN } from '../emulators';
import { createConsolePushSender } from './consolePushSender';
import { createLocalMediaStore, DEV_MEDIA_DIRECTORY } from './localMediaStore';

// The emulator runs the functions with dev/functions as their working directory.
const mediaDirectory = path.resolve('../..', DEV_MEDIA_DIRECTORY);

export function createDevFunctions(firestore: Firestore): CloudFunctions {
  const services = {
    pushSender: createConsolePushSender(firestore),
    mediaStore: createLocalMediaStore(mediaDirectory),
    getOfficialEmailDomain: (): string => DEV_EMAIL_DOMAIN,
  };
  return createFunctions(services, firestore);
}
