import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { OfficialRole } from '@/domain/accounts/roles';
import type { AreaPath } from '@/domain/areas/area';

import { assertWithinArea } from '../areas/assertWithinArea';
import { writeAuditEntry } from '../core/auditLog';
import type { ServerContext } from '../core/context';
import type { Call } from '../core/handler';
import { getChangedFields } from './getChangedFields';

type AdminRecord = { id: string } & Partial<AreaPath>;

interface RecordChange<TRecord extends AdminRecord> {
  /** The calling function's name, for the audit log. */
  action: string;
  recordRef: DocumentReference<TRecord>;
  /** Replaces the record's own area in the scope check and the audit entry. */
  area?: AreaPath;
  /** Returns the record to store. `storedRecord` is undefined for a new one. */
  buildRecord(storedRecord: TRecord | undefined, transaction: Transaction): TRecord | Promise<TRecord>;
}

function getAreaPath({ districtId = null, blockId = null, gpId = null }: Partial<AreaPath>): AreaPath {
  return { districtId, blockId, gpId };
}

/**
 * Creates or replaces a record, together with its audit entry. The record must lie within the actor's area both before
 * and after the change. A save that changes nothing writes nothing, so a retry is safe. Resolves to the earlier record.
 */
export function saveRecord<TRecord extends AdminRecord>(
  context: ServerContext,
  { actor, now }: Call<unknown, OfficialRole>,
  { action, recordRef, area, buildRecord }: RecordChange<TRecord>,
): Promise<TRecord | undefined> {
  return context.firestore.runTransaction(async (transaction) => {
    const storedRecord = (await transaction.get(recordRef)).data();
    if (storedRecord) assertWithinArea(actor, getAreaPath(area ?? storedRecord));

    const record = await buildRecord(storedRecord, transaction);
    const areaPath = getAreaPath(area ?? record);
    assertWithinArea(actor, areaPath);

    const changes = getChangedFields(storedRecord, record);
    if (Object.keys(changes).length === 0) return storedRecord;

    transaction.set(recordRef, record);
    writeAuditEntry(context, transaction, {
      ...areaPath,
      action,
      actorId: actor.uid,
      documentPath: recordRef.path,
      changes,
      createdAt: now.toISOString(),
    });
    return storedRecord;
  });
}
