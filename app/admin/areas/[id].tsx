import type { ReactElement } from 'react';

import { RouteRecordLoader } from '@/components/admin/form/RouteRecordLoader';
import { AreaForm } from '@/components/admin/records/AreaForm';
import { areaSchema } from '@/domain/areas/area';

export default function EditAreaScreen(): ReactElement {
  return <RouteRecordLoader kind="area" schema={areaSchema} renderForm={(area) => <AreaForm area={area} />} />;
}
