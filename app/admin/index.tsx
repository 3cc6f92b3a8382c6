import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkGrid, type AdminLink } from '@/components/admin/home/LinkGrid';
import { HomeReadiness } from '@/components/admin/readiness/HomeReadiness';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useReadiness } from '@/lib/admin/useReadiness';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { useIdentity } from '@/lib/session/useIdentity';

const PUBLISH_LINKS: AdminLink[] = [
  { name: 'scheme', path: '/admin/schemes' },
  { name: 'event', path: '/admin/events' },
  { name: 'contractor', path: '/admin/contractors' },
  { name: 'project', path: '/admin/projects' },
];

const FIELD_WORK_LINKS: AdminLink[] = [
  { name: 'account', path: '/admin/accounts' },
  { name: 'site', path: '/admin/sites' },
  { name: 'checklist', path: '/admin/checklist', isStateOnly: true },
  { name: 'holiday', path: '/admin/holidays' },
];

const RECORD_LINKS: AdminLink[] = [
  { name: 'area', path: '/admin/areas', isStateOnly: true },
  { name: 'import', path: '/admin/import' },
  { name: 'feedback', path: '/admin/feedback' },
  { name: 'auditEntry', path: '/admin/audit-log' },
];

export default function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const areaLabel = useHomeAreaLabel();
  const districts = useReadiness('district', useIdentity().area.districtId);

  return (
    <Screen title={t('admin.title')} subtitle={areaLabel}>
      <SyncBanner query={districts} />
      <ScrollContent>
        <HomeReadiness districts={districts} />
        <LinkGrid title={t('admin.sections.publish')} links={PUBLISH_LINKS} />
        <LinkGrid title={t('admin.sections.fieldWork')} links={FIELD_WORK_LINKS} />
        <LinkGrid title={t('admin.sections.records')} links={RECORD_LINKS} />
      </ScrollContent>
    </Screen>
  );
}
