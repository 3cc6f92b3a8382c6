import { isDeepStrictEqual } from 'node:util';

import {
  FieldValue,
  GrpcStatus,
  type BulkWriter,
  type DocumentReference,
  type Timestamp,
} from 'firebase-admin/firestore';

import type { AreaStats } from '@/domain/stats/areaStats';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { streamDocuments } from '../core/streamDocuments';
import { recountRecords } from './areaStatsRecount';

const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

type Outcome = 'unchanged' | 'created' | 'corrected' | 'removed' | 'skipped';

interface StoredStats {
  stats: AreaStats;
  updateTime: Timestamp;
}

/**
 * Makes `areaStats` agree with the complaints, inspections and attendance, and counts its documents by outcome.
 * It is safe while the app is in use: a document that changes during the run is skipped, so no new count is lost.
 */
export async function rebuildAreaStats(context: Pick<ServerContext, 'firestore'>): Promise<Record<Outcome, number>> {
  const collection = getCollection(context, 'areaStats');

  // The statistics are read first, so a record that changes after this point also changes an updateTime.
  const storedById = new Map<string, StoredStats>();
  for await (const snapshot of streamDocuments(collection)) {
    storedById.set(snapshot.id, { stats: snapshot.data(), updateTime: snapshot.updateTime });
  }
  const recount = await recountRecords(context);

  const countByOutcome = { unchanged: 0, created: 0, corrected: 0, removed: 0, skipped: 0 };
  const writer = context.firestore.bulkWriter();
  const repairs = [...new Set([...storedById.keys(), ...recount.keys()])].map(async (id) => {
    const outcome = await repairDocument(writer, collection.doc(id), storedById.get(id), recount.get(id)).catch(
      skipConflict,
    );
    countByOutcome[outcome] += 1;
  });
  await Promise.all([...repairs, writer.close()]);
  return countByOutcome;
}

async function repairDocument(
  writer: BulkWriter,
  ref: DocumentReference,
  stored: StoredStats | undefined,
  expected: AreaStats | undefined,
): Promise<Outcome> {
  if (isDeepStrictEqual(stored?.stats, expected)) return 'unchanged';
  if (!stored) {
    await writer.create(ref, { ...expected });
    return 'created';
  }

  const precondition = { lastUpdateTime: stored.updateTime };
  if (!expected) {
    await writer.delete(ref, precondition);
    return 'removed';
  }
  // set() takes no precondition, so update() replaces the document: it deletes each field that `expected` lacks.
  const deletions = Object.fromEntries(Object.keys(stored.stats).map((field) => [field, FieldValue.delete()]));
  await writer.update(ref, { ...deletions, ...expected }, precondition);
  return 'corrected';
}

function skipConflict(error: { code: GrpcStatus }): Outcome {
  if (!CONFLICT_CODES.includes(error.code)) throw error;
  return 'skipped';
}
