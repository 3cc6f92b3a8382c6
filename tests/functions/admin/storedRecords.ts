import { sharedContext } from '@/tests/support/context';

import { findDocuments } from '../support/findDocuments';

export async function readRecord(documentPath: string) {
  return (await sharedContext.firestore.doc(documentPath).get()).data();
}

export function readAuditEntries(documentPath: string) {
  return findDocuments(sharedContext, 'auditLog', 'documentPath', documentPath);
}
