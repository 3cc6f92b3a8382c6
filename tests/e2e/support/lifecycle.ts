import type { AppPage } from './appPage';

/** The four taps from the Complaints tab. */
export async function fileDrainageComplaint({ t, getControl, pressButton, takePhoto }: AppPage): Promise<void> {
  await pressButton(t('filing.newComplaint'));
  await takePhoto();
  await getControl('radio', t('complaintTypes.drainage')).click();
  await pressButton(t('common.submit'));
}

export async function verifyAndAssign({ t, pressButton }: AppPage, supervisorName: string): Promise<void> {
  await pressButton(t('actions.verified'));
  await pressButton(t('actions.assigned'));
  await pressButton(new RegExp(supervisorName));
}

export async function startAndResolve({ t, getControl, pressButton, takePhoto }: AppPage): Promise<void> {
  await pressButton(t('actions.inProgress'));
  await pressButton(t('actions.resolved'));
  await takePhoto();
  await getControl('checkbox', t('resolution.choices.1')).click();
  await pressButton(t('resolution.submit'));
}
