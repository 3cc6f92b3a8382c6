import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { AppBarAction } from '@/components/ui/AppBar';
import { EmptyState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { useMarkRead, useNotifications } from '@/lib/notifications/useNotifications';
import { useAction } from '@/lib/ui/useAction';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const markRead = useAction(useMarkRead());

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        notifications.unread.length > 0 && (
          <AppBarAction
            icon="check-all"
            label={t('notifications.markAllRead')}
            onPress={() => markRead.run(notifications.unread)}
          />
        )
      }
    >
      <CachedList
        query={notifications}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
