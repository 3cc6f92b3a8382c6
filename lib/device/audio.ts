import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';

import type { Audio, Bytes, Recorder } from '@/context/device';
import { logError } from '@/lib/logError';

/** 30 s at this rate is 90 KB. */
const VOICE_BITS_PER_SECOND = 24_000;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: VOICE_BITS_PER_SECOND,
  web: { mimeType: 'audio/mp4', bitsPerSecond: VOICE_BITS_PER_SECOND },
};

export function createAudio(consumeFile: (uri: string) => Promise<Bytes>): Audio {
  function useRecorder(): Recorder {
    const recorder = useAudioRecorder(RECORDING_OPTIONS);
    return {
      async start() {
        if (!(await requestRecordingPermissionsAsync()).granted) return false;
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        await recorder.prepareToRecordAsync();
        recorder.record();
        return true;
      },
      async stop() {
        await recorder.stop();
        if (!recorder.uri) throw new Error('AudioRecorder.uri is null after stop()');
        return consumeFile(recorder.uri);
      },
    };
  }

  return {
    useRecorder,
    play(uri, onEnd) {
      // While recording is allowed, iOS plays through the earpiece.
      setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(logError);
      const player = createAudioPlayer(uri);
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.didJustFinish) onEnd();
      });
      player.play();
      return () => {
        player.pause();
        // `release` alone leaves the player in the module's list, where it stays for the life of the process.
        player.remove();
        player.release();
      };
    },
  };
}
