import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { withLayoutContext } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '@/components/ui/Text';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '@/styles/tokens';

const TopTabNavigator = withLayoutContext(createMaterialTopTabNavigator().Navigator);

interface TopTab {
  /** The route's name in the layout's directory. */
  name: string;
  title: string;
}

/** Swipeable tabs that continue the app bar. */
export function TopTabs({ tabs }: { tabs: TopTab[] }): ReactElement {
  const { primary } = useTheme().colors;

  return (
    <TopTabNavigator
      screenOptions={{
        lazy: true,
        sceneStyle: styles.scene,
        tabBarStyle: { backgroundColor: primary },
        tabBarItemStyle: styles.item,
        tabBarIndicatorStyle: styles.indicator,
        tabBarLabel: renderLabel,
      }}
    >
      {tabs.map(({ name, title }) => (
        <TopTabNavigator.Screen key={name} name={name} options={{ title, tabBarAccessibilityLabel: title }} />
      ))}
    </TopTabNavigator>
  );
}

function renderLabel({ focused, children }: { focused: boolean; children: string }): ReactElement {
  return (
    <Text
      variant="label"
      color={colors.onPrimary}
      align="center"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={!focused && styles.inactiveLabel}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.background },
  item: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  indicator: { height: 3, backgroundColor: colors.onPrimary },
  inactiveLabel: { opacity: 0.9 },
});
