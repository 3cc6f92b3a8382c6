import type { ReactElement } from 'react';

import { RouteRecordLoader } from '@/components/admin/form/RouteRecordLoader';
import { SiteForm } from '@/components/admin/sites/SiteForm';
import { siteSchema } from '@/domain/sites/site';

export default function EditSiteScreen(): ReactElement {
  return <RouteRecordLoader kind="site" schema={siteSchema} renderForm={(site) => <SiteForm site={site} />} />;
}
