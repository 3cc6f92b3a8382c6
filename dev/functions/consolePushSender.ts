import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/functions/src/core/context';
import { createFirestorePushSender } from '@/functions/src/notifications/firestorePushSender';

/** Records each message in `notifications` and prints it to the emulator's log. */
export function createConsolePushSender(firestore: Firestore): PushSender {
  const firestoreSender = createFirestorePushSender(firestore);

  return {
    send: async (userId, title, body, data) => {
      await firestoreSender.send(userId, title, body, data);
      console.info(`Push to ${userId}: ${title}: ${body}`);
    },
  };
}
