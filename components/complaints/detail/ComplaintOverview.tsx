import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { VoiceNotePlayer } from '@/components/voice/VoiceNotePlayer';
import { getPreciseCoordinates } from '@/domain/complaints/duplicates';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useFormat } from '@/lib/i18n/useFormat';
import { useIdentity } from '@/lib/session/useIdentity';
import { openMapApp } from '@/lib/ui/externalLinks';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { AlertChips, ProgressChips } from '../ComplaintChips';
import { BeforeAfter } from './BeforeAfter';
import { ProofLine } from './ProofLine';
import { TimingCaption } from './TimingCaption';

export function ComplaintOverview({ complaint }: { complaint: ComplaintView }): ReactElement {
  const { t } = useTranslation();
  const { role } = useIdentity();

  return (
    <Card>
      <View style={layout.spreadRow}>
        <View style={[layout.wrappingRow, layout.shrink]}>
          <ProgressChips complaint={complaint} />
          {complaint.submissionStatus === 'sent' && <AlertChips complaint={complaint} />}
        </View>
        {complaint.submissionStatus === 'sent' && <TimingCaption complaint={complaint} />}
      </View>
      {complaint.resolvedAt ? (
        <BeforeAfter beforeUrls={complaint.photoUrls} afterUrl={complaint.resolutionPhotoUrl} />
      ) : (
        <View style={styles.photos}>
          {complaint.photoUrls.map((url) => (
            <ViewablePhoto
              key={url}
              url={url}
              galleryUrls={complaint.photoUrls}
              label={t('complaints.photo')}
              style={layout.fill}
            />
          ))}
        </View>
      )}
      {complaint.resolvedAt !== null && <ProofLine complaint={complaint} />}
      {complaint.note !== null && <Text>{complaint.note}</Text>}
      {complaint.voiceNoteUrl !== null && <VoiceNotePlayer url={complaint.voiceNoteUrl} />}
      {complaint.supporterCount > 0 && (
        <IconText icon="home-group" text={t('support.neighbours', { count: complaint.supporterCount })} />
      )}
      {complaint.rating !== null && <IconText icon="star" text={t('rating.given', { count: complaint.rating })} />}
      {role !== 'citizen' && <PositionLink complaint={complaint} />}
    </Card>
  );
}

function PositionLink({ complaint }: { complaint: ComplaintView }): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();
  const coordinates = getPreciseCoordinates(complaint);
  const gpName = formatAreaName(complaint.gpName);

  if (!coordinates)
    return <IconText icon="map-marker-question-outline" text={`${gpName} · ${t('complaintDetail.noPosition')}`} />;
  return (
    <View style={layout.spreadRow}>
      <IconText icon="map-marker-outline" text={gpName} />
      <Button
        variant="tonal"
        icon="map-outline"
        label={t('complaintDetail.showOnMap')}
        onPress={() => openMapApp(coordinates)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { height: 168, flexDirection: 'row', gap: spacing.sm },
});
