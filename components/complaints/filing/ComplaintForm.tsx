import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DraftScreen } from '@/components/drafts/DraftScreen';
import { Field, FieldError } from '@/components/ui/Field';
import { ScrollContent } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { SpeakerAction } from '@/components/voice/SpeakerAction';
import { VoiceNoteField } from '@/components/voice/VoiceNoteField';
import { COMPLAINT_TYPES } from '@/domain/complaints/complaint';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import type { ComplaintDraft } from '@/lib/complaints/useComplaintDraft';
import type { PhotoPosition } from '@/lib/location/usePhotoPosition';
import { useVoiceRecorder } from '@/lib/voice/useVoiceRecorder';
import { spacing } from '@/styles/tokens';

import { NearbyComplaintCard } from '../shared/NearbyComplaintCard';
import { DistantGpNotice } from './DistantGpNotice';
import { PhotoStrip } from './PhotoStrip';
import { PositionLine } from './PositionLine';
import { SubmitComplaintButton } from './SubmitComplaintButton';
import { TypeTiles } from './TypeTiles';

interface ComplaintFormProps {
  draft: ComplaintDraft;
  photoPosition: PhotoPosition;
  onAddPhoto: () => void;
}

export function ComplaintForm({ draft, photoPosition, onAddPhoto }: ComplaintFormProps): ReactElement {
  const { t } = useTranslation();
  const areaLabel = useHomeAreaLabel();
  const scrollRef = useRef<ScrollView>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const { photoUrls, type, note, voiceNoteUrl } = draft.values;
  const recorder = useVoiceRecorder((url) => draft.update({ voiceNoteUrl: url }));
  const spokenTypes = COMPLAINT_TYPES.map((option) => t(`voice.typePictures.${option}`)).join(' ');

  return (
    <DraftScreen
      title={t('filing.newComplaint')}
      subtitle={areaLabel}
      draft={draft}
      isEmpty={photoUrls.length === 0 && note === '' && voiceNoteUrl === null}
      actions={<SpeakerAction text={t('voice.complaintForm', { types: spokenTypes })} />}
      footer={
        <SubmitComplaintButton
          draft={draft}
          photoPosition={photoPosition}
          recorder={recorder}
          onInvalid={() => setShowsErrors(true)}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        <DistantGpNotice position={draft.values.position} />
        <PhotoStrip urls={photoUrls} onAdd={onAddPhoto} onChange={(urls) => draft.update({ photoUrls: urls })} />
        {showsErrors && photoUrls.length === 0 && <FieldError message={t('filing.photoRequired')} />}
        <Field label={t('filing.chooseType')}>
          {showsErrors && !type && <FieldError message={t('filing.typeRequired')} />}
          <TypeTiles value={type} onChange={(selectedType) => draft.update({ type: selectedType })} />
        </Field>
        {/* On a small screen the card appears below the viewport. */}
        <NearbyComplaintCard
          draft={draft}
          onShow={(offsetDp) => scrollRef.current?.scrollTo({ y: offsetDp - spacing.lg })}
        />
        <VoiceNoteField recorder={recorder} url={voiceNoteUrl} onRemove={() => draft.update({ voiceNoteUrl: null })} />
        <TextField
          label={t('filing.note')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={(text) => draft.update({ note: text })}
        />
        <PositionLine status={photoPosition.status} position={draft.values.position} />
      </ScrollContent>
    </DraftScreen>
  );
}
