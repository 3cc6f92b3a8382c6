import type { AppConfig } from '@/context/services';
import { DEV_EMAIL_DOMAIN } from '@/dev/emulators';

export const devConfig: AppConfig = {
  stateName: { en: 'Rajasthan', hi: 'राजस्थान' },
  helplineNumber: '181',
  officialEmailDomain: DEV_EMAIL_DOMAIN,
};
