import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AreaPickerSheet } from '@/components/areas/AreaPickerSheet';
import { Button } from '@/components/ui/Button';
import { DateSheet } from '@/components/ui/DateSheet';
import { FilterChip } from '@/components/ui/FilterChip';
import { Stepper } from '@/components/ui/Stepper';
import type { AttendanceReportRequest } from '@/domain/attendance/report';
import { addCalendarDays, getCalendarDate } from '@/domain/time';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';

interface ReportControlsProps {
  request: AttendanceReportRequest;
  onChangeDate: (date: string) => void;
  onChangeBlock: (blockId: string | null) => void;
}

export function ReportControls({ request, onChangeDate, onChangeBlock }: ReportControlsProps): ReactElement {
  const { districtId, blockId = null, date } = request;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const blockLabel = useAreaLabel(blockId) ?? t('common.loading');
  const [openSheet, setOpenSheet] = useState<'date' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={layout.wrappingRow}>
      <View style={styles.stepper}>
        <Stepper
          previousLabel={t('attendanceReport.previousDay')}
          nextLabel={t('attendanceReport.nextDay')}
          hasNext={date < getCalendarDate(new Date())}
          onStep={(offset) => onChangeDate(addCalendarDays(date, offset))}
        >
          <Button
            variant="tonal"
            label={formatDate(date)}
            aria-label={`${t('attendanceReport.date')}: ${formatDate(date)}`}
            onPress={() => setOpenSheet('date')}
          />
        </Stepper>
      </View>
      <FilterChip
        label={t('areaTypes.block')}
        valueLabel={blockId && blockLabel}
        onOpen={() => setOpenSheet('block')}
        onClear={() => onChangeBlock(null)}
      />
      {openSheet === 'date' && (
        <DateSheet title={t('attendanceReport.date')} value={date} onChange={onChangeDate} onClose={closeSheet} />
      )}
      {openSheet === 'block' && (
        <AreaPickerSheet
          title={t('location.choose.block')}
          parentId={districtId}
          onSelect={(block) => {
            onChangeBlock(block.id);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexShrink: 1 },
});
