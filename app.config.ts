import { env } from 'node:process';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import type { FirebaseOptions } from 'firebase/app';

import type { AppConfig } from './context/services';

/** The deployment's settings, which the production entry reads from `extra`. */
export interface ReleaseConfig {
  app: AppConfig;
  firebase: FirebaseOptions;
  hasGoogleMapsKey: boolean;
}

function requireVariable(name: string): string {
  const value = env[name];
  if (!value) throw new Error(`Environment variable ${name} is required; see .env.example`);
  return value;
}

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = env.GOOGLE_MAPS_API_KEY;
  const releaseConfig: ReleaseConfig = {
    hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey),
    firebase: { projectId: requireVariable('FIREBASE_PROJECT_ID'), apiKey: requireVariable('FIREBASE_API_KEY') },
    app: {
      stateName: { en: requireVariable('STATE_NAME'), hi: requireVariable('STATE_NAME_HI') },
      helplineNumber: requireVariable('HELPLINE_NUMBER'),
      officialEmailDomain: requireVariable('OFFICIAL_EMAIL_DOMAIN'),
    },
  };
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, ...releaseConfig },
  };
}
