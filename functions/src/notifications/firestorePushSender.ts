import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { PushSender } from '../core/context';

/** Delivers without a push vendor: the app listens to `notifications` and raises system notifications itself. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  return {
    send: async (userId, title, body, data) => {
      const notificationRef = getCollection({ firestore }, 'notifications').doc();
      await notificationRef.create({
        id: notificationRef.id,
        userId,
        title,
        body,
        data,
        createdAt: new Date().toISOString(),
        readAt: null,
      });
    },
  };
}
