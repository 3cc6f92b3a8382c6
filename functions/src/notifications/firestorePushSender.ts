import { hash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { PushSender } from '../core/context';
import { getExpiryTime } from '../core/expiry';
import { ignoreAlreadyExists } from '../core/ignoreAlreadyExists';

/** Delivers without a push vendor: the app listens to `notifications` and raises system notifications itself. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  const notifications = getCollection({ firestore }, 'notifications');

  return {
    send: async (userId, title, body, data) => {
      // A digest spreads one key's writes over the id range; ids with a common prefix would form a hot spot.
      const notificationRef = data.deduplicationKey
        ? notifications.doc(hash('sha256', `${data.deduplicationKey}/${userId}`))
        : notifications.doc();
      const now = new Date();
      const times = { createdAt: now.toISOString(), readAt: null, expiresAt: getExpiryTime('notifications', now) };
      await notificationRef
        .create({ id: notificationRef.id, userId, title, body, data, ...times })
        .catch(ignoreAlreadyExists);
    },
  };
}
