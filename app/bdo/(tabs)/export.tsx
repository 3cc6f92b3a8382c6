import type { ReactElement } from 'react';

import { ExportScreen } from '@/components/exports/ExportScreen';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function BlockExportScreen(): ReactElement {
  return <ExportScreen ScreenComponent={TabScreen} />;
}
