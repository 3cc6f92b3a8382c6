import { EMULATOR_PORTS } from '@/dev/emulators';
import { findMissingIndexes, parseIndexFile, parseUsageReport } from '@/dev/firestoreIndexes';
import indexFile from '@/firestore.indexes.json';

// Some tests replace the global.
const { fetch } = globalThis;

/** Returns the indexes that the queries run so far in `projectId` need and that firestore.indexes.json lacks. */
export async function fetchMissingIndexes(projectId: string) {
  const project = `projects/${projectId}`;
  const url = `http://127.0.0.1:${EMULATOR_PORTS.firestore}/emulator/v1/${project}:indexUsage`;
  const response = await fetch(`${url}?database=${project}/databases/(default)`);
  if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}`);
  return findMissingIndexes(parseUsageReport(await response.json()), parseIndexFile(indexFile));
}
