import { secondsInYear } from 'date-fns/constants';
import { z } from 'zod';

import { ROLES, type Actor } from '@/domain/accounts/roles';
import { mediaUrlSchema } from '@/domain/schemas';

import { assertWithinArea } from '../areas/assertWithinArea';
import { assertCanReadComplaint } from '../complaints/complaintAccess';
import type { HttpCall } from '../core/cloudFunctions';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { getMediaRef, type MediaParent } from './mediaRecords';

const mediaQuerySchema = z.object({ url: mediaUrlSchema, size: z.literal('thumbnail').optional() });

export const getMedia = defineHandler({ roles: ROLES, schema: mediaQuerySchema }, async (context, { actor, data }) => {
  const media = (await getMediaRef(context, data.url).get()).data();
  if (!media) throw createRefusal('notFound', `url "${data.url}" was not returned by uploadMedia`);
  if (media.ownerId !== actor.uid) await assertCanReadParent(context, actor, media.parent);

  const content = await context.mediaStore.get(data.size === 'thumbnail' ? media.thumbnailUrl : media.url);
  if (!content) throw createRefusal('notFound', `The MediaStore has no file for url "${data.url}"`);
  return { content, contentType: media.contentType };
});

export async function serveGetMedia(context: ServerContext, { request, response, ...call }: HttpCall): Promise<void> {
  const data = request.query as z.input<typeof mediaQuerySchema>;
  const { content, contentType } = await getMedia(context, { ...call, data });

  // Vary keeps an HTTP cache on a shared phone from serving one identity's photos to another.
  response.vary('Authorization').set('Cache-Control', `private, max-age=${secondsInYear}, immutable`);
  response.type(contentType).send(content);
}

async function assertCanReadParent(context: ServerContext, actor: Actor, parent: MediaParent | null): Promise<void> {
  const record = parent && (await getCollection(context, parent.collection).doc(parent.id).get()).data();
  if (!record) throw createRefusal('notAllowed', 'Only its owner can read an upload that has no parent');
  if ('citizenId' in record) return assertCanReadComplaint(actor, record);

  if (actor.role === 'citizen' || actor.role === 'supervisor' || (parent.collection === 'feedback' && !actor.isAdmin)) {
    throw createRefusal('notAllowed', `uid "${actor.uid}" cannot read collection "${parent.collection}"`);
  }
  assertWithinArea(actor, record);
}
