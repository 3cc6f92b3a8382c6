import { getBounds } from 'geolib';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { MarkerMapProps } from '@/context/device';

/** About 1 km, so that a single marker shows its village. */
const MIN_SPAN_DEGREES = 0.01;
const MARGIN_FACTOR = 1.5;

export function MarkerMap({ markers }: MarkerMapProps): ReactElement {
  const { minLat, maxLat, minLng, maxLng } = getBounds(markers);
  const region = {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: Math.max((maxLat - minLat) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max((maxLng - minLng) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };

  return (
    // The key fits the map again when the markers' bounds change; otherwise the user's own panning stays.
    <MapView key={JSON.stringify(region)} initialRegion={region} toolbarEnabled={false} style={StyleSheet.absoluteFill}>
      {markers.map(({ id, lat, lng, title, description, color }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={title}
          description={description}
          pinColor={color}
        />
      ))}
    </MapView>
  );
}
