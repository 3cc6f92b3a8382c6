import { useServices } from '@/context/services';
import { useIdentity } from '@/lib/session/useIdentity';

/** Calls a function at once. Admin changes need a connection and never enter the upload queue. */
export function useAdminCall(): (functionName: string, request: object) => Promise<unknown> {
  const { api } = useServices();
  const { ownerId } = useIdentity();
  return (functionName, request) => api.callFunction(ownerId, functionName, request);
}
