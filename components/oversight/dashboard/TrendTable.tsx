import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TrendPoint } from '@/domain/stats/dashboard';
import { useFormat } from '@/lib/i18n/useFormat';
import type { Metric } from '@/lib/oversight/complaintSelection';

import { TableCell, TableRow } from './Table';

export interface TrendProps {
  trend: TrendPoint[];
  onSelect: (metric: Metric, month: string) => void;
}

/** The text equivalent of the trend chart, newest month first. */
export function TrendTable({ trend, onSelect }: TrendProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatNumber } = useFormat();
  const { primary } = useTheme().colors;
  const columns = [
    { metric: 'received', label: t('dashboard.metrics.received') },
    { metric: 'resolved', label: t('dashboard.resolved') },
  ] as const;

  return (
    <>
      <TableRow label={<Text variant="caption">{t('dashboard.month')}</Text>}>
        {columns.map(({ label }) => (
          <TableCell key={label} variant="caption" text={label} />
        ))}
      </TableRow>
      {[...trend].reverse().map((point) => (
        <TableRow key={point.month} label={<Text>{formatMonth(point.month)}</Text>}>
          {columns.map(({ metric, label }) => {
            const text = formatNumber(point[`${metric}Count`]);
            return (
              <Touchable
                key={metric}
                aria-label={`${formatMonth(point.month)}, ${label}: ${text}`}
                onPress={() => onSelect(metric, point.month)}
              >
                <TableCell variant="label" color={primary} text={text} />
              </Touchable>
            );
          })}
        </TableRow>
      ))}
    </>
  );
}
