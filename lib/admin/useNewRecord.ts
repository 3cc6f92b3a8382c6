import { useState } from 'react';

import { useServices } from '@/context/services';

/** The fields that every new record starts with. The id lasts as long as the form, so a retry creates no duplicate. */
export function useNewRecord(): { id: string; isArchived: boolean } {
  const { device } = useServices();
  const [id] = useState(() => device.createUuid());
  return { id, isArchived: false };
}
