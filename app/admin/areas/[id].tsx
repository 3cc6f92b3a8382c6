import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/admin/form/RecordLoader';
import { AreaForm } from '@/components/admin/records/AreaForm';
import { areaSchema } from '@/domain/areas/area';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';

export default function EditAreaScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRouteRecord('area', areaSchema);
  return (
    <RecordLoader title={t('adminRecords.area.edit')} query={query} renderForm={(area) => <AreaForm area={area} />} />
  );
}
