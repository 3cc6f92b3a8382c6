import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/components/ui/IconText';
import type { MapMarker } from '@/context/device';
import { useServices } from '@/context/services';
import { colors, radius } from '@/styles/tokens';

/** Callers put a list below it, for screen readers and for a build that has no map. */
export function AttendanceMap({ markers }: { markers: MapMarker[] }): ReactElement | null {
  const { t } = useTranslation();
  const { MarkerMap } = useServices().device;

  if (markers.length === 0) return null;
  if (!MarkerMap) return <IconText icon="map-outline" text={t('attendance.mapUnavailable')} />;
  return (
    <View style={styles.frame}>
      <MarkerMap markers={markers} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 240, overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radius.md },
});
