import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/services';
import type { Position } from '@/domain/position';

import { requestPosition, type PositionResult } from './requestPosition';

export type PositionStatus = PositionResult['status'] | 'searching';

export interface PhotoPosition {
  status: PositionStatus;
  /** Starts a search, unless one is running. Call it as the camera opens, so that the fix is ready by Submit. */
  startSearch(): void;
  /** Resolves when the running search ends, which is within 15 s. Closing the form cancels the wait for good. */
  waitForPosition(): Promise<Position | null>;
}

/** The position at which a draft's photo is taken. A restored draft keeps its own, since the user may have moved. */
export function usePhotoPosition(
  storedPosition: Position | null,
  onChange: (position: Position | null) => void,
): PhotoPosition {
  const { location } = useServices().device;
  const [status, setStatus] = useState<PositionStatus>(storedPosition ? 'found' : 'unavailable');
  const search = useRef(Promise.resolve(storedPosition));
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function searchPosition(): Promise<Position | null> {
    setStatus('searching');
    const result = await requestPosition(location);
    const position = result.status === 'found' ? result.position : null;
    setStatus(result.status);
    onChange(position);
    return position;
  }

  return {
    status,
    startSearch() {
      // One refusal holds for the whole form, so that each further photo does not prompt again.
      if (status !== 'searching' && status !== 'denied') search.current = searchPosition();
    },
    // Submit must not go on to queue a draft that the user has discarded or put aside meanwhile.
    waitForPosition: () =>
      new Promise((resolve) => {
        void search.current.then((position) => {
          if (isMounted.current) resolve(position);
        });
      }),
  };
}
