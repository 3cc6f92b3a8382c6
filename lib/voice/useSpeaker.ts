import { useFocusEffect } from 'expo-router';
import { t } from 'i18next';
import { useCallback, useState } from 'react';

import { useServices } from '@/context/services';
import { applyTimeout } from '@/lib/api/timeout';
import { useSessionState } from '@/lib/session/useIdentity';
import { showToast } from '@/lib/ui/toast';

/** A phone without a speech engine never answers the request for its voices. */
const VOICE_LOOKUP_TIMEOUT_MS = 5000;

interface Speaker {
  isSpeaking: boolean;
  speak(text: string): Promise<void>;
  stop(): void;
}

/** Reads text in the user's language until it ends or the screen loses focus. */
export function useSpeaker(): Speaker {
  const { speech } = useServices().device;
  const { language } = useSessionState();
  const [isSpeaking, setIsSpeaking] = useState(false);

  // Stopping while silent would start Android's speech engine each time that the screen is left.
  useFocusEffect(useCallback(() => (isSpeaking ? speech.stop : undefined), [speech, isSpeaking]));

  async function speak(text: string): Promise<void> {
    setIsSpeaking(true);
    try {
      if (await applyTimeout(speech.hasVoice(language), VOICE_LOOKUP_TIMEOUT_MS)) await speech.speak(text, language);
      else showToast('error', t('voice.noVoice'));
    } catch {
      // An engine can list a voice that it has not downloaded, and then fails to speak.
      showToast('error', t('voice.noVoice'));
    } finally {
      setIsSpeaking(false);
    }
  }

  return { isSpeaking, speak, stop: speech.stop };
}
