import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { MapMarker } from '@/context/device';
import type { AttendanceReport } from '@/domain/attendance/report';
import { useFormat } from '@/lib/i18n/useFormat';
import { tones } from '@/styles/tokens';

import { AttendanceMap } from '../AttendanceMap';

/** Marks each present supervisor's first scan, or each block when the report does not list them all. */
export function ReportMap({ report }: { report: AttendanceReport }): ReactElement {
  const { t } = useTranslation();
  const { formatAreaLabel, formatTime } = useFormat();
  const color = tones.success.text;

  if (report.counts.present === 0) {
    return <Notice tone="neutral" icon="map-marker-off-outline" title={t('attendanceReport.noMarkers')} />;
  }

  const supervisorMarkers = report.rows.flatMap<MapMarker>(({ id, name, firstScan }) => {
    if (!firstScan) return [];
    const { lat, lng, siteName, scannedAt } = firstScan;
    return { id, lat, lng, color, title: name, description: `${siteName} · ${formatTime(scannedAt)}` };
  });
  if (supervisorMarkers.length === report.counts.present) return <AttendanceMap markers={supervisorMarkers} />;

  const blockMarkers = report.blocks.flatMap<MapMarker>(({ id, name, counts, center }) => {
    if (!center) return [];
    const description = t('attendanceReport.presentOfAll', { present: counts.present, total: counts.all });
    return { id, ...center, color, title: formatAreaLabel('block', name), description };
  });
  return <AttendanceMap markers={blockMarkers} />;
}
