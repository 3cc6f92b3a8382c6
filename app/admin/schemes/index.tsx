import type { ReactElement } from 'react';

import { RecordListScreen } from '@/components/admin/list/RecordListScreen';
import { SchemeRecordCard } from '@/components/admin/records/recordCards';
import { createSchemeSource } from '@/lib/admin/recordSources';
import { useRecordList } from '@/lib/admin/useRecordList';

export default function AdminSchemesScreen(): ReactElement {
  const schemes = useRecordList(createSchemeSource, ({ title }) => [title.en, title.hi]);
  return (
    <RecordListScreen kind="scheme" list={schemes} renderItem={(scheme) => <SchemeRecordCard scheme={scheme} />} />
  );
}
