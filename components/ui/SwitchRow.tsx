import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles, because the switch alone is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow {...row} trailing={<Switch accessibilityLabel={row.title} value={value} onValueChange={onChange} />} />
    </Pressable>
  );
}
