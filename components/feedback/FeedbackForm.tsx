import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftScreen } from '@/components/drafts/DraftScreen';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useFeedbackDraft } from '@/lib/feedback/useFeedbackDraft';
import { navigateBack } from '@/lib/ui/navigateBack';
import { playHaptic } from '@/lib/ui/haptics';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

import { ScreenshotField } from './ScreenshotField';

export function FeedbackForm(): ReactElement {
  const { t } = useTranslation();
  const draft = useFeedbackDraft();
  const { text, screenshotUrl } = draft.values;
  const [showsError, setShowsError] = useState(false);

  const submit = useAction(async () => {
    if (!draft.isValid) {
      playHaptic('error');
      return setShowsError(true);
    }
    await draft.submit();
    navigateBack();
    showToast('success', t('feedback.done'));
  });

  return (
    <DraftScreen
      title={t('feedback.title')}
      draft={draft}
      isEmpty={text.trim() === '' && screenshotUrl === null}
      footer={<Button icon="send" label={t('common.submit')} isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <ScrollContent>
        <Text>{t('feedback.explanation')}</Text>
        <TextField
          multiline
          label={t('feedback.label')}
          placeholder={t('feedback.placeholder')}
          maxLength={MAX_TEXT_LENGTH}
          error={showsError && !draft.isValid ? t('validation.required') : undefined}
          value={text}
          onChangeText={(newText) => draft.update({ text: newText })}
        />
        <ScreenshotField url={screenshotUrl} onChange={(url) => draft.update({ screenshotUrl: url })} />
      </ScrollContent>
    </DraftScreen>
  );
}
