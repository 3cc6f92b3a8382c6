import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VillageScene } from '@/components/illustrations/VillageScene';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import { useSessionState } from '@/lib/session/useIdentity';
import { callPhoneNumber } from '@/lib/ui/externalLinks';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/tokens';

import { LanguageToggle } from './LanguageField';

const SCENE_HEIGHT_FRACTION = 0.44;

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { helplineNumber } = useServices().config;
  const { signOutReason } = useSessionState();
  const { primary } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  // The scene gives its space to large text, so that the first button stays in view.
  const sceneHeightDp = (height * SCENE_HEIGHT_FRACTION) / Math.max(1, fontScale);
  const isFocused = useIsFocused();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={{ height: sceneHeightDp }}>
        <VillageScene />
        <View style={[styles.language, { top: insets.top + spacing.lg }]}>
          <LanguageToggle />
        </View>
      </View>
      <View style={styles.introduction}>
        <Text variant="display" role="heading" color={primary} align="center">
          {t('common.appName')}
        </Text>
        <Text align="center">{t('welcome.tagline')}</Text>
      </View>
      <View style={styles.actions}>
        {signOutReason && <Notice tone="pending" icon="logout" title={t(`login.failures.${signOutReason}`)} />}
        <Button
          icon="arrow-right"
          label={t('welcome.continueAsCitizen')}
          onPress={() => router.navigate('/location')}
        />
        <Button
          variant="outlined"
          icon="badge-account-outline"
          label={t('login.title')}
          onPress={() => router.navigate('/login')}
        />
        <View style={[layout.wrappingRow, layout.center]}>
          <Button
            variant="text"
            icon="phone"
            label={t('welcome.helpline', { number: helplineNumber })}
            onPress={() => callPhoneNumber(helplineNumber)}
          />
          <Button
            variant="text"
            icon="shield-lock-outline"
            label={t('welcome.privacy')}
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  language: { position: 'absolute', right: spacing.lg },
  introduction: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  actions: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
