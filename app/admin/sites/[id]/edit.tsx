import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/admin/form/RecordLoader';
import { SiteForm } from '@/components/admin/sites/SiteForm';
import { siteSchema } from '@/domain/sites/site';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';

export default function EditSiteScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRouteRecord('site', siteSchema);
  return (
    <RecordLoader title={t('adminRecords.site.edit')} query={query} renderForm={(site) => <SiteForm site={site} />} />
  );
}
