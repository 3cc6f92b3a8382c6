import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from './MessageState';

/** Fills a list whose search matches nothing. */
export function NoMatchState(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="magnify-close"
      tone="neutral"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage')}
    />
  );
}
