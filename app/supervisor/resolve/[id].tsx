import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResolutionForm } from '@/components/complaints/actions/ResolutionForm';
import { QueryFallbackScreen } from '@/components/data/QueryFallbackScreen';
import { useComplaint } from '@/lib/complaints/useComplaint';

export default function ResolveScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useComplaint(useLocalSearchParams<{ id: string }>().id);
  // The form keeps the complaint as it was opened, so a reassignment meanwhile is reported and does not close it.
  const [complaint, setComplaint] = useState(query.data);
  if (!complaint && query.data) setComplaint(query.data);

  if (complaint) return <ResolutionForm complaint={complaint} />;
  return <QueryFallbackScreen title={t('resolution.title')} query={query} />;
}
