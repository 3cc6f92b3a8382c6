import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { getImportableKinds, importRecordsSchema } from '@/domain/imports/request';

import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { runImport } from './runImport';

export const importRecords = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: importRecordsSchema },
  async (context, { actor, data: { importId, contentBase64, ...request }, now }) => {
    if (!getImportableKinds(actor.role).includes(request.kind)) {
      throw createRefusal('notAllowed', `role "${actor.role}" cannot import kind "${request.kind}"`);
    }

    const progressRef = getCollection(context, 'importProgress').doc(actor.uid);
    return runImport(
      context,
      {
        ...request,
        bytes: Buffer.from(contentBase64, 'base64'),
        onProgress: (counts) => progressRef.set({ id: actor.uid, importId, ...counts }),
      },
      { administrator: actor, now },
    );
  },
);
