import { hash } from 'node:crypto';

import type { CollectionReference } from 'firebase-admin/firestore';

import type { AreasById } from '@/domain/imports/areaRows';

const RECORD_ID_LENGTH = 20;

/** Reads the documents of every district that contains one of `areas`. */
export async function readDistrictDocuments<TDocument>(
  collection: CollectionReference<TDocument>,
  areas: AreasById,
): Promise<TDocument[]> {
  const documents: TDocument[] = [];
  for (const districtId of new Set([...areas.values()].map((area) => area.districtId))) {
    const { docs } = await collection.where('districtId', '==', districtId).get();
    for (const snapshot of docs) documents.push(snapshot.data());
  }
  return documents;
}

/** Derives an id from the values that identify a record in a file, so that every run gives the record the same one. */
export function createRecordId(...keyValues: (string | null)[]): string {
  const key = JSON.stringify(keyValues).normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
  return hash('sha256', key).slice(0, RECORD_ID_LENGTH);
}
