import { router, usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { MaxFontScaleContext } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import { getNotificationPath } from '@/lib/notifications/getNotificationPath';
import { useMarkOpenRecordRead } from '@/lib/notifications/useMarkOpenRecordRead';
import { useNotificationAnnouncer } from '@/lib/notifications/useNotificationAnnouncer';
import { layout } from '@/styles/layout';
import { colors, MAX_FIXED_AREA_FONT_SCALE, radius, spacing } from '@/styles/tokens';

import { NotificationCard } from './NotificationCard';

/** Keeps the app bar's buttons reachable while a banner shows. */
const TOP_OFFSET_DP = 68;

/** Shows new notifications above every screen, and opens the record of a tapped system notification. */
export function NotificationHost(): ReactElement | null {
  const { t } = useTranslation();
  const { notifier } = useServices().device;
  const insets = useSafeAreaInsets();
  const { banner, dismissBanner } = useNotificationAnnouncer();
  useMarkOpenRecordRead();
  // On a cold start the index route first redirects to the role's home, which would replace the opened record.
  const hasLeftIndex = usePathname() !== '/';

  useEffect(() => {
    if (hasLeftIndex) return notifier.subscribeToTaps((data) => router.navigate(getNotificationPath(data)));
  }, [notifier, hasLeftIndex]);

  if (!banner) return null;
  return (
    <View role="alert" style={[styles.banner, { top: insets.top + TOP_OFFSET_DP }]}>
      <View style={layout.fill}>
        <MaxFontScaleContext value={MAX_FIXED_AREA_FONT_SCALE}>
          <NotificationCard notification={banner} onOpen={dismissBanner} />
        </MaxFontScaleContext>
      </View>
      <IconButton icon="close" label={t('notifications.hideBanner')} onPress={dismissBanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.background,
    boxShadow: '0 6px 16px rgba(24, 33, 43, 0.3)',
  },
});
