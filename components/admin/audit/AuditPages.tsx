import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedView } from '@/components/data/CachedView';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/MessageState';
import { useAuditLog } from '@/lib/admin/useAuditLog';
import { useRowAreaLabels } from '@/lib/areas/useAreaLabel';

import { RECORD_ICONS } from '../recordIcons';
import { AuditCard } from './AuditCard';

/** Give it `districtId` as its key, so that another district starts at its first page. */
export function AuditPages({ districtId, header }: { districtId: string | null; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { page, pageIndex, showOlder, showNewer } = useAuditLog(districtId);
  const getAreaLabel = useRowAreaLabels(
    'auditLog',
    page.data?.items.map(({ areaId }) => areaId),
  );

  return (
    <CachedView key={pageIndex} query={page} header={header}>
      {({ items, nextCursor }) => (
        <>
          {items.length === 0 && (
            <EmptyState
              icon={RECORD_ICONS.auditEntry}
              title={t('adminAudit.emptyTitle')}
              message={t('adminAudit.emptyMessage')}
            />
          )}
          {items.map((item) => (
            <AuditCard key={item.id} item={item} areaLabel={getAreaLabel(item.areaId)} />
          ))}
          <ButtonRow>
            {pageIndex > 0 && <Button variant="outlined" label={t('adminAudit.newer')} onPress={showNewer} />}
            {nextCursor && (
              <Button variant="outlined" label={t('adminAudit.older')} onPress={() => showOlder(nextCursor)} />
            )}
          </ButtonRow>
        </>
      )}
    </CachedView>
  );
}
