import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { GpCounts } from '@/domain/admin/readiness';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { GpProgress } from './GpProgress';

interface ReadinessCardProps {
  title: string;
  gpCounts: GpCounts;
  onPress: () => void;
}

export function ReadinessCard({ title, gpCounts: { total, ready }, onPress }: ReadinessCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const unreadyCount = total - ready;

  return (
    <Card onPress={onPress} style={styles.card}>
      <GpProgress label={title} gpCount={ready} totalCount={total} />
      <View style={layout.row}>
        <Text variant="caption" style={layout.fill}>
          {unreadyCount === 0
            ? t('adminReadiness.allReadyTitle')
            : t('adminReadiness.unreadyCount', { count: unreadyCount, number: formatNumber(unreadyCount) })}
        </Text>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
