import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import type { ScanView } from '@/lib/attendance/scanView';

import { ScanSummary } from './ScanSummary';

export function ScanCard({ scan }: { scan: ScanView }): ReactElement {
  return (
    <Card>
      <ScanSummary scan={scan} />
    </Card>
  );
}
