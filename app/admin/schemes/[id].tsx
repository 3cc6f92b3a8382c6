import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/admin/form/RecordLoader';
import { SchemeForm } from '@/components/admin/schemes/SchemeForm';
import { schemeSchema } from '@/domain/schemes/scheme';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';

export default function EditSchemeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRouteRecord('scheme', schemeSchema);
  return (
    <RecordLoader
      title={t('adminRecords.scheme.edit')}
      query={query}
      renderForm={(scheme) => <SchemeForm scheme={scheme} />}
    />
  );
}
