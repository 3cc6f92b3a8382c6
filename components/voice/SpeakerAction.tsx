import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction } from '@/components/ui/AppBar';
import { useSpeaker } from '@/lib/voice/useSpeaker';

/** An app bar button that reads `text` aloud. */
export function SpeakerAction({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { isSpeaking, speak, stop } = useSpeaker();

  if (isSpeaking) return <AppBarAction icon="stop-circle-outline" label={t('voice.stopReading')} onPress={stop} />;
  return <AppBarAction icon="volume-high" label={t('voice.readAloud')} onPress={() => speak(text)} />;
}
