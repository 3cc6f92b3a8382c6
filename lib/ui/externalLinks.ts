import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@/domain/position';

import { showToast } from './toast';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', t('common.noAppForLink')));
}

export function callPhoneNumber(phoneNumber: string): void {
  openUrl(`tel:${phoneNumber}`);
}

/** Shows a point in the phone's own map app. */
export function openMapApp({ lat, lng }: Coordinates): void {
  openUrl(`${Platform.OS === 'ios' ? 'maps' : 'geo'}:${lat},${lng}?q=${lat},${lng}`);
}
