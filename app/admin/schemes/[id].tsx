import type { ReactElement } from 'react';

import { RouteRecordLoader } from '@/components/admin/form/RouteRecordLoader';
import { SchemeForm } from '@/components/admin/schemes/SchemeForm';
import { schemeSchema } from '@/domain/schemes/scheme';

export default function EditSchemeScreen(): ReactElement {
  return (
    <RouteRecordLoader kind="scheme" schema={schemeSchema} renderForm={(scheme) => <SchemeForm scheme={scheme} />} />
  );
}
