import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/styles/layout';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?: () => void;
  /** For a subtitle that shows a choice, such as a month. The title is part of the touch target. */
  onSubtitlePress?: () => void;
}

export function AppBar({ title, subtitle, actions, onBack, onSubtitlePress }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const { primary } = useTheme().colors;
  const insets = useSafeAreaInsets();

  const titles = (
    <>
      <Text variant="heading" role="heading" color={colors.onPrimary} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <View style={styles.subtitle}>
          <Text
            variant="caption"
            color={colors.onPrimary}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={layout.shrink}
          >
            {subtitle}
          </Text>
          {onSubtitlePress && <Icon name="menu-down" size={22} color={colors.onPrimary} />}
        </View>
      )}
    </>
  );

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: primary }}>
      <View style={styles.bar}>
        {onBack && <AppBarAction icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.titlesWithoutBackButton]}>
          {onSubtitlePress ? <Touchable onPress={onSubtitlePress}>{titles}</Touchable> : titles}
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
  titlesWithoutBackButton: { paddingLeft: spacing.md },
  subtitle: { flexDirection: 'row', alignItems: 'center' },
});
