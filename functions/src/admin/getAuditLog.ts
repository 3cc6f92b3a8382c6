import { FieldPath } from 'firebase-admin/firestore';

import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { createAuditItem, getAuditLogSchema, type AuditPage } from '@/domain/admin/auditLog';

import { assertWithinArea } from '../areas/assertWithinArea';
import { filterByArea } from '../areas/filterByArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { readDocuments } from '../core/readDocuments';

const PAGE_SIZE = 20;

/** Returns a page of entries, newest first. Names are resolved here, because the rules hide an SMD's name from a CEO. */
export const getAuditLog = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: getAuditLogSchema },
  async (context, { actor, data }): Promise<AuditPage> => {
    const area = { districtId: data.districtId ?? actor.districtId, blockId: null, gpId: null };
    assertWithinArea(actor, area);

    let query = filterByArea(getCollection(context, 'auditLog'), area)
      .orderBy('createdAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc');
    if (data.after) query = query.startAfter(data.after.createdAt, data.after.id);
    // The extra entry tells whether another page follows.
    const { docs } = await query.limit(PAGE_SIZE + 1).get();
    const entries = docs.slice(0, PAGE_SIZE).map((snapshot) => snapshot.data());
    const lastEntry = docs.length > PAGE_SIZE ? entries.at(-1) : undefined;

    const actorIds = entries.flatMap(({ actorId }) => actorId ?? []);
    const [actors, records] = await Promise.all([
      readDocuments(getCollection(context, 'users'), actorIds),
      Promise.all(entries.map(({ documentPath }) => readRecord(context, documentPath))),
    ]);
    return {
      items: entries.map((entry, index) => {
        const user = entry.actorId === null ? undefined : actors.get(entry.actorId);
        return createAuditItem(entry, user && user.role !== 'citizen' ? user.name : null, records[index]);
      }),
      nextCursor: lastEntry ? { createdAt: lastEntry.createdAt, id: lastEntry.id } : null,
    };
  },
);

/** An import's `documentPath` is a collection, which has no record. */
async function readRecord(context: ServerContext, documentPath: string): Promise<object | undefined> {
  return documentPath.includes('/') ? (await context.firestore.doc(documentPath).get()).data() : undefined;
}
