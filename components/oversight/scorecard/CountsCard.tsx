import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ScorecardFigures } from '@/domain/stats/scorecard';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { tones } from '@/styles/tokens';

const ROWS = [
  { name: 'receivedCount', icon: 'camera-outline', tone: 'info' },
  { name: 'resolvedCount', icon: 'check-circle-outline', tone: 'success' },
  { name: 'resolvedOnTimeCount', icon: 'clock-check-outline', tone: 'verified' },
] as const;

/** Each count as a bar relative to `figures.receivedCount`, which must be above 0. */
export function CountsCard({ figures }: { figures: ScorecardFigures }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <Card>
      {ROWS.map(({ name, icon, tone }) => (
        <View key={name} style={layout.row}>
          <IconTile icon={icon} tone={tone} />
          <View style={layout.fill}>
            <View style={layout.row}>
              <Text style={layout.fill}>{t(`scorecard.${name}`)}</Text>
              <Text variant="metric">{formatNumber(figures[name])}</Text>
            </View>
            <ProgressBar
              fraction={figures[name] / figures.receivedCount}
              label={t(`scorecard.${name}`)}
              color={tones[tone].text}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
