import { parseArgs } from 'node:util';

import { getFirestore } from 'firebase-admin/firestore';

import { rebuildAreaStats } from '@/functions/src/stats/rebuildAreaStats';

import { connectToProject } from './connectToProject';
import { runCommand } from './runCommand';

runCommand(async () => {
  // Refuses every argument, so that a guessed "--dry-run" does not write.
  parseArgs({});

  console.log(`Project: ${connectToProject()}`);
  const countByOutcome = await rebuildAreaStats({ firestore: getFirestore() });
  const totals = Object.entries(countByOutcome).map(([outcome, count]) => `${count} ${outcome}`);
  console.log(`areaStats documents: ${totals.join(', ')}`);

  if (countByOutcome.skipped > 0) {
    throw new Error('The skipped documents changed during the run. Run the command again at a quieter time.');
  }
});
