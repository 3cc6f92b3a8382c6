import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ExportOutcome } from '@/lib/exports/useRecordExport';
import { useFormat } from '@/lib/i18n/useFormat';

export function ExportNotice({ outcome }: { outcome: ExportOutcome }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  if (outcome.kind === 'failed') {
    return (
      <Notice tone="danger" icon="alert-circle-outline" title={t('recordExport.failed')} message={outcome.cause} />
    );
  }
  if (outcome.kind === 'empty') {
    return (
      <Notice
        tone="pending"
        icon="calendar-search"
        title={t('recordExport.emptyTitle')}
        message={t('recordExport.emptyMessage')}
      />
    );
  }

  const { complaintCount, inspectionCount } = outcome.file;
  const counts = [
    t('recordExport.complaintCount', { count: complaintCount, value: formatNumber(complaintCount) }),
    t('recordExport.inspectionCount', { count: inspectionCount, value: formatNumber(inspectionCount) }),
  ];
  return (
    <Notice tone="success" icon="check-circle-outline" title={t('recordExport.ready')} message={counts.join(' · ')} />
  );
}
