import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { playHaptic, type ResultKind } from './haptics';

const TOAST_DURATION_MS: Record<ResultKind, number> = { success: 3000, error: 6000 };

export const useToast = create<{ kind: ResultKind; message: string } | null>(() => null);

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(kind: ResultKind, message: string): void {
  hideToast();
  useToast.setState({ kind, message }, true);
  hideTimer = setTimeout(hideToast, TOAST_DURATION_MS[kind]);
  AccessibilityInfo.announceForAccessibility(message);
  playHaptic(kind);
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  useToast.setState(null, true);
}

export function hideErrorToast(): void {
  if (useToast.getState()?.kind === 'error') hideToast();
}
