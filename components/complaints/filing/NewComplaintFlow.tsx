import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCaptureScreen } from '@/components/media/PhotoCaptureScreen';
import { useComplaintDraft } from '@/lib/complaints/useComplaintDraft';
import { usePhotoPosition } from '@/lib/location/usePhotoPosition';
import { navigateBack } from '@/lib/ui/navigateBack';

import { ComplaintForm } from './ComplaintForm';

/** Opens on the camera, or on the form when a stored draft already has a photo. */
export function NewComplaintFlow(): ReactElement {
  const { t } = useTranslation();
  const draft = useComplaintDraft();
  const { photoUrls, position } = draft.values;
  const photoPosition = usePhotoPosition(position, (newPosition) => draft.update({ position: newPosition }));
  const [step, setStep] = useState<'firstPhoto' | 'nextPhoto' | 'form'>(photoUrls.length > 0 ? 'form' : 'firstPhoto');

  if (step === 'form')
    return <ComplaintForm draft={draft} photoPosition={photoPosition} onAddPhoto={() => setStep('nextPhoto')} />;

  return (
    <PhotoCaptureScreen
      title={t('filing.cameraTitle')}
      deniedMessage={t('filing.cameraDenied')}
      onReady={photoUrls.length === 0 || !position ? photoPosition.startSearch : undefined}
      onCapture={(url) => {
        draft.update({ photoUrls: [...photoUrls, url] });
        setStep('form');
      }}
      onCancel={step === 'firstPhoto' ? navigateBack : () => setStep('form')}
    />
  );
}
