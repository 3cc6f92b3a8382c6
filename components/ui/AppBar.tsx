import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_BAR_FONT_SCALE, spacing } from '@/styles/tokens';

import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function AppBar({ title, subtitle, actions, onBack }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const { primary } = useTheme().colors;
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: primary }}>
      <View style={styles.bar}>
        {onBack && <AppBarAction icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.titlesWithoutBack]}>
          <Text variant="heading" role="heading" color={colors.onPrimary} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color={colors.onPrimary} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

export function AppBarAction(props: IconButtonProps): ReactElement {
  return <IconButton {...props} color={colors.onPrimary} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: 72, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  titles: { flex: 1, padding: spacing.xs },
  titlesWithoutBack: { paddingLeft: spacing.md },
});
