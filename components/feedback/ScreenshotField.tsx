import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useServices } from '@/context/services';
import { useSavePhoto } from '@/lib/media/useSavePhoto';
import { useAction } from '@/lib/ui/useAction';
import { layout } from '@/styles/layout';

interface ScreenshotFieldProps {
  url: string | null;
  onChange: (url: string | null) => void;
}

export function ScreenshotField({ url, onChange }: ScreenshotFieldProps): ReactElement {
  const { t } = useTranslation();
  const { pickers } = useServices().device;
  const savePhoto = useSavePhoto();

  const pickScreenshot = useAction(
    async () => {
      const uri = await pickers.pickImageUri();
      if (uri) onChange(await savePhoto(uri));
    },
    () => t('feedback.screenshotFailed'),
  );

  return (
    <Field label={t('feedback.screenshotLabel')}>
      {url === null ? (
        <Button
          variant="outlined"
          icon="image-plus"
          label={t('feedback.addScreenshot')}
          isLoading={pickScreenshot.isRunning}
          onPress={pickScreenshot.run}
        />
      ) : (
        <View style={layout.row}>
          <ViewablePhoto url={url} label={t('feedback.screenshot')} style={styles.screenshot} />
          <Button
            variant="outlined"
            icon="delete-outline"
            label={t('feedback.removeScreenshot')}
            onPress={() => onChange(null)}
            style={layout.shrink}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  screenshot: { width: 104, height: 140 },
});
