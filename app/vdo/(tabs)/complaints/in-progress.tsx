import type { ReactElement } from 'react';

import { InboxList } from '@/components/complaints/list/InboxList';

export default function InProgressScreen(): ReactElement {
  return <InboxList tab="inProgress" />;
}
