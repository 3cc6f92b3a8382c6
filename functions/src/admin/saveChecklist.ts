import { isDeepStrictEqual } from 'node:util';

import { saveChecklistSchema } from '@/domain/admin/requests';

import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { saveRecord } from './saveRecord';

/** Publishes `sections` as the version after `baseVersion`. Earlier versions stay, for inspections still queued. */
export const saveChecklist = defineHandler(
  { roles: ['smd'], requiresAdmin: true, schema: saveChecklistSchema },
  async (context, call) => {
    const { baseVersion, sections } = call.data;
    const checklists = getCollection(context, 'checklists');
    const baseChecklist = (await checklists.doc(String(baseVersion)).get()).data();
    if (!baseChecklist && baseVersion > 0) throw createRefusal('notFound', `baseVersion ${baseVersion} does not exist`);
    if (isDeepStrictEqual(baseChecklist?.sections, sections)) return { version: baseVersion };

    const version = baseVersion + 1;
    await saveRecord(context, call, {
      action: 'saveChecklist',
      recordRef: checklists.doc(String(version)),
      buildRecord(storedChecklist) {
        if (storedChecklist && !isDeepStrictEqual(storedChecklist.sections, sections)) {
          throw createRefusal('editConflict', `baseVersion ${baseVersion} is no longer the current version`);
        }
        return storedChecklist ?? { id: String(version), version, sections, createdAt: call.now.toISOString() };
      },
    });
    return { version };
  },
);
