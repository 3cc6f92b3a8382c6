import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SelectedComplaints } from '@/components/oversight/complaints/SelectedComplaints';
import { complaintSelectionSchema } from '@/lib/oversight/complaintSelection';

export default function AreaComplaintsScreen(): ReactElement {
  const selection = complaintSelectionSchema.safeParse(useLocalSearchParams()).data;
  return selection ? <SelectedComplaints selection={selection} /> : <Redirect href="/" />;
}
