import type { Transaction } from 'firebase-admin/firestore';

import type { AreaPath } from '@/domain/areas/area';

import { getCollection } from './collections';
import type { ServerContext } from './context';

/** Document `auditLog/{id}`. Its area is the area of the changed record. */
export interface AuditEntry extends AreaPath {
  id: string;
  /** The name of the function that made the change. */
  action: string;
  /** Null for an operator command. */
  actorId: string | null;
  /** The path of the changed document. */
  documentPath: string;
  /** The values that the administrator supplied. */
  changes: Record<string, unknown>;
  createdAt: string;
}

export function writeAuditEntry(context: ServerContext, transaction: Transaction, entry: Omit<AuditEntry, 'id'>): void {
  const entryRef = getCollection(context, 'auditLog').doc();
  transaction.create(entryRef, { id: entryRef.id, ...entry });
}
