import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RATINGS } from '@/domain/complaints/requests';
import type { Totals } from '@/domain/stats/dashboard';
import { formatScore } from '@/lib/i18n/formatFigures';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

function getStarIcon(starValue: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) return 'star';
  return roundedRating > starValue - 1 ? 'star-half-full' : 'star-outline';
}

export function RatingSummary({
  averageRating,
  ratingCount,
}: Pick<Totals, 'averageRating' | 'ratingCount'>): ReactElement {
  const { t } = useTranslation();
  if (averageRating === null) return <Text color={colors.secondaryText}>{t('dashboard.noRatings')}</Text>;

  const rating = formatScore(averageRating, 1);
  return (
    <View style={layout.row}>
      <Text variant="display">{rating}</Text>
      <View style={layout.fill}>
        <View accessible role="img" aria-label={t('dashboard.stars', { rating })} style={styles.stars}>
          {RATINGS.map((starValue) => (
            <Icon key={starValue} name={getStarIcon(starValue, averageRating)} size={26} color={colors.chartAmber} />
          ))}
        </View>
        <Text variant="caption">{t('dashboard.ratingCount', { count: ratingCount })}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
