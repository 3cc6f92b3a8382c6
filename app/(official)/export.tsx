import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ExportScreen } from '@/components/exports/ExportScreen';
import { Screen } from '@/components/ui/Screen';
import { useOfficial } from '@/lib/session/useIdentity';

export default function DistrictExportScreen(): ReactElement {
  const { role } = useOfficial();
  return role === 'ceo' ? <ExportScreen ScreenComponent={Screen} /> : <Redirect href="/" />;
}
