import { getBounds } from 'geolib';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { MarkerMapProps } from '@/context/device';

const MARGIN_PERCENT = 20;
const MAX_LABELLED_MARKER_COUNT = 6;

function getOffset(value: number, start: number, end: number): `${number}%` {
  const fraction = start === end ? 0.5 : (value - start) / (end - start);
  return `${MARGIN_PERCENT + fraction * (100 - 2 * MARGIN_PERCENT)}%`;
}

/** Stands in for react-native-maps: the markers in their relative positions, on a drawn background. */
export function SchematicMap({ markers }: MarkerMapProps): ReactElement {
  const { minLat, maxLat, minLng, maxLng } = getBounds(markers);

  return (
    <View style={[StyleSheet.absoluteFill, styles.map]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice" aria-hidden>
        <Path d="M0 0h30l-6 26L0 30zM70 66l30-6v40H66z" fill="#DCEBD3" />
        <Path d="M62 0q4 18 18 20t20 12" stroke="#BBDCEB" strokeWidth={4} fill="none" />
        <Path d="M0 62q44-4 100-18M42 0q8 50-4 100M44 56l34 44" stroke="#FFFFFF" strokeWidth={2.5} fill="none" />
      </Svg>
      {markers.map(({ id, lat, lng, title, color }) => (
        <View
          key={id}
          style={[styles.marker, { left: getOffset(lng, minLng, maxLng), top: getOffset(lat, maxLat, minLat) }]}
        >
          <Icon name="map-marker" size={32} color={color} />
          {markers.length <= MAX_LABELLED_MARKER_COUNT && (
            <Text allowFontScaling={false} variant="captionLabel" align="center">
              {title}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: '#EEF0E6' },
  marker: { position: 'absolute', width: 120, marginLeft: -60, marginTop: -32, alignItems: 'center' },
});
