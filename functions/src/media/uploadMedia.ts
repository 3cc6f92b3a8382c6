import { hash } from 'node:crypto';

import { z } from 'zod';

import { ROLES } from '@/domain/accounts/roles';
import { MAX_PHOTO_BYTES, MAX_VOICE_NOTE_BYTES } from '@/domain/limits';
import { queuedRequestSchema } from '@/domain/schemas';

import type { HttpCall } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { prepareDailyUsage } from '../core/dailyLimit';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { createRefusal } from '../core/refusal';
import { getMediaRef, MEDIA_TYPES } from './mediaRecords';
import { storePhoto, storeVoiceNote } from './storeMedia';

const uploadSchema = queuedRequestSchema
  .pick({ requestId: true })
  .extend({ content: z.instanceof(Buffer), contentType: z.enum(MEDIA_TYPES).default('image/jpeg') });

const HANDLING_BY_TYPE = {
  'image/jpeg': { limit: MAX_PHOTO_BYTES, storeContent: storePhoto },
  'audio/mp4': { limit: MAX_VOICE_NOTE_BYTES, storeContent: storeVoiceNote },
};

export const uploadMedia = defineHandler({ roles: ROLES, schema: uploadSchema }, (context, call) => {
  const { actor, data, now } = call;
  const { limit, storeContent } = HANDLING_BY_TYPE[data.contentType];
  if (data.content.length > limit) {
    throw createRefusal('mediaTooLarge', `The body has ${data.content.length} bytes; the limit is ${limit}`, { limit });
  }

  return runIdempotentTransaction(context, 'uploadMedia', call, async (transaction) => {
    const limitName = actor.role === 'citizen' ? 'citizenUploads' : 'officialUploads';
    const countUsage = await prepareDailyUsage(context, transaction, call, limitName);

    // The store is not part of the transaction. With the digest in the path, a retry rewrites the same files,
    // and a concurrent request with the same requestId cannot replace them with other content.
    const sha256 = hash('sha256', data.content);
    const { url, thumbnailUrl } = await storeContent(context.mediaStore, data.content, `${data.requestId}-${sha256}`);

    const mediaRef = getMediaRef(context, url);
    countUsage();
    transaction.create(mediaRef, {
      id: mediaRef.id,
      url,
      thumbnailUrl,
      ownerId: actor.uid,
      contentType: data.contentType,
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
  // Any other declared type is decoded as an image, which refuses what is not one.
  const contentType = request.is('audio/*') ? 'audio/mp4' : 'image/jpeg';
  const data = { requestId: request.query.requestId, content: request.rawBody, contentType } as z.input<
    typeof uploadSchema
  >;
  response.json(await uploadMedia(context, { ...call, data }));
}
