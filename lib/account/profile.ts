import type { Services } from '@/context/services';
import type { CitizenLocation } from '@/context/session';
import type { Language } from '@/domain/language';
import { CITIZEN_OWNER_ID, getIdentity } from '@/lib/session/identity';

/** Keeps every profile write behind `registerCitizen`, which creates the user document. */
export const PROFILE_ORDER = { orderKey: 'profile' };

export async function saveCitizenLocation(
  { queue, session }: Services,
  citizenLocation: CitizenLocation,
): Promise<void> {
  const payload = { gpId: citizenLocation.gp.id, language: session.store.getState().language };
  await queue.enqueue(CITIZEN_OWNER_ID, { name: 'registerCitizen', payload }, PROFILE_ORDER);
  await session.update({ citizenLocation });
}

/** Switches the app's language, and that of the user's future notifications. */
export async function saveLanguage({ queue, session }: Services, language: Language): Promise<void> {
  await session.update({ language });
  const identity = getIdentity(session.store.getState());
  if (identity) await queue.enqueue(identity.ownerId, { name: 'updateProfile', payload: { language } }, PROFILE_ORDER);
}
