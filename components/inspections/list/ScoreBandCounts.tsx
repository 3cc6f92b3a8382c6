import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricCard, MetricRow } from '@/components/ui/MetricCard';
import { SCORE_BANDS, type ScoreBand } from '@/domain/inspections/score';
import { NO_VALUE } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import { SCORE_BAND_TONES } from '@/lib/inspections/describeInspection';
import type { InspectionFilter } from '@/lib/inspections/inspectionQuery';
import { useScoreBandCounts } from '@/lib/inspections/useScoreBandCounts';

interface ScoreBandCountsProps {
  filter: InspectionFilter;
  onSelect: (band: ScoreBand) => void;
}

/** The number of inspections in each band, for the filter's GP and dates. */
export function ScoreBandCounts({ filter, onSelect }: ScoreBandCountsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const counts = useScoreBandCounts(filter).data;

  return (
    <MetricRow>
      {SCORE_BANDS.map((band) => (
        <MetricCard
          key={band}
          value={counts ? formatNumber(counts[band]) : NO_VALUE}
          label={t(`inspections.bands.${band}`)}
          tone={SCORE_BAND_TONES[band]}
          onPress={() => onSelect(band)}
        />
      ))}
    </MetricRow>
  );
}
