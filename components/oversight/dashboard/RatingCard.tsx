import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { Totals } from '@/domain/stats/dashboard';
import { layout } from '@/styles/layout';

import { RatingSummary } from '../RatingSummary';

export function RatingCard({ totals, onPress }: { totals: Totals; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasRatings = totals.ratingCount > 0;

  return (
    <Card title={t('dashboard.rating')} onPress={hasRatings ? onPress : undefined}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <RatingSummary averageRating={totals.averageRating} ratingCount={totals.ratingCount} />
        </View>
        {hasRatings && <Icon name="chevron-right" />}
      </View>
    </Card>
  );
}
