import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { ViewfinderHandle } from '@/context/device';
import { useSavePhoto } from '@/lib/media/useSavePhoto';
import { useAction } from '@/lib/ui/useAction';
import { useBackHandler } from '@/lib/ui/useBackHandler';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/tokens';

import { CameraPanel } from './CameraPanel';

interface PhotoCaptureScreenProps {
  title: string;
  subtitle?: string;
  deniedMessage: string;
  onReady?: () => void;
  /** Receives the local URL of the compressed photo. */
  onCapture: (url: string) => void;
  onCancel: () => void;
}

/** A full-screen camera that a form shows in place of itself. */
export function PhotoCaptureScreen(props: PhotoCaptureScreenProps): ReactElement {
  const { title, subtitle, deniedMessage, onReady, onCapture, onCancel } = props;
  const { t } = useTranslation();
  const { primary } = useTheme().colors;
  const savePhoto = useSavePhoto();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  useBackHandler(onCancel);

  const capture = useAction(
    async () => {
      if (viewfinderRef.current) onCapture(await savePhoto(await viewfinderRef.current.takePicture()));
    },
    () => t('media.captureFailed'),
  );

  function handleReady(): void {
    // A system dialog restarts the camera. If `onReady` opened that dialog, calling it again would loop.
    if (!isReady) onReady?.();
    setIsReady(true);
  }

  return (
    <Screen title={title} subtitle={subtitle} onBack={onCancel}>
      <CameraPanel ref={viewfinderRef} deniedMessage={deniedMessage} onReady={handleReady}>
        <Touchable
          aria-label={t('media.takePhoto')}
          disabled={!isReady || capture.isRunning}
          onPress={() => capture.run()}
          style={styles.shutterRing}
        >
          <View style={[layout.center, styles.shutter]}>
            {capture.isRunning ? (
              <ActivityIndicator color={primary} aria-hidden />
            ) : (
              <Icon name="camera" size={32} color={primary} />
            )}
          </View>
        </Touchable>
      </CameraPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shutterRing: {
    position: 'absolute',
    bottom: spacing.xxl,
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: 44,
    backgroundColor: colors.backdrop,
  },
  shutter: { width: 68, height: 68, borderRadius: 34, backgroundColor: colors.surface },
});
