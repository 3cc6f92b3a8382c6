import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBottomInset } from '@/lib/ui/useBottomInset';
import type { strings } from '@/locales';
import { layout } from '@/styles/layout';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '@/styles/tokens';
import { fonts } from '@/styles/typography';

/** The average width that a label and its gap need at the default font scale. */
const TAB_WIDTH_DP = 68;

interface BottomTab {
  /** The route's name in the layout's directory, and the key of its label. */
  name: keyof typeof strings.en.tabs;
  icon: IconName;
  activeIcon: IconName;
}

export function BottomTabs({ tabs }: { tabs: BottomTab[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(`tabs.${name}`) }} />
      ))}
    </Tabs>
  );
}

// The stock bar has a fixed height and equal columns, which cut five Hindi or English labels at 320 dp.
function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: BottomTab[] }): ReactElement {
  const { t } = useTranslation();
  const { primary, primaryContainer } = useTheme().colors;
  // The bar grows behind an open keyboard, so the tab's screen ends above the keyboard.
  const minHeight = useBottomInset();
  const fittingFontScale = useWindowDimensions().width / (tabs.length * TAB_WIDTH_DP);
  const maxFontScale = Math.max(1, Math.min(fittingFontScale, MAX_BAR_FONT_SCALE));

  return (
    <View role="tablist" style={[styles.bar, { minHeight, paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, activeIcon }) => {
        const title = t(`tabs.${name}`);
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? primary : colors.secondaryText;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                layout.center,
                styles.indicator,
                { backgroundColor: isActive ? primaryContainer : colors.surface },
              ]}
            >
              <Icon name={isActive ? activeIcon : icon} color={color} />
            </View>
            <Text
              variant="tab"
              color={color}
              // A word shrinks to fit, and is never broken across lines.
              numberOfLines={title.split(' ').length}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale}
              style={isActive && styles.activeLabel}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  indicator: { width: 56, height: 32, borderRadius: 16 },
  activeLabel: { fontFamily: fonts.semibold },
});
