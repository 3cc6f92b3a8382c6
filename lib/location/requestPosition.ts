import type { LocationProvider } from '@/context/device';
import { positionSchema, type Position } from '@/domain/position';
import { applyTimeout } from '@/lib/api/timeout';

const POSITION_TIMEOUT_MS = 15_000;

export type PositionResult = { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

/** Asks for permission if necessary, then for one fix. Never rejects. */
export async function requestPosition(location: LocationProvider): Promise<PositionResult> {
  try {
    if (!(await location.requestPermission())) return { status: 'denied' };
    const position = positionSchema.parse(await applyTimeout(location.getPosition(), POSITION_TIMEOUT_MS));
    return position ? { status: 'found', position } : { status: 'unavailable' };
  } catch {
    return { status: 'unavailable' };
  }
}
