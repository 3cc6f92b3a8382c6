import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import type { ScoreBand } from '@/domain/inspections/score';
import { SCORE_BAND_TONES } from '@/lib/inspections/describeInspection';

export const SCORE_BAND_ICONS: Record<ScoreBand, IconName> = {
  good: 'check-circle-outline',
  fair: 'alert-circle-outline',
  poor: 'close-circle-outline',
};

export function ScoreBandChip({ band }: { band: ScoreBand }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip tone={SCORE_BAND_TONES[band]} icon={SCORE_BAND_ICONS[band]} label={t(`inspections.bands.${band}`)} />
  );
}
