import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AreaPickerSheet } from '@/components/areas/AreaPickerSheet';
import { Chip, ChipGroup } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import type { AttendanceReportRequest } from '@/domain/attendance/report';
import { addCalendarDays, getCalendarDate } from '@/domain/time';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

interface ReportControlsProps {
  request: AttendanceReportRequest;
  onChangeDate: (date: string) => void;
  onChangeBlock: (blockId: string | null) => void;
}

export function ReportControls({ request, onChangeDate, onChangeBlock }: ReportControlsProps): ReactElement {
  const { districtId, blockId = null, date } = request;
  const { t } = useTranslation();
  const blockLabel = useAreaLabel(blockId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.controls}>
      <View style={styles.dateRow}>
        <View style={layout.fill}>
          <DateField label={t('attendanceReport.date')} value={date} onChange={onChangeDate} />
        </View>
        <IconButton
          icon="chevron-left"
          label={t('attendanceReport.previousDay')}
          onPress={() => onChangeDate(addCalendarDays(date, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('attendanceReport.nextDay')}
          isDisabled={date >= getCalendarDate(new Date())}
          onPress={() => onChangeDate(addCalendarDays(date, 1))}
        />
      </View>
      <ChipGroup>
        <Chip
          label={t('attendanceReport.allBlocks')}
          isSelected={blockId === null}
          onPress={() => onChangeBlock(null)}
        />
        <Chip
          icon="filter-variant"
          label={(blockId && blockLabel) ?? t('location.choose.block')}
          isSelected={blockId !== null}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <AreaPickerSheet
          title={t('location.choose.block')}
          parentId={districtId}
          onSelect={(block) => {
            onChangeBlock(block.id);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  dateRow: { flexDirection: 'row', alignItems: 'flex-end' },
});
