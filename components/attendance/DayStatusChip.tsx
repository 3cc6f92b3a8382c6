import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import type { DayStatus } from '@/domain/attendance/dayStatus';

import { DAY_APPEARANCES } from './appearance';

export function DayStatusChip({ status }: { status: DayStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip {...DAY_APPEARANCES[status]} label={t(`attendance.days.${status}`)} />;
}
