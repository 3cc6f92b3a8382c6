import type { ReactElement } from 'react';

import { StateAdminGuard } from '@/components/admin/home/StateAdminGuard';
import { GuardedStack } from '@/components/navigation/GuardedStack';

export default function AreasLayout(): ReactElement {
  return (
    <StateAdminGuard>
      <GuardedStack />
    </StateAdminGuard>
  );
}
