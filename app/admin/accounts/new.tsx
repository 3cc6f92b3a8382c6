import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewAccount } from '@/components/admin/accounts/NewAccount';
import type { PostingSuggestion } from '@/lib/accounts/initialPosting';

export default function NewAccountScreen(): ReactElement {
  const suggestion = useLocalSearchParams<PostingSuggestion>();
  return <NewAccount suggestion={suggestion} />;
}
