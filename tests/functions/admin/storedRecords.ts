import { getCollection } from '@/functions/src/core/collections';
import { sharedContext } from '@/tests/support/context';

export async function readRecord(documentPath: string) {
  return (await sharedContext.firestore.doc(documentPath).get()).data();
}

export async function readAuditEntries(documentPath: string) {
  const { docs } = await getCollection(sharedContext, 'auditLog').where('documentPath', '==', documentPath).get();
  return docs.map((snapshot) => snapshot.data());
}
