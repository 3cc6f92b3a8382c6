import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { colors } from '@/styles/tokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 24, color = colors.secondaryText }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
