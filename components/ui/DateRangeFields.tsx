import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countRangeDays, getPresetRange, RANGE_PRESETS, type DateRange } from '@/domain/exports/dateRange';

import { Chip, ChipGroup } from './Chips';
import { DateField } from './DateField';

interface DateRangeFieldsProps {
  range: DateRange;
  error: string | undefined;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, error, onChange }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ChipGroup>
        {RANGE_PRESETS.map((preset) => {
          const presetRange = getPresetRange(preset, new Date());
          return (
            <Chip
              key={preset}
              label={t(`recordExport.presets.${preset}`)}
              isSelected={presetRange.fromDate === range.fromDate && presetRange.toDate === range.toDate}
              onPress={() => onChange(presetRange)}
            />
          );
        })}
      </ChipGroup>
      <DateField
        label={t('recordExport.fromDate')}
        value={range.fromDate}
        onChange={(fromDate) => onChange({ ...range, fromDate })}
      />
      <DateField
        label={t('recordExport.toDate')}
        value={range.toDate}
        hint={t('recordExport.dayCount', { count: countRangeDays(range) })}
        error={error}
        onChange={(toDate) => onChange({ ...range, toDate })}
      />
    </>
  );
}
