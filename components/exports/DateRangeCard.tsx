import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { countRangeDays, getPresetRange, RANGE_PRESETS, type DateRange } from '@/domain/exports/dateRange';

interface DateRangeCardProps {
  range: DateRange;
  error: string | undefined;
  onChange: (range: DateRange) => void;
}

export function DateRangeCard({ range, error, onChange }: DateRangeCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card title={t('recordExport.period')}>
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
    </Card>
  );
}
