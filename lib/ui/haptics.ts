import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logError } from '@/lib/logError';

export type ResultKind = 'success' | 'error';

export function playHaptic(kind: ResultKind): void {
  notificationAsync(kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    logError,
  );
}
