import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useServices } from '@/context/services';
import { MAX_VOICE_NOTE_SECONDS } from '@/domain/limits';
import type { VoiceRecorder } from '@/lib/voice/useVoiceRecorder';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

import { VoiceNotePlayer } from './VoiceNotePlayer';

interface VoiceNoteFieldProps {
  recorder: VoiceRecorder;
  url: string | null;
  onRemove: () => void;
}

export function VoiceNoteField({ recorder, url, onRemove }: VoiceNoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices().device;

  if (url !== null) {
    return (
      <View style={layout.row}>
        <View style={layout.fill}>
          <VoiceNotePlayer url={url} />
        </View>
        <IconButton icon="delete-outline" label={t('voice.remove')} onPress={onRemove} />
      </View>
    );
  }

  if (recorder.status === 'recording') {
    const label = t('voice.recording', { seconds: recorder.elapsedSeconds, limit: MAX_VOICE_NOTE_SECONDS });
    return (
      <Card style={layout.row}>
        <View style={[layout.fill, layout.stack]}>
          <IconText icon="microphone" text={label} color={colors.danger} />
          <ProgressBar
            fraction={recorder.elapsedSeconds / MAX_VOICE_NOTE_SECONDS}
            label={label}
            color={colors.danger}
          />
        </View>
        <Button variant="danger" icon="stop" label={t('voice.stopRecording')} onPress={recorder.stop} />
      </Card>
    );
  }

  return (
    <>
      <Button variant="outlined" icon="microphone" label={t('voice.record')} onPress={recorder.start} />
      {recorder.status === 'denied' && (
        <Notice
          tone="pending"
          icon="microphone-off"
          title={t('voice.microphoneDenied')}
          message={t('voice.microphoneDeniedMessage')}
          onPress={openSettings}
        />
      )}
    </>
  );
}
