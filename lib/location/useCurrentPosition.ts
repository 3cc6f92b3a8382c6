import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/context/services';
import type { Position } from '@/domain/position';

import { requestPosition } from './requestPosition';

/** The phone's position, read whenever the screen gains focus; null until it is known. */
export function useCurrentPosition(): Position | null {
  const { location } = useServices().device;
  const [position, setPosition] = useState<Position | null>(null);
  // Asking again would show the permission or "turn on location" dialog on every visit.
  const hasFailed = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasFailed.current) return;
      void requestPosition(location).then((result) => {
        hasFailed.current = result.status !== 'found';
        if (result.status === 'found') setPosition(result.position);
      });
    }, [location]),
  );
  return position;
}
