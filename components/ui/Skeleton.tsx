import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { colors, radius } from '@/styles/tokens';

import { Card } from './Card';

const LINE_WIDTHS = ['70%', '90%', '40%'] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.stack}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={layout.row}>
          <View style={styles.thumbnail} />
          <View style={[layout.fill, layout.stack]}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

/** Holds the space of one card whose height is known. */
export function CardSkeleton({ heightDp }: { heightDp: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.line, { height: heightDp }]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 80, borderRadius: radius.sm, backgroundColor: colors.skeleton },
  line: { height: 14, borderRadius: radius.sm, backgroundColor: colors.skeleton },
});
