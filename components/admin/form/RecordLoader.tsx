import { useState, type ReactElement } from 'react';

import { QueryFallbackScreen } from '@/components/data/QueryFallbackScreen';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

interface RecordLoaderProps<Data> {
  title: string;
  query: CachedQuery<Data | null>;
  renderForm: (record: Data) => ReactElement;
}

/**
 * Opens a form on the first data that the server confirms. Saving a cached copy would undo later edits,
 * and following later updates would replace what is being typed.
 */
export function RecordLoader<Data extends object>({ title, query, renderForm }: RecordLoaderProps<Data>): ReactElement {
  const [record, setRecord] = useState<Data>();
  const liveData = query.status === 'live' ? query.data : undefined;
  if (!record && liveData) setRecord(liveData);

  if (record) return renderForm(record);
  return <QueryFallbackScreen title={title} query={{ ...query, data: liveData, updatedAt: null }} />;
}
