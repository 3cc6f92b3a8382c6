import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';

/** Marks a write that has not reached the server. */
export function DeliveryChip({ status }: { status: 'pending' | 'failed' }): ReactElement {
  const { t } = useTranslation();
  if (status === 'failed') return <StatusChip tone="danger" icon="alert-circle-outline" label={t('uploads.failed')} />;
  return <StatusChip tone="pending" icon="cloud-upload-outline" label={t('uploads.pending')} />;
}
