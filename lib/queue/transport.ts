import { doc } from 'firebase/firestore';

import type { Api, DocumentWrite } from '@/context/backend';
import type { Session } from '@/context/session';
import type { Operation } from '@/domain/queue/operation';
import type { QueuedRequest } from '@/domain/schemas';
import { getRefusal } from '@/lib/api/errors';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';

/** How the upload queue reaches the server. */
export interface Transport {
  /** False for an official who has signed out, whose items wait for their next sign-in. */
  canSend(ownerId: string): boolean;
  uploadMedia: Api['uploadMedia'];
  sendOperation(ownerId: string, operation: Operation, request: QueuedRequest): Promise<unknown>;
}

export function createTransport(session: Session, api: Api): Transport {
  return {
    canSend: (ownerId) => ownerId === CITIZEN_OWNER_ID || ownerId === session.store.getState().official?.id,
    uploadMedia: api.uploadMedia,

    async sendOperation(ownerId, operation, request) {
      const write = getDocumentWrite(operation, request.capturedAt);
      if (!write) return api.callFunction(ownerId, operation.name, { ...operation.payload, ...request });
      await api.writeDocuments(ownerId, write).catch((error: unknown) => {
        // A stored notification can have expired on the server, and a lost read mark is nothing to report.
        if (operation.name !== 'markNotificationsRead' || !getRefusal(error)) throw error;
      });
      return null;
    },
  };
}

/** Returns the write for an operation on the user's own documents; every other operation is a callable function. */
function getDocumentWrite({ name, payload }: Operation, capturedAt: string): DocumentWrite | null {
  switch (name) {
    case 'updateProfile':
      return ({ transaction, firestore, uid }) => transaction.update(doc(firestore, 'users', uid), payload);
    case 'markNotificationsRead':
      return ({ transaction, firestore }) => {
        for (const id of payload.notificationIds) {
          transaction.update(doc(firestore, 'notifications', id), { readAt: capturedAt });
        }
      };
    case 'setSchemeSaved':
      return ({ transaction, firestore, uid }) => {
        const { schemeId, isSaved } = payload;
        const savedRef = doc(firestore, 'savedSchemes', `${uid}_${schemeId}`);
        if (isSaved) transaction.set(savedRef, { userId: uid, schemeId, savedAt: capturedAt });
        else transaction.delete(savedRef);
      };
    default:
      return null;
  }
}
