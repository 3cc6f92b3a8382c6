import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { isAnswerComplete } from '@/domain/inspections/answers';
import type { Answer } from '@/domain/inspections/inspection';
import { layout } from '@/styles/layout';

interface QuestionCardProps {
  text: string;
  item: Answer | undefined;
  showsError: boolean;
  onAnswer: (answer: boolean) => void;
  onTakePhoto: () => void;
}

export function QuestionCard({ text, item, showsError, onAnswer, onTakePhoto }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const photoUrl = item?.photoUrl ?? null;

  return (
    <Card>
      <Text variant="label">{text}</Text>
      <SegmentedControl
        label={text}
        options={[
          { value: true, label: t('common.yes'), tone: 'success' },
          { value: false, label: t('common.no'), tone: 'danger' },
        ]}
        value={item?.answer ?? null}
        onChange={(answer) => {
          // A second tap on No would otherwise drop its photo.
          if (answer !== item?.answer) onAnswer(answer);
        }}
      />
      {photoUrl !== null && (
        <View style={layout.row}>
          <ViewablePhoto url={photoUrl} label={t('inspections.photo')} style={styles.photo} />
          <Text variant="caption" style={layout.fill}>
            {t('inspectionForm.photoAdded')}
          </Text>
          <Button variant="text" label={t('media.retake')} onPress={onTakePhoto} style={styles.retake} />
        </View>
      )}
      {item?.answer === false && photoUrl === null && (
        <Button variant="tonal" icon="camera-plus-outline" label={t('inspectionForm.addPhoto')} onPress={onTakePhoto} />
      )}
      {showsError && !isAnswerComplete(item) && (
        <FieldError message={item ? t('inspectionForm.photoRequired') : t('inspectionForm.answerRequired')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64 },
  retake: { maxWidth: '45%' },
});
