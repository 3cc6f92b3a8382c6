import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from '@/components/data/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { DayStatus } from '@/domain/attendance/dayStatus';
import type { ScanView } from '@/lib/attendance/scanView';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { layout } from '@/styles/layout';

import { DayStatusChip } from './DayStatusChip';
import { ScanCard } from './ScanCard';

interface DayScansSheetProps {
  title: string;
  caption?: string;
  status: DayStatus;
  scans: CachedQuery<ScanView[]>;
  onClose: () => void;
}

/** One supervisor's status and scans on one date. */
export function DayScansSheet({ title, caption, status, scans, onClose }: DayScansSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={layout.wrappingRow}>
        <DayStatusChip status={status} />
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
      {scans.data?.map((scan) => <ScanCard key={scan.id} scan={scan} />) ?? <QueryFallback query={scans} />}
      {scans.data?.length === 0 && <Text>{t('attendance.noScansOnDay')}</Text>}
    </Sheet>
  );
}
