import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/context/services';
import type { Position } from '@/domain/position';

import { requestPosition } from './requestPosition';

/** The phone's position, read whenever the screen gains focus; null until it is known. */
export function useCurrentPosition(): Position | null {
  const { location } = useServices().device;
  const [position, setPosition] = useState<Position | null>(null);
  const isDenied = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isDenied.current) return;
      void requestPosition(location).then((result) => {
        isDenied.current = result.status === 'denied';
        if (result.status === 'found') setPosition(result.position);
      });
    }, [location]),
  );
  return position;
}
