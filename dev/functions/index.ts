import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/src/createFunctions';

import { DEV_EMAIL_DOMAIN } from '../emulators';
import { createConsolePushSender } from './consolePushSender';
import { createLocalMediaStore, DEV_MEDIA_DIRECTORY } from './localMediaStore';

// The emulator runs this entry with dev/functions as its working directory.
const mediaDirectory = path.resolve('../..', DEV_MEDIA_DIRECTORY);

export = createFunctions({
  pushSender: createConsolePushSender(getFirestore(initializeApp())),
  mediaStore: createLocalMediaStore(mediaDirectory),
  getOfficialEmailDomain: () => DEV_EMAIL_DOMAIN,
});
