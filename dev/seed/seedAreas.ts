import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ServerContext } from '@/functions/src/core/context';
import { runImport } from '@/functions/src/imports/runImport';
import { formatImportReport } from '@/scripts/formatImportReport';

/** Imports the area file at `filePath`, and throws its problems. */
export async function importAreaFile(context: ServerContext, filePath: string): Promise<void> {
  const report = await runImport(context, { kind: 'areas', bytes: await readFile(filePath), isDryRun: false });
  if (!report.isApplied) throw new Error(formatImportReport(report));
}

export function seedAreas(context: ServerContext): Promise<void> {
  return importAreaFile(context, join(__dirname, 'areas.csv'));
}
