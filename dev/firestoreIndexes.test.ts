import indexFile from '../firestore.indexes.json';
import { findMissingIndexes, parseUsageReport } from './firestoreIndexes';

/** A leading "-" marks a descending field. */
function createIndex(...fieldPaths) {
  const fields = fieldPaths.map((path) => ({
    fieldPath: path.replace('-', ''),
    order: path.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
  }));
  return { collectionGroup: 'complaints', queryScope: 'COLLECTION', fields };
}

describe('findMissingIndexes', () => {
  const usedIndex = createIndex('gpId', 'status', 'updatedAt');

  it('accepts an index with its equality fields in another order', () => {
    expect(findMissingIndexes([usedIndex], [createIndex('status', 'gpId', 'updatedAt')])).toEqual([]);
  });

  it('needs no index for a query that has only equality filters', () => {
    expect(findMissingIndexes([createIndex('gpId', 'status')], [])).toEqual([]);
  });

  it.each([
    ['sorts in the other direction', createIndex('gpId', 'status', '-updatedAt')],
    ['sorts by another field', createIndex('gpId', 'updatedAt', 'status')],
    ['has a further field', createIndex('gpId', 'status', 'updatedAt', 'type')],
    ['is on another collection', { ...usedIndex, collectionGroup: 'users' }],
  ])('reports a query whose only candidate %s', (_description, declaredIndex) => {
    expect(findMissingIndexes([usedIndex], [declaredIndex])).toEqual([usedIndex]);
  });
});

describe('parseUsageReport', () => {
  it('gives the form of firestore.indexes.json', () => {
    const name = 'projects/demo/databases/(default)/collectionGroups/complaints/indexes/_';
    const index = { name, queryScope: 'COLLECTION', fields: createIndex('gpId', '-createdAt', '-__name__').fields };

    expect(parseUsageReport({ reports: [{ index }] })).toEqual([createIndex('gpId', '-createdAt')]);
  });
});

describe('firestore.indexes.json', () => {
  it.each(['indexes', 'fieldOverrides'])("stays within Firestore's quota of 200 %s", (key) => {
    expect(indexFile[key].length).toBeLessThanOrEqual(200);
  });

  it('declares no index twice', () => {
    const keys = indexFile.indexes.map((index) => JSON.stringify(index));

    expect(keys).toEqual([...new Set(keys)]);
  });
});
