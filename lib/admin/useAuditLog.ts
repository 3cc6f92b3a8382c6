import { useState } from 'react';

import { auditPageSchema, type AuditCursor, type AuditPage } from '@/domain/admin/auditLog';
import { useCachedCall } from '@/lib/cache/useCachedCall';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

interface AuditLog {
  page: CachedQuery<AuditPage>;
  pageIndex: number;
  showOlder(cursor: AuditCursor): void;
  showNewer(): void;
}

export function useAuditLog(districtId: string | null): AuditLog {
  const [cursors, setCursors] = useState<AuditCursor[]>([]);
  const request = { districtId, after: cursors[cursors.length - 1] ?? null };

  return {
    page: useCachedCall({ name: 'getAuditLog', request, schema: auditPageSchema }),
    pageIndex: cursors.length,
    showOlder: (cursor) => setCursors([...cursors, cursor]),
    showNewer: () => setCursors(cursors.slice(0, -1)),
  };
}
