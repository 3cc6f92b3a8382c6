import { hash } from 'node:crypto';

import { z } from 'zod';

import { ROLES } from '@/domain/accounts/roles';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { queuedRequestSchema } from '@/domain/schemas';

import type { HttpCall } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { prepareDailyUsage } from '../core/dailyLimit';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { createRefusal } from '../core/refusal';
import { getMediaRef } from './mediaRecords';
import { processPhoto } from './processPhoto';

const uploadSchema = queuedRequestSchema.pick({ requestId: true }).extend({ content: z.instanceof(Buffer) });

export const uploadMedia = defineHandler({ roles: ROLES, schema: uploadSchema }, (context, call) => {
  const { actor, data, now } = call;
  if (data.content.length > MAX_PHOTO_BYTES) {
    throw createRefusal('mediaTooLarge', `The body has ${data.content.length} bytes; the limit is ${MAX_PHOTO_BYTES}`, {
      limit: MAX_PHOTO_BYTES,
    });
  }

  return runIdempotentTransaction(context, 'uploadMedia', call, async (transaction) => {
    const limitName = actor.role === 'citizen' ? 'citizenUploads' : 'officialUploads';
    const countUsage = await prepareDailyUsage(context, transaction, call, limitName);
    const { photo, thumbnail } = await processPhoto(data.content);

    // The store is not part of the transaction. With the digest in the path, a retry rewrites the same files,
    // and a concurrent request with the same requestId cannot replace them with other content.
    const sha256 = hash('sha256', data.content);
    const [url, thumbnailUrl] = await Promise.all([
      context.mediaStore.put(photo, `${data.requestId}-${sha256}.jpg`),
      context.mediaStore.put(thumbnail, `${data.requestId}-${sha256}-thumbnail.jpg`),
    ]);

    const mediaRef = getMediaRef(context, url);
    countUsage();
    transaction.create(mediaRef, {
      id: mediaRef.id,
      url,
      thumbnailUrl,
      ownerId: actor.uid,
      contentType: 'image/jpeg',
      sha256,
      parent: null,
      createdAt: now.toISOString(),
    });
    return { result: { url } };
  });
});

export async function serveUploadMedia(
  context: ServerContext,
  { request, response, ...call }: HttpCall,
): Promise<void> {
  const data = { requestId: request.query.requestId, content: request.rawBody } as z.input<typeof uploadSchema>;
  response.json(await uploadMedia(context, { ...call, data }));
}
