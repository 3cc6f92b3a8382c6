import { t } from 'i18next';
import { useRef, useState } from 'react';

import { logError } from '@/lib/logError';

import { hideErrorToast, showToast } from './toast';

export interface Action<Parameters extends unknown[]> {
  /** Never rejects. A call during a run is ignored, so a double tap acts once. */
  run(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
}

/** Runs what a button does, and shows a failure as a toast. The default message suits a write to the phone's storage. */
export function useAction<Parameters extends unknown[]>(
  perform: (...parameters: Parameters) => Promise<unknown>,
  describeFailure: (error: unknown) => string = () => t('common.saveFailed'),
): Action<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    // An earlier attempt's error would otherwise stay on screen beside this attempt's success.
    hideErrorToast();
    try {
      await perform(...parameters);
    } catch (error) {
      logError(error);
      showToast('error', describeFailure(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
