import type { ReactElement } from 'react';

import { InboxList } from '@/components/complaints/list/InboxList';

export default function DoneScreen(): ReactElement {
  return <InboxList tab="done" />;
}
