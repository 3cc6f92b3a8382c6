import { randomUUID } from 'node:crypto';

import { importRecords } from '@/functions/src/imports/importRecords';
import { runImport } from '@/functions/src/imports/runImport';
import { createDistrictAdministrator } from '@/tests/support/administrators';
import { createIsolatedContext } from '@/tests/support/context';
import { STATE_ADMINISTRATOR } from '@/tests/support/sites';

import { createAreaCsv, EMRI_ROW, MOHI_ROW } from './areaCsv';

export const DISTRICT_ADMIN = createDistrictAdministrator({ id: 'district-1' });

/** A project of its own with GPs 3 and 4 in block 2 of district 1, and GP 9 in district 9. */
export async function createImportProject() {
  const context = createIsolatedContext();
  const distantRow = { ...MOHI_ROW, district_code: 9, block_code: 9, gp_code: 9 };
  await runImport(context, { kind: 'areas', bytes: createAreaCsv([MOHI_ROW, EMRI_ROW, distantRow]), isDryRun: false });

  return {
    context,
    importLines(kind, lines, { actor = STATE_ADMINISTRATOR, isDryRun = false } = {}) {
      const contentBase64 = Buffer.from(lines.join('\n')).toString('base64');
      const data = { importId: randomUUID(), kind, fileName: `${kind}.csv`, contentBase64, isDryRun };
      return importRecords(context, { actor, data, now: new Date() });
    },
    async readCollection(name) {
      return (await context.firestore.collection(name).get()).docs.map((snapshot) => snapshot.data());
    },
  };
}
