import { runCommand } from '@/scripts/runCommand';

import indexFile from '../firestore.indexes.json';
import { DEV_PROJECT_ID, EMULATOR_PORTS } from './emulators';
import { findMissingIndexes, parseIndexFile, parseUsageReport } from './firestoreIndexes';
import { createEmulatorContext } from './functions/emulatorContext';
import { runScheduledHandlers } from './scheduledHandlers';

async function fetchUsageReport(): Promise<unknown> {
  const project = `projects/${DEV_PROJECT_ID}`;
  const url = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/emulator/v1/${project}:indexUsage`;
  const response = await fetch(`${url}?database=${project}/databases/(default)`);
  if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}`);
  return response.json();
}

// The emulator serves any query, while production refuses one that lacks its index. This runs after the test suite.
runCommand(async () => {
  // The report covers one project, and the scheduled handlers' tests use projects of their own.
  await runScheduledHandlers(createEmulatorContext());

  const usedIndexes = parseUsageReport(await fetchUsageReport());
  if (usedIndexes.length === 0) throw new Error('The indexUsage report is empty, so no query was checked.');

  const missingIndexes = findMissingIndexes(usedIndexes, parseIndexFile(indexFile));
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks these indexes:\n${JSON.stringify(missingIndexes, null, 2)}\n` +
        'For a query that has only equality filters, see UNSORTED_FIELDS in dev/firestoreIndexes.ts.',
    );
  }
  console.log(`firestore.indexes.json serves all ${usedIndexes.length} multi-field queries that ran.`);
});
