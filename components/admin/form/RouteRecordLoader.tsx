import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import type { RecordKind } from '@/domain/admin/recordKind';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';

import { RecordLoader } from './RecordLoader';

interface RouteRecordLoaderProps<Data> {
  kind: RecordKind;
  schema: ZodType<Data>;
  renderForm: (record: Data) => ReactElement;
}

/** Opens the form of the record that the route's `id` parameter names. */
export function RouteRecordLoader<Data extends object>(props: RouteRecordLoaderProps<Data>): ReactElement {
  const { kind, schema, renderForm } = props;
  const { t } = useTranslation();
  const query = useRouteRecord(kind, schema);

  return <RecordLoader title={t(`adminRecords.${kind}.edit`)} query={query} renderForm={renderForm} />;
}
