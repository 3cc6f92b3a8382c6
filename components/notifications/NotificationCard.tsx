import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { UserNotification } from '@/domain/notification';
import { useFormat } from '@/lib/i18n/useFormat';
import { logError } from '@/lib/logError';
import { getNotificationPath } from '@/lib/notifications/getNotificationPath';
import { useMarkRead } from '@/lib/notifications/useNotifications';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

import { getNotificationAppearance } from './appearance';

interface NotificationCardProps {
  notification: UserNotification;
  onOpen?: () => void;
}

/** Pressing the card marks the notification as read and opens its record. */
export function NotificationCard({ notification, onOpen }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const markRead = useMarkRead();
  const isUnread = notification.readAt === null;

  function openRecord(): void {
    if (isUnread) markRead([notification]).catch(logError);
    onOpen?.();
    router.navigate(getNotificationPath(notification.data));
  }

  return (
    <Card onPress={openRecord} style={layout.row}>
      <IconTile {...getNotificationAppearance(notification.data.kind)} isFilled={isUnread} />
      <View style={layout.fill}>
        <Text variant="title">{notification.title}</Text>
        <Text variant="caption" color={colors.text}>
          {notification.body}
        </Text>
        <View style={layout.spreadRow}>
          <Text variant="caption">{formatAge(notification.createdAt)}</Text>
          {isUnread && <StatusChip tone="pending" icon="bell-ring-outline" label={t('notifications.unread')} />}
        </View>
      </View>
    </Card>
  );
}
