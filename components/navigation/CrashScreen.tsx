import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { themesByRole } from '@/styles/themes';
import { colors, spacing } from '@/styles/tokens';

/** Replaces the whole app after a render or startup error, so it depends on no service. */
export function CrashScreen({ retry }: { retry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <ThemeProvider theme={themesByRole.citizen}>
      <View style={styles.screen}>
        <MessageState icon="alert-circle-outline" tone="danger" title={t('crash.title')} message={t('crash.message')}>
          <Button icon="refresh" label={t('common.retry')} onPress={retry} />
        </MessageState>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
});
