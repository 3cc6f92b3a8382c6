import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { layout } from '@/styles/layout';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const UNZOOMED = { scale: 1, x: 0, y: 0 };

/** Pinch or double-tap to zoom, and drag to move while zoomed. */
export function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const [{ scale, x, y }, setZoom] = useState(UNZOOMED);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
      setZoom((zoom) => {
        const nextScale = Math.min(zoom.scale * scaleChange, MAX_SCALE);
        return nextScale > 1 ? { ...zoom, scale: nextScale } : UNZOOMED;
      }),
    );
    const pan = Gesture.Pan().onChange(({ changeX, changeY }) =>
      setZoom((zoom) => (zoom.scale > 1 ? { ...zoom, x: zoom.x + changeX, y: zoom.y + changeY } : zoom)),
    );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => setZoom((zoom) => (zoom.scale > 1 ? UNZOOMED : { ...UNZOOMED, scale: DOUBLE_TAP_SCALE })));
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, []);

  return (
    // On Android a modal needs a gesture root of its own.
    <GestureHandlerRootView style={layout.fill}>
      <GestureDetector gesture={gesture}>
        <View style={styles.viewport}>
          <View style={[layout.fill, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
            {children}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
