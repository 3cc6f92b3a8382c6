import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/MessageState';
import { MonthSelector } from '@/components/ui/MonthSelector';
import { getCalendarMonth } from '@/domain/time';
import { useAttendedSites, type AttendedSite } from '@/lib/attendance/useAttendedSites';
import { useFormat } from '@/lib/i18n/useFormat';
import { openMapApp } from '@/lib/ui/externalLinks';
import { tones } from '@/styles/tokens';

import { AttendanceMap } from '../AttendanceMap';

/** The sites that the supervisor attended in a month, on a map and in a list. */
export function SiteHistory(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [month, setMonth] = useState(() => getCalendarMonth(new Date()));
  const sites = useAttendedSites(month);

  function describeSite({ dayCount, lastScannedAt }: AttendedSite): string {
    return t('attendanceHistory.siteVisits', { count: dayCount, date: formatDate(lastScannedAt) });
  }

  const markers = (sites.data ?? []).map((site) => ({
    ...site,
    title: site.name,
    description: describeSite(site),
    color: tones.success.text,
  }));

  return (
    <CachedList
      query={sites}
      header={
        <>
          <MonthSelector month={month} onChange={setMonth} />
          <AttendanceMap markers={markers} />
        </>
      }
      renderItem={(site) => (
        <Card>
          <ListRow
            icon="map-marker-check"
            tone="success"
            title={site.name}
            description={describeSite(site)}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() => openMapApp(site)}
          />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon="map-marker-outline"
          title={t('attendanceHistory.noSitesTitle')}
          message={t('attendanceHistory.noSitesMessage')}
        />
      }
    />
  );
}
