import { profileUpdateSchema, type ProfileUpdate } from '@/domain/accounts/user';
import { EMPTY_ELIGIBILITY, type Eligibility } from '@/domain/schemes/eligibility';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import { selectUnconfirmedItems, useEnqueue, useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity, useSessionState } from '@/lib/session/useIdentity';

import { PROFILE_ORDER } from './profile';

interface Profile {
  pushEnabled: boolean;
  eligibility: Eligibility;
}

/** The current identity's settings, with queued changes applied. */
export function useProfile(): Profile {
  const { uid } = useIdentity();
  const { official } = useSessionState();
  const stored = useCachedDocument(uid ? { collectionName: 'users', id: uid, schema: profileUpdateSchema } : null);
  const updates = selectUnconfirmedItems(useQueueItems(), 'updateProfile', stored.updatedAt);

  const storedProfile = { pushEnabled: official?.pushEnabled ?? true, eligibility: EMPTY_ELIGIBILITY, ...stored.data };
  return updates.reduce((profile, { operation }) => ({ ...profile, ...operation.payload }), storedProfile);
}

export function useUpdateProfile(): (changes: ProfileUpdate) => Promise<unknown> {
  const enqueue = useEnqueue();
  return (changes) => enqueue({ name: 'updateProfile', payload: changes }, PROFILE_ORDER);
}
