import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { AppBarAction } from '@/components/ui/AppBar';
import { useNotifications } from '@/lib/notifications/useNotifications';
import { colors, spacing, tones } from '@/styles/tokens';
import { fonts } from '@/styles/typography';

const MAX_BADGE_COUNT = 9;

// The count is recomputed on every change of the upload queue, and rarely differs.
const MemoizedBellButton = memo(BellButton);

export function NotificationBell(): ReactElement {
  return <MemoizedBellButton count={useNotifications().unread.length} />;
}

function BellButton({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <AppBarAction
        icon="bell-outline"
        label={t('notifications.bell', { count })}
        onPress={() => router.navigate('/notifications')}
      />
      {count > 0 && (
        <Badge aria-hidden allowFontScaling={false} size={20} style={styles.badge}>
          {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    color: colors.text,
    backgroundColor: tones.pending.background,
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 20,
    pointerEvents: 'none',
  },
});
