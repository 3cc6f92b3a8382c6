import type { StatusAppearance } from '@/components/ui/StatusChip';
import type { Project } from '@/domain/contractors/contractor';

export const PROJECT_APPEARANCES: Record<Project['status'] | 'overdue', StatusAppearance> = {
  notStarted: { tone: 'neutral', icon: 'timer-sand' },
  inProgress: { tone: 'info', icon: 'progress-wrench' },
  halted: { tone: 'warning', icon: 'pause-circle-outline' },
  completed: { tone: 'success', icon: 'check-circle-outline' },
  overdue: { tone: 'danger', icon: 'clock-alert-outline' },
};
