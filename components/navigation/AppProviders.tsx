import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext, type Services } from '@/context/services';
import { logError } from '@/lib/logError';
import { layout } from '@/styles/layout';
import { fonts } from '@/styles/typography';

import { CrashScreen } from './CrashScreen';

const FONT_FILES = {
  [fonts.regular]: Mukta_400Regular,
  [fonts.semibold]: Mukta_600SemiBold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and stored data are loaded. Neither needs the network. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactElement | null {
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return SplashScreen.hide();
    Promise.all([services.start(), loadAsync(FONT_FILES)]).then(
      () => setStatus('ready'),
      (error) => {
        logError(error);
        setStatus('failed');
      },
    );
  }, [services, status]);

  if (status === 'loading') return null;
  if (status === 'failed') return <CrashScreen retry={() => setStatus('loading')} />;
  return (
    <GestureHandlerRootView style={layout.fill}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </GestureHandlerRootView>
  );
}
