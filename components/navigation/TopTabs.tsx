import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { withLayoutContext } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TopTabLabel } from '@/components/ui/TopTabLabel';
import { colors, spacing } from '@/styles/tokens';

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
        tabBarLabel: ({ focused, children }) => <TopTabLabel text={children} isSelected={focused} />,
      }}
    >
      {tabs.map(({ name, title }) => (
        <TopTabNavigator.Screen key={name} name={name} options={{ title, tabBarAccessibilityLabel: title }} />
      ))}
    </TopTabNavigator>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.background },
  item: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  indicator: { height: 3, backgroundColor: colors.onPrimary },
});
