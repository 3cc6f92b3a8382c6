import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { DeliveryChip } from '@/components/uploads/DeliveryChip';
import type { ComplaintSummary } from '@/domain/complaints/support';
import { layout } from '@/styles/layout';

import { TYPE_ICONS } from '../appearance';
import { ComplaintStatusChip } from '../ComplaintChips';
import { StepBar } from '../list/StepBar';

interface SummaryRowProps {
  summary: ComplaintSummary;
  caption: string;
  isPending?: boolean;
}

/** A neighbour's complaint, with its type's picture in place of their photo. */
export function SummaryRow({ summary, caption, isPending = false }: SummaryRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={layout.row}>
      <IconTile icon={TYPE_ICONS[summary.type]} size={84} />
      <View style={layout.fill}>
        <Text variant="title">{t(`complaintTypes.${summary.type}`)}</Text>
        <Text variant="caption">{caption}</Text>
        {isPending ? <DeliveryChip status="pending" /> : <ComplaintStatusChip status={summary.status} />}
        <StepBar status={summary.status} />
      </View>
    </View>
  );
}
