import { router } from 'expo-router';

import type { ComplaintSelection } from './complaintSelection';

export function openAreaDashboard(areaId: string, month: string): void {
  router.push(`/areas/${areaId}?month=${month}`);
}

export function openSelectedComplaints(selection: ComplaintSelection): void {
  // A URL has no null, so the levels below the area are omitted.
  const params = Object.fromEntries(Object.entries(selection).filter(([, value]) => value !== null));
  router.push({ pathname: '/area-complaints', params });
}
