import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { ignoreAlreadyExists } from '../core/ignoreAlreadyExists';

/** Stores the default checklist as version 1, unless that version exists. */
export async function installDefaultChecklist(context: Pick<ServerContext, 'firestore'>, now: Date): Promise<void> {
  const checklist = createDefaultChecklist(now);
  const checklistRef = getCollection(context, 'checklists').doc(checklist.id);

  await checklistRef.create(checklist).catch(ignoreAlreadyExists);
}
