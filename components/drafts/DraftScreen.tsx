import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Draft } from '@/lib/drafts/useDraft';
import { navigateBack } from '@/lib/ui/navigateBack';
import { useAction } from '@/lib/ui/useAction';
import { useBackHandler } from '@/lib/ui/useBackHandler';

interface DraftScreenProps extends Omit<ScreenProps, 'onBack'> {
  draft: Pick<Draft<unknown>, 'discard' | 'hasSaveFailed'>;
  /** Whether the user has entered nothing, so that leaving needs no question. */
  isEmpty: boolean;
}

/** The screen of a form with a stored draft. Going back asks whether to keep it. */
export function DraftScreen({ draft, isEmpty, footer, children, ...screen }: DraftScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const discard = useAction(() => draft.discard().then(navigateBack));

  function handleBack(): void {
    if (isEmpty) void discard.run();
    else setIsLeaving(true);
  }
  useBackHandler(handleBack);

  const saveError = draft.hasSaveFailed && <FieldError message={t('common.saveFailed')} />;
  return (
    <Screen
      {...screen}
      onBack={handleBack}
      footer={
        <>
          {saveError}
          {footer}
        </>
      }
    >
      {children}
      {isLeaving && (
        <Sheet
          title={t('drafts.leaveTitle')}
          onClose={() => setIsLeaving(false)}
          footer={
            <ButtonRow>
              <Button variant="outlined" icon="delete-outline" label={t('common.discard')} onPress={discard.run} />
              <Button
                icon="content-save-outline"
                label={t('drafts.keep')}
                isDisabled={draft.hasSaveFailed}
                onPress={navigateBack}
              />
            </ButtonRow>
          }
        >
          {saveError || <Text>{t('drafts.leaveMessage')}</Text>}
        </Sheet>
      )}
    </Screen>
  );
}
