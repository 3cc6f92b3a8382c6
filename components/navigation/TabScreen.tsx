import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { AppBar, AppBarAction } from '@/components/ui/AppBar';
import { Footer } from '@/components/ui/Footer';
import type { ScreenProps } from '@/components/ui/Screen';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { useIdentity } from '@/lib/session/useIdentity';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

/** A role's top-level screen. Its app bar names the user's area and carries the bell and an official's account. */
export function TabScreen({
  subtitle,
  actions,
  footer,
  children,
  ...appBar
}: Omit<ScreenProps, 'onBack'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useIdentity();
  const areaLabel = useHomeAreaLabel();

  return (
    <View style={styles.screen}>
      <AppBar
        {...appBar}
        subtitle={subtitle ?? areaLabel}
        actions={
          <>
            {actions}
            <NotificationBell />
            {role !== 'citizen' && (
              <AppBarAction
                icon="account-circle-outline"
                label={t('account.title')}
                onPress={() => router.navigate('/account')}
              />
            )}
          </>
        }
      />
      <View style={layout.fill}>{children}</View>
      {Boolean(footer) && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
