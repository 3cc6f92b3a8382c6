import { refreshStateReadiness } from '@/functions/src/admin/refreshReadiness';
import type { ServerContext } from '@/functions/src/core/context';

import { seedAccounts } from './seedAccounts';
import { seedAreas } from './seedAreas';
import { seedAttendance } from './seedAttendance';
import { seedComplaints } from './seedComplaints';
import { seedContent } from './seedContent';
import { seedHistory } from './seedHistory';
import { seedInspections } from './seedInspections';
import { seedSites } from './seedSites';

/** One step per feature, in dependency order. */
const SEED_STEPS: Record<string, (context: ServerContext, now: Date) => Promise<void>> = {
  areas: seedAreas,
  accounts: seedAccounts,
  complaints: seedComplaints,
  content: seedContent,
  sites: seedSites,
  attendance: seedAttendance,
  inspections: seedInspections,
  history: seedHistory,
  readiness: refreshStateReadiness,
};

/** Runs each step that this database has not had yet, so saved data keeps its edits and still gets a new step. */
export async function seedEmulators(context: ServerContext, now = new Date()): Promise<void> {
  for (const [name, runStep] of Object.entries(SEED_STEPS)) {
    const markerRef = context.firestore.collection('seedSteps').doc(name);
    if ((await markerRef.get()).exists) continue;
    await runStep(context, now);
    await markerRef.create({ completedAt: now.toISOString() });
  }
}
