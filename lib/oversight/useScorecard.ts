import { scorecardSchema, type Scorecard } from '@/domain/stats/scorecard';
import { useCachedCall } from '@/lib/cache/useCachedCall';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useQueueItems } from '@/lib/queue/useQueue';
import { useUnsentCounts } from '@/lib/queue/useUnsentCounts';
import { useCitizenLocation } from '@/lib/session/useIdentity';

export function useScorecard(): CachedQuery<Scorecard> {
  const { gp } = useCitizenLocation();
  const { delayedCount } = useUnsentCounts();
  // The server refuses a GP in which the citizen is not registered yet.
  const isRegistering = useQueueItems().some(
    ({ operation, delivery }) => operation.name === 'registerCitizen' && delivery.status === 'pending',
  );
  const query = useCachedCall(
    isRegistering ? null : { name: 'getScorecard', request: { gpId: gp.id }, schema: scorecardSchema },
  );
  return isRegistering && delayedCount > 0 ? { ...query, status: 'offline' } : query;
}
