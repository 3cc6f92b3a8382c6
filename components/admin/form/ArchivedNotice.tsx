import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { RecordKind } from '@/domain/admin/recordKind';

export function ArchivedNotice({ kind }: { kind: RecordKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="pending"
      icon="archive-outline"
      title={t('admin.form.isArchived')}
      message={t(`adminRecords.${kind}.archiveEffect`)}
    />
  );
}
