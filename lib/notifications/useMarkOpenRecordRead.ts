import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import { logError } from '@/lib/logError';

import { getNotificationPath } from './getNotificationPath';
import { useMarkRead, useNotifications } from './useNotifications';

/** Marks the notifications about the record on screen as read, however the user reached that record. */
export function useMarkOpenRecordRead(): void {
  const pathname = usePathname();
  const isForeground = useStore(useServices().connection.store, (state) => state.isForeground);
  const { unread, status } = useNotifications();
  const markRead = useMarkRead();
  // `unread` keeps a notification until its read mark is stored, which takes several renders.
  const markedIds = useRef(new Set<string>());

  useEffect(() => {
    // Offline, the record on screen can be older than its notification.
    if (!isForeground || status !== 'live') return;
    const matches = unread.filter(
      ({ id, data }) => getNotificationPath(data) === pathname && !markedIds.current.has(id),
    );
    if (matches.length === 0) return;
    for (const { id } of matches) markedIds.current.add(id);
    markRead(matches).catch(logError);
  }, [isForeground, status, unread, pathname, markRead]);
}
