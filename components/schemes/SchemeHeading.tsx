import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { Scheme } from '@/domain/schemes/scheme';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { SCHEME_ICONS } from './appearance';
import { describeSchemeKind } from './describeScheme';

export function SchemeHeading({ scheme }: { scheme: Scheme }): ReactElement {
  const { language } = useFormat();
  const hasLargeText = useHasLargeText();

  return (
    <View style={hasLargeText ? layout.stack : [layout.row, styles.starClearance]}>
      <IconTile icon={SCHEME_ICONS[scheme.category]} />
      <View style={layout.shrink}>
        <Text variant="title">{scheme.title[language]}</Text>
        <Text variant="caption">{describeSchemeKind(scheme)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  starClearance: { paddingRight: spacing.xxl + spacing.xs },
});
