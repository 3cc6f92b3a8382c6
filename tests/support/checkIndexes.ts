import { getApps } from 'firebase-admin/app';

import { fetchMissingIndexes } from './missingIndexes';

// The emulator serves any query, while production refuses one that lacks its index.
afterAll(async () => {
  const projectIds = getApps().map((app) => app.options.projectId);
  const missingIndexes = (await Promise.all(projectIds.map(fetchMissingIndexes))).flat();
  if (missingIndexes.length === 0) return;

  throw new Error(
    `firestore.indexes.json lacks these indexes:\n${JSON.stringify(missingIndexes, null, 2)}\n` +
      'For a query that has only equality filters, see UNSORTED_FIELDS in dev/firestoreIndexes.ts.',
  );
});
