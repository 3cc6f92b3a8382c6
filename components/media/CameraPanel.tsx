import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppBarAction } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollContent } from '@/components/ui/Screen';
import type { ViewfinderProps } from '@/context/device';
import { useServices } from '@/context/services';
import { useCameraAccess } from '@/lib/media/useCameraAccess';
import { colors, spacing } from '@/styles/tokens';

interface CameraPanelProps extends Pick<ViewfinderProps, 'ref' | 'onReady' | 'onCodeScanned'> {
  /** Says what the user cannot do without the camera. */
  deniedMessage: string;
  /** Drawn over the viewfinder. */
  children: ReactNode;
}

/** The viewfinder with its torch, permission and failure states. The camera runs only while the screen is visible. */
export function CameraPanel({ deniedMessage, children, ...viewfinderProps }: CameraPanelProps): ReactElement {
  const { t } = useTranslation();
  const { camera, openSettings } = useServices().device;
  const { isDenied, canRun } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (isDenied) {
    return (
      <ScrollContent>
        <MessageState
          icon="camera-off-outline"
          tone="pending"
          title={t('media.cameraDeniedTitle')}
          message={deniedMessage}
        >
          <Button icon="cog-outline" label={t('common.openSettings')} onPress={openSettings} />
        </MessageState>
      </ScrollContent>
    );
  }
  if (hasFailed) {
    return (
      <ScrollContent>
        <MessageState
          icon="camera-off-outline"
          tone="danger"
          title={t('media.cameraFailedTitle')}
          message={t('media.cameraFailedMessage')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => setHasFailed(false)} />
        </MessageState>
      </ScrollContent>
    );
  }

  return (
    <View style={styles.panel}>
      {canRun && <camera.Viewfinder {...viewfinderProps} isTorchOn={isTorchOn} onError={() => setHasFailed(true)} />}
      {children}
      <View style={styles.torch}>
        <AppBarAction
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? t('media.torchOff') : t('media.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.viewfinder },
  torch: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    borderRadius: 24,
    backgroundColor: colors.backdrop,
  },
});
