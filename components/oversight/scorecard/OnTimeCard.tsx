import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { ScorecardFigures } from '@/domain/stats/scorecard';
import { colors, spacing, tones } from '@/styles/tokens';

import { getRateTone, type RateTone } from '../getRateTone';

const PICTOGRAM_ICON_COUNT = 10;

const ICON_BY_TONE: Record<RateTone, IconName> = {
  success: 'emoticon-happy-outline',
  warning: 'emoticon-neutral-outline',
  danger: 'emoticon-sad-outline',
  neutral: 'timer-sand',
};

/** The resolution rate as a face and ten icons, for a citizen who reads neither text nor percentages. */
export function OnTimeCard({ figures: { resolutionRate } }: { figures: ScorecardFigures }): ReactElement {
  const { t } = useTranslation();
  const tone = getRateTone(resolutionRate);
  const filledCount = resolutionRate === null ? null : Math.round((resolutionRate / 100) * PICTOGRAM_ICON_COUNT);

  return (
    <Card style={styles.card}>
      <IconTile icon={ICON_BY_TONE[tone]} tone={tone} size={88} isRound />
      <Text variant="heading" role="heading" color={tones[tone].text} align="center">
        {t(`scorecard.verdicts.${tone}`)}
      </Text>
      {filledCount === null ? (
        <Text align="center">{t('scorecard.noRate')}</Text>
      ) : (
        <>
          <Pictogram filledCount={filledCount} />
          <Text align="center" style={styles.sentence}>
            {t('scorecard.onTimeRate', { filledCount })}
          </Text>
          <Text variant="caption" align="center">
            {t('scorecard.rateScope')}
          </Text>
        </>
      )}
    </Card>
  );
}

function Pictogram({ filledCount }: { filledCount: number }): ReactElement {
  return (
    <View style={styles.pictogram}>
      {Array.from({ length: PICTOGRAM_ICON_COUNT }, (_, index) =>
        index < filledCount ? (
          <Icon key={index} name="check-circle" size={26} color={tones.success.text} />
        ) : (
          <Icon key={index} name="circle-outline" size={26} color={colors.outline} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  pictogram: { flexDirection: 'row' },
  sentence: { paddingHorizontal: spacing.xl },
});
