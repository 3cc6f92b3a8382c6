import type { Services } from '@/context/services';
import { gpPathSchema, type Area } from '@/domain/areas/area';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';

const DEFAULT_GP = { gpId: 'gp-1', blockId: 'block-1', districtId: 'district-1', name: 'Mohi', nameHi: null };

export interface ComplaintOptions {
  photos: Buffer[];
  note?: string;
  gp?: Pick<Area, keyof typeof DEFAULT_GP>;
  ownerId?: string;
  orderKey?: string;
}

/** Saves `photos` and queues a drainage complaint, as the form does. Resolves to the item's id. */
export async function enqueueComplaint(
  { queue, localMedia }: Pick<Services, 'queue' | 'localMedia'>,
  { photos, note, gp = DEFAULT_GP, ownerId = CITIZEN_OWNER_ID, orderKey }: ComplaintOptions,
): Promise<string> {
  const { districtId, blockId, gpId } = gpPathSchema.parse(gp);
  const photoUrls = await Promise.all(photos.map((photo) => localMedia.save(new Uint8Array(photo), 'jpg')));
  return queue.enqueue(
    ownerId,
    {
      name: 'submitComplaint',
      payload: { gpId, type: 'drainage', note, photoUrls, position: null },
      display: { districtId, blockId, gpName: gp },
    },
    { orderKey, mediaUrls: photoUrls },
  );
}
