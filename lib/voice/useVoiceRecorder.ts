import { millisecondsInSecond } from 'date-fns/constants';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import { MAX_VOICE_NOTE_SECONDS } from '@/domain/limits';
import { logError } from '@/lib/logError';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

const TICK_MS = 250;

export interface VoiceRecorder {
  status: 'idle' | 'recording' | 'denied';
  elapsedSeconds: number;
  start(): Promise<void>;
  /** Resolves once any recording has been saved. */
  stop(): Promise<void>;
}

/** Records one voice note and passes its local URL to `onSave`. It stops at the limit or when the app is left. */
export function useVoiceRecorder(onSave: (url: string) => void): VoiceRecorder {
  const { connection, device, localMedia } = useServices();
  const { useRecorder } = device.audio;
  const recorder = useRecorder();
  const isForeground = useStore(connection.store, (state) => state.isForeground);
  const [status, setStatus] = useState<VoiceRecorder['status']>('idle');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  /** Null while a recording runs. */
  const pendingSave = useRef<Promise<void> | null>(Promise.resolve());

  const start = useAction(
    async () => {
      device.speech.stop();
      if (!(await recorder.start())) return setStatus('denied');
      pendingSave.current = null;
      setElapsedSeconds(0);
      setStatus('recording');
    },
    () => t('voice.recordingFailed'),
  );

  async function saveRecording(): Promise<void> {
    try {
      onSave(await localMedia.save(await recorder.stop(), 'm4a'));
    } catch (error) {
      logError(error);
      showToast('error', t('voice.recordingFailed'));
    }
    setStatus('idle');
  }

  function stop(): Promise<void> {
    pendingSave.current ??= saveRecording();
    return pendingSave.current;
  }

  useEffect(() => {
    if (status !== 'recording') return;
    const startedAtMs = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startedAtMs) / millisecondsInSecond)),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [status]);

  // Android's permission prompt also counts as leaving the app, so the first second is exempt.
  const mustStop = elapsedSeconds >= MAX_VOICE_NOTE_SECONDS || (!isForeground && elapsedSeconds > 0);
  useEffect(() => {
    if (mustStop) void stop();
  });

  return { status, elapsedSeconds, start: start.run, stop };
}
