import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateRangeFields } from '@/components/ui/DateRangeFields';
import { Sheet } from '@/components/ui/Sheet';
import { countRangeDays, getPresetRange, type DateRange } from '@/domain/exports/dateRange';

interface DateRangeSheetProps {
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ onApply, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(() => getPresetRange('thisMonth', new Date()));
  const isReversed = countRangeDays(range) < 1;

  return (
    <Sheet
      title={t('inspectionFilters.dates')}
      onClose={onClose}
      footer={<Button label={t('inspectionFilters.apply')} isDisabled={isReversed} onPress={() => onApply(range)} />}
    >
      <DateRangeFields
        range={range}
        error={isReversed ? t('recordExport.reversedRange') : undefined}
        onChange={setRange}
      />
    </Sheet>
  );
}
