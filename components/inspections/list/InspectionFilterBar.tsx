import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaPickerSheet } from '@/components/areas/AreaPickerSheet';
import { ChipGroup } from '@/components/ui/Chips';
import { FilterChip } from '@/components/ui/FilterChip';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Area } from '@/domain/areas/area';
import { SCORE_BANDS, SCORE_RANGES } from '@/domain/inspections/score';
import { useFormat } from '@/lib/i18n/useFormat';
import { SCORE_BAND_TONES } from '@/lib/inspections/describeInspection';
import type { InspectionFilter } from '@/lib/inspections/inspectionQuery';
import { useIdentity } from '@/lib/session/useIdentity';

import { SCORE_BAND_ICONS } from '../ScoreBandChip';
import { DateRangeSheet } from './DateRangeSheet';

type FilterName = keyof InspectionFilter;

interface InspectionFilterBarProps {
  filter: InspectionFilter;
  onChange: (filter: InspectionFilter) => void;
}

export function InspectionFilterBar({ filter, onChange }: InspectionFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName, formatDate } = useFormat();
  const { blockId } = useIdentity().area;
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const [gp, setGp] = useState<Area | null>(null);
  const { gpId, dateRange, scoreBand } = filter;
  const closeSheet = (): void => setOpenName(null);

  function applyChange(change: InspectionFilter): void {
    onChange({ ...filter, ...change });
    closeSheet();
  }

  function renderChip(name: FilterName, label: string, valueLabel: string | null | undefined): ReactElement {
    return (
      <FilterChip
        label={label}
        valueLabel={valueLabel}
        onOpen={() => setOpenName(name)}
        onClear={() => applyChange({ [name]: undefined })}
      />
    );
  }

  return (
    <ChipGroup>
      {renderChip('gpId', t('inspectionFilters.gp'), gpId && gp && formatAreaName(gp))}
      {renderChip(
        'dateRange',
        t('inspectionFilters.dates'),
        dateRange && `${formatDate(dateRange.fromDate)} – ${formatDate(dateRange.toDate)}`,
      )}
      {renderChip('scoreBand', t('inspections.score'), scoreBand && t(`inspections.bands.${scoreBand}`))}

      {openName === 'gpId' && (
        <AreaPickerSheet
          title={t('location.choose.gp')}
          parentId={blockId}
          onSelect={(area) => {
            setGp(area);
            applyChange({ gpId: area.id });
          }}
          onClose={closeSheet}
        />
      )}
      {openName === 'dateRange' && (
        <DateRangeSheet onApply={(range) => applyChange({ dateRange: range })} onClose={closeSheet} />
      )}
      {openName === 'scoreBand' && (
        <Sheet title={t('inspections.score')} onClose={closeSheet}>
          {SCORE_BANDS.map((band) => (
            <ListRow
              key={band}
              icon={SCORE_BAND_ICONS[band]}
              tone={SCORE_BAND_TONES[band]}
              title={t(`inspections.bands.${band}`)}
              description={t('inspectionFilters.scoreRange', SCORE_RANGES[band])}
              onPress={() => applyChange({ scoreBand: band })}
            />
          ))}
        </Sheet>
      )}
    </ChipGroup>
  );
}
