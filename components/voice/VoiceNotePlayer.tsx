import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/services';
import { describeRequestError } from '@/lib/api/describeError';
import { getMediaUri } from '@/lib/media/useMediaUri';
import { useIdentity } from '@/lib/session/useIdentity';
import { useAction } from '@/lib/ui/useAction';

/** Downloads the recording when it is first played. */
export function VoiceNotePlayer({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { ownerId } = useIdentity();
  const [playingUri, setPlayingUri] = useState<string | null>(null);
  const play = useAction(
    async () => setPlayingUri(await getMediaUri(services, ownerId, url, 'full')),
    describeRequestError,
  );

  useEffect(() => {
    if (playingUri) return services.device.audio.play(playingUri, () => setPlayingUri(null));
  }, [services, playingUri]);

  if (playingUri)
    return <Button variant="tonal" icon="stop" label={t('voice.stopPlaying')} onPress={() => setPlayingUri(null)} />;
  return <Button variant="tonal" icon="play" label={t('voice.play')} isLoading={play.isRunning} onPress={play.run} />;
}
