import { router } from 'expo-router';

import type { ComplaintSelection } from './complaintSelection';

export function openAreaDashboard(areaId: string, month: string): void {
  router.navigate(`/areas/${areaId}?month=${month}`);
}

export function openSelectedComplaints(selection: ComplaintSelection): void {
  router.navigate({ pathname: '/area-complaints', params: selection });
}
