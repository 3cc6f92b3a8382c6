import { t } from 'i18next';

import { describeRefusal } from '@/lib/api/describeError';
import type { ScanOutcome } from '@/lib/attendance/useScanOutcome';
import type { Formatter } from '@/lib/i18n/formatter';

/** Returns what happened to a scan and what the supervisor should do next. */
export function describeOutcome(outcome: ScanOutcome, { formatDistance, formatTime }: Formatter): string {
  switch (outcome.kind) {
    case 'refused':
      return describeRefusal(outcome.refusal);
    case 'saveFailed':
      return t('common.saveFailed');
    case 'clockSetBack':
      return t('attendanceScanner.messages.invalidTime');
    default: {
      const { siteName, scannedAt, distanceM, radiusM } = outcome.scan;
      return t(`attendanceScanner.messages.${outcome.kind}`, {
        site: siteName,
        time: formatTime(scannedAt),
        distance: formatDistance(distanceM ?? 0),
        radius: formatDistance(radiusM ?? 0),
      });
    }
  }
}
