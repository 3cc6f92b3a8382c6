import { router } from 'expo-router';

/** Leaves the current screen, for the role's home when a link opened it directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
