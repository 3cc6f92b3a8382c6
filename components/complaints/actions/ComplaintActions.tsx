import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, type ButtonVariant } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { IconName } from '@/components/ui/Icon';
import { ReasonSheet } from '@/components/ui/ReasonSheet';
import type { ComplaintStatus } from '@/domain/complaints/complaint';
import type { Rating, TargetStatus } from '@/domain/complaints/requests';
import { getAllowedStatuses } from '@/domain/complaints/stateMachine';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useStatusChange, type StatusChange } from '@/lib/complaints/useStatusChange';
import { useIdentity } from '@/lib/session/useIdentity';
import { playHaptic } from '@/lib/ui/haptics';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

import { AssignSheet } from './AssignSheet';
import { RatingStars } from './RatingStars';

type ActionName = TargetStatus | 'assignAgain' | 'reassign';

const ACTION_BUTTONS: Record<ActionName, { variant: ButtonVariant; icon?: IconName }> = {
  verified: { variant: 'filled', icon: 'check' },
  rejected: { variant: 'outlined' },
  assigned: { variant: 'filled', icon: 'account-arrow-right-outline' },
  assignAgain: { variant: 'filled', icon: 'account-arrow-right-outline' },
  reassign: { variant: 'tonal', icon: 'account-switch-outline' },
  inProgress: { variant: 'tonal', icon: 'play' },
  resolved: { variant: 'filled', icon: 'camera' },
  closed: { variant: 'filled' },
  reopened: { variant: 'outlined' },
  withdrawn: { variant: 'outlined', icon: 'undo-variant' },
};

function getActionName(fromStatus: ComplaintStatus, toStatus: TargetStatus): ActionName {
  if (toStatus !== 'assigned' || fromStatus === 'verified') return toStatus;
  return fromStatus === 'reopened' ? 'assignAgain' : 'reassign';
}

/** One button for each transition that the state machine allows the user, with the sheet that it opens. */
export function ComplaintActions({ complaint }: { complaint: ComplaintView }): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useIdentity();
  const changeStatus = useStatusChange(complaint);
  const [openSheet, setOpenSheet] = useState<TargetStatus | null>(null);
  const [reason, setReason] = useState('');
  const [rating, setRating] = useState<Rating | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const change = useAction(async (statusChange: StatusChange, assigneeName?: string) => {
    await changeStatus(statusChange, assigneeName);
    closeSheet();
    if (assigneeName) showToast('success', t('assign.done', { name: assigneeName }));
    else playHaptic('success');
  });

  function handlePress(toStatus: TargetStatus): void {
    if (toStatus === 'verified' || toStatus === 'inProgress') void change.run({ toStatus });
    else if (toStatus === 'closed') void change.run({ toStatus, rating });
    else if (toStatus === 'resolved') router.navigate(`/supervisor/resolve/${complaint.id}`);
    else setOpenSheet(toStatus);
  }

  const allowedStatuses = getAllowedStatuses(complaint, role);
  if (allowedStatuses.length === 0) return null;

  return (
    <>
      {allowedStatuses.includes('closed') && <RatingStars value={rating} onChange={setRating} />}
      <ButtonRow>
        {allowedStatuses.map((toStatus) => {
          const name = getActionName(complaint.status, toStatus);
          return (
            <Button
              key={name}
              {...ACTION_BUTTONS[name]}
              label={t(`actions.${name}`)}
              onPress={() => handlePress(toStatus)}
            />
          );
        })}
      </ButtonRow>
      {(openSheet === 'rejected' || openSheet === 'reopened') && (
        <ReasonSheet
          texts={t(`reason.${openSheet}`, { returnObjects: true })}
          isDestructive={openSheet === 'rejected'}
          reason={reason}
          onChange={setReason}
          onSubmit={() => change.run({ toStatus: openSheet, note: reason })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assigned' && (
        <AssignSheet
          complaint={complaint}
          onSelect={({ id, name }) => change.run({ toStatus: 'assigned', assigneeId: id }, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'withdrawn' && (
        <ConfirmSheet
          title={t('withdraw.title')}
          message={t('withdraw.message')}
          confirmLabel={t('withdraw.confirm')}
          isDestructive
          onConfirm={() => change.run({ toStatus: 'withdrawn' })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
