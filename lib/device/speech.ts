import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '@/context/device';
import { logError } from '@/lib/logError';

export const speech: Speech = {
  async hasVoice(language) {
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    return voices.some((voice) => voice.language.startsWith(language));
  },

  speak: (text, language) =>
    new Promise((resolve, reject) =>
      ExpoSpeech.speak(text.slice(0, ExpoSpeech.maxSpeechInputLength), {
        language,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      }),
    ),

  stop() {
    ExpoSpeech.stop().catch(logError);
  },
};
