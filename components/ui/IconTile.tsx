import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '@/styles/layout';
import { radius, tones, type Tone } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  /** Defaults to the role's colours. */
  tone?: Tone;
  isFilled?: boolean;
  isRound?: boolean;
}

export function IconTile({ icon, size = 48, tone, isFilled = false, isRound = false }: IconTileProps): ReactElement {
  const theme = useTheme();
  const { text, background } = tone
    ? tones[tone]
    : { text: theme.colors.primary, background: theme.colors.primaryContainer };
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : radius.md };

  return (
    <View style={[layout.center, shape, { backgroundColor: isFilled ? text : background }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={isFilled ? theme.colors.onPrimary : text} />
    </View>
  );
}
