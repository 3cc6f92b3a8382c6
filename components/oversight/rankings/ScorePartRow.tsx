import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { layout } from '@/styles/layout';

import { ColorSwatch } from '../Legend';

interface ScorePartRowProps {
  color: string;
  label: string;
  points: string;
  description: string;
}

export function ScorePartRow({ color, label, points, description }: ScorePartRowProps): ReactElement {
  return (
    <View style={layout.row}>
      <ColorSwatch color={color} />
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <Text variant="label">{label}</Text>
          <Text variant="label">{points}</Text>
        </View>
        <Text variant="caption">{description}</Text>
      </View>
    </View>
  );
}
