import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import type { CitizenLocation, Identity, SessionState } from '@/context/session';
import type { OfficialUser } from '@/domain/accounts/user';

import { getIdentity } from './identity';

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}

export function useOptionalIdentity(): Identity | null {
  const state = useSessionState();
  return useMemo(() => getIdentity(state), [state]);
}

export function useIdentity(): Identity {
  const identity = useOptionalIdentity();
  if (!identity) throw new Error('useIdentity requires a route that is guarded by identity');
  return identity;
}

export function useOfficial(): OfficialUser {
  const { official } = useSessionState();
  if (!official) throw new Error('useOfficial requires a route that is guarded by an official role');
  return official;
}

export function useCitizenLocation(): CitizenLocation {
  const { citizenLocation } = useSessionState();
  if (!citizenLocation) throw new Error('useCitizenLocation requires a route that is guarded by the citizen role');
  return citizenLocation;
}
