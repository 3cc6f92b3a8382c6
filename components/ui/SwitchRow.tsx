import type { ReactElement } from 'react';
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

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return <ListRow {...row} trailing={<Switch aria-label={row.title} value={value} onValueChange={onChange} />} />;
}
