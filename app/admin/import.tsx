import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportFlow } from '@/components/imports/ImportFlow';

export default function ImportScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <ImportFlow suggestedKind={kind} />;
}
