import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '@/styles/layout';
import { colors, TOUCH_TARGET_DP } from '@/styles/tokens';

import { TopTabLabel } from './TopTabLabel';
import { Touchable } from './Touchable';

interface AppBarTabsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs under the app bar that switch the view of one list. Tabs that are routes use TopTabs. */
export function AppBarTabs<Value>({ options, value, onChange }: AppBarTabsProps<Value>): ReactElement {
  const { primary } = useTheme().colors;

  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: primary }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[layout.center, styles.tab, { borderColor: isSelected ? colors.onPrimary : primary }]}
          >
            <TopTabLabel text={option.label} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding separates the white indicator from the light content below it.
  bar: { flexDirection: 'row', paddingBottom: 1 },
  tab: { flex: 1, minHeight: TOUCH_TARGET_DP, borderBottomWidth: 3 },
});
