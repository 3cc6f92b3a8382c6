import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { ComplaintDraft } from '@/lib/complaints/useComplaintDraft';
import { useFindDuplicate } from '@/lib/complaints/useFindDuplicate';
import { getDuplicatePath } from '@/lib/complaints/useDuplicateRedirect';
import type { PhotoPosition } from '@/lib/location/usePhotoPosition';
import { navigateBack } from '@/lib/ui/navigateBack';
import { playHaptic } from '@/lib/ui/haptics';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';
import type { VoiceRecorder } from '@/lib/voice/useVoiceRecorder';

import { ConfirmGpSheet } from './ConfirmGpSheet';

interface SubmitComplaintButtonProps {
  draft: ComplaintDraft;
  photoPosition: PhotoPosition;
  recorder: VoiceRecorder;
  onInvalid: () => void;
}

/** Holds the state that a submission changes, so that the rest of the form is not rendered again as it closes. */
export function SubmitComplaintButton(props: SubmitComplaintButtonProps): ReactElement {
  const { draft, photoPosition, recorder, onInvalid } = props;
  const { t } = useTranslation();
  const findDuplicate = useFindDuplicate();
  const [isConfirmingGp, setIsConfirmingGp] = useState(false);

  const submit = useAction(async () => {
    const { photoUrls, type } = draft.values;
    if (!type || photoUrls.length === 0) {
      playHaptic('error');
      return onInvalid();
    }
    await recorder.stop();
    const position = await photoPosition.waitForPosition();
    if (!position && !isConfirmingGp) return setIsConfirmingGp(true);

    const duplicate = position && findDuplicate(type, position);
    if (duplicate) {
      await draft.discard();
      return router.replace(getDuplicatePath(duplicate.id));
    }
    await draft.submit(type, position);
    navigateBack();
    showToast('success', t('filing.saved'));
  });

  return (
    <>
      <Button icon="send" label={t('common.submit')} isLoading={submit.isRunning} onPress={submit.run} />
      {isConfirmingGp && <ConfirmGpSheet onConfirm={submit.run} onClose={() => setIsConfirmingGp(false)} />}
    </>
  );
}
