import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/data/QueryFallback';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import type { OfficialUser } from '@/domain/accounts/user';
import { ASSIGNED_STATUSES, type Complaint } from '@/domain/complaints/complaint';
import { useSupervisors } from '@/lib/complaints/useSupervisors';

interface AssignSheetProps {
  complaint: Complaint;
  onSelect: (supervisor: OfficialUser) => void;
  onClose: () => void;
}

export function AssignSheet({ complaint, onSelect, onClose }: AssignSheetProps): ReactElement {
  const { t } = useTranslation();
  const supervisors = useSupervisors(complaint.gpId);
  const isAssigned = ASSIGNED_STATUSES.includes(complaint.status);
  const assigneeChip = (
    <StatusChip tone="neutral" icon="history" label={isAssigned ? t('assign.current') : t('assign.previous')} />
  );

  return (
    <Sheet title={t('assign.title')} onClose={onClose}>
      {supervisors.data === undefined && <QueryFallback query={supervisors} />}
      {supervisors.data?.length === 0 && (
        <MessageState
          icon="account-hard-hat-outline"
          title={t('assign.emptyTitle')}
          message={t('assign.emptyMessage')}
        />
      )}
      {supervisors.data?.map((supervisor) => {
        const isAssignee = supervisor.id === complaint.assigneeId;
        return (
          <Card key={supervisor.id}>
            <ListRow
              icon="account-hard-hat-outline"
              title={supervisor.name}
              description={t('assign.openCount', { count: supervisor.openComplaintCount })}

              onPress={isAssignee && isAssigned ? undefined : () => onSelect(supervisor)}
            >
              {isAssignee && assigneeChip}
            </ListRow>
          </Card>
        );
      })}
    </Sheet>
  );
}
