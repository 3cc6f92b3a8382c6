import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RATINGS, type Rating } from '@/domain/complaints/requests';
import { layout } from '@/styles/layout';
import { colors, spacing, TOUCH_TARGET_DP } from '@/styles/tokens';

interface RatingStarsProps {
  value: Rating | null;
  onChange: (rating: Rating | null) => void;
}

/** Pressing the chosen star again clears the rating. */
export function RatingStars({ value, onChange }: RatingStarsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('rating.label')} style={styles.row}>
      {RATINGS.map((rating) => {
        const isFilled = value !== null && rating <= value;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('rating.stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating === value ? null : rating)}
            style={[layout.center, styles.star]}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={34}
              color={isFilled ? colors.star : colors.secondaryText}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginVertical: -spacing.xs },
  star: { width: TOUCH_TARGET_DP, height: TOUCH_TARGET_DP },
});
