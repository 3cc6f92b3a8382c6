import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DraftScreen } from '@/components/drafts/DraftScreen';
import { AddPhotoTile } from '@/components/media/AddPhotoTile';
import { PhotoCaptureScreen } from '@/components/media/PhotoCaptureScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceNoteField } from '@/components/ui/ChoiceNoteField';
import { FieldError } from '@/components/ui/Field';
import { ScrollContent } from '@/components/ui/Screen';
import type { Complaint } from '@/domain/complaints/complaint';
import { requiredNoteSchema } from '@/domain/schemas';
import { useResolutionDraft } from '@/lib/complaints/useResolutionDraft';
import { usePhotoPosition } from '@/lib/location/usePhotoPosition';
import { navigateBack } from '@/lib/ui/navigateBack';
import { playHaptic } from '@/lib/ui/haptics';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';
import { layout } from '@/styles/layout';

import { BeforeAfter } from '../detail/BeforeAfter';
import { PositionLine } from '../filing/PositionLine';
import { DistantPhotoNotice } from './DistantPhotoNotice';

export function ResolutionForm({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const draft = useResolutionDraft(complaint);
  const { photoUrl, note, position } = draft.values;
  const photoPosition = usePhotoPosition(position, (newPosition) => draft.update({ position: newPosition }));
  const [isCameraOpen, setIsCameraOpen] = useState(photoUrl === null);
  const [showsErrors, setShowsErrors] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const noteOffsetDp = useRef(0);
  const hasNote = requiredNoteSchema.safeParse(note).success;

  const submit = useAction(async () => {
    if (!photoUrl || !hasNote) {
      playHaptic('error');
      scrollRef.current?.scrollTo({ y: photoUrl ? noteOffsetDp.current : 0 });
      return setShowsErrors(true);
    }
    await draft.submit(photoUrl, await photoPosition.waitForPosition());
    navigateBack();
    showToast('success', t('resolution.done'));
  });

  if (isCameraOpen) {
    return (
      <PhotoCaptureScreen
        title={t('resolution.cameraTitle')}
        deniedMessage={t('resolution.cameraDenied')}
        onCapture={(url) => {
          // The position must be that of this photo, so the search starts only once it is taken.
          draft.update({ photoUrl: url, position: null });
          photoPosition.startSearch();
          setIsCameraOpen(false);
        }}
        onCancel={() => setIsCameraOpen(false)}
      />
    );
  }

  return (
    <DraftScreen
      title={t('resolution.title')}
      subtitle={t(`complaintTypes.${complaint.type}`)}
      draft={draft}
      isEmpty={!photoUrl && !hasNote}
      footer={<Button icon="check" label={t('resolution.submit')} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <ScrollContent ref={scrollRef}>
        <Card>
          <BeforeAfter beforeUrls={complaint.photoUrls} afterUrl={photoUrl}>
            <AddPhotoTile label={t('resolution.takePhoto')} onPress={() => setIsCameraOpen(true)} style={layout.fill} />
          </BeforeAfter>
          {showsErrors && !photoUrl && <FieldError message={t('resolution.photoRequired')} />}
          {photoUrl !== null && (
            <>
              <PositionLine status={photoPosition.status} position={position} />
              <DistantPhotoNotice complaint={complaint} position={position} />
              <Button
                variant="tonal"
                icon="camera-retake-outline"
                label={t('media.retake')}
                onPress={() => setIsCameraOpen(true)}
              />
            </>
          )}
        </Card>
        <View onLayout={({ nativeEvent }) => (noteOffsetDp.current = nativeEvent.layout.y)}>
          <ChoiceNoteField
            label={t('resolution.note')}
            choices={t('resolution.choices', { returnObjects: true })}
            value={note}
            onChange={(text) => draft.update({ note: text })}
            error={showsErrors && !hasNote ? t('resolution.noteRequired') : undefined}
          />
        </View>
      </ScrollContent>
    </DraftScreen>
  );
}
