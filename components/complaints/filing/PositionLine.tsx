import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import type { Position } from '@/domain/position';
import { useFormat } from '@/lib/i18n/useFormat';
import type { PositionStatus } from '@/lib/location/usePhotoPosition';

const STATUS_ICONS: Record<PositionStatus, IconName> = {
  searching: 'crosshairs',
  found: 'crosshairs-gps',
  denied: 'crosshairs-off',
  unavailable: 'crosshairs-question',
};

export function PositionLine({
  status,
  position,
}: {
  status: PositionStatus;
  position: Position | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const distance = position ? formatDistance(position.accuracyM) : '';
  return <IconText icon={STATUS_ICONS[status]} text={t(`filing.position.${status}`, { distance })} />;
}
