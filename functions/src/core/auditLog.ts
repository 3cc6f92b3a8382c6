import type { Transaction } from 'firebase-admin/firestore';

import type { AuditEntry } from '@/domain/admin/auditEntry';

import { getCollection } from './collections';
import type { ServerContext } from './context';

export function writeAuditEntry(context: ServerContext, transaction: Transaction, entry: Omit<AuditEntry, 'id'>): void {
  const entryRef = getCollection(context, 'auditLog').doc();
  transaction.create(entryRef, { id: entryRef.id, ...entry });
}
