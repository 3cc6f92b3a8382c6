import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createFirestoreMediaStore } from './media/firestoreMediaStore';
import { createFirestorePushSender } from './notifications/firestorePushSender';

const officialEmailDomain = defineString('OFFICIAL_EMAIL_DOMAIN', {
  description: 'Domain of the email addresses that official IDs map to. The app must be built with the same value.',
  input: { text: { nonEmpty: true } },
});

const firestore = getFirestore(initializeApp());

export = createFunctions({
  pushSender: createFirestorePushSender(firestore),
  mediaStore: createFirestoreMediaStore(firestore),
  getOfficialEmailDomain: () => officialEmailDomain.value(),
});
