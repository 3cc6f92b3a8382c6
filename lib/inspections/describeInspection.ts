import { t } from 'i18next';

import type { Inspection } from '@/domain/inspections/inspection';
import { getScoreBand, type ScoreBand } from '@/domain/inspections/score';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Tone } from '@/styles/tokens';

export const SCORE_BAND_TONES: Record<ScoreBand, Tone> = { good: 'success', fair: 'pending', poor: 'danger' };

export function getScoreTone(score: number): Tone {
  return SCORE_BAND_TONES[getScoreBand(score)];
}

/** Says, in the user's language, where the officer was relative to the site. */
export function describePosition({ positionCheck, distanceM }: Inspection, format: Formatter): string {
  return t(`inspections.positionChecks.${positionCheck}`, { distance: format.formatDistance(distanceM ?? 0) });
}
