import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';

import { DiscardButton } from './DiscardButton';

export function CorruptItemCard({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t('uploads.corruptTitle')}
        message={t('uploads.corruptMessage')}
      />
      <DiscardButton itemId={itemId} />
    </Card>
  );
}
