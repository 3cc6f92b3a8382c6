import type { ReactElement } from 'react';

import { InboxList } from '@/components/complaints/list/InboxList';

export default function ToDoScreen(): ReactElement {
  return <InboxList tab="toDo" />;
}
