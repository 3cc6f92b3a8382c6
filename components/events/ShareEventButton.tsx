import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/services';
import type { LocalEvent } from '@/domain/events/event';
import { useFormat } from '@/lib/i18n/useFormat';
import { useAction } from '@/lib/ui/useAction';

import { describeEvent } from './describeEvent';

export function ShareEventButton({ event }: { event: LocalEvent }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { sharing } = useServices().device;
  const share = useAction(
    () => sharing.shareText(describeEvent(event, formatter)),
    () => t('events.shareFailed'),
  );

  return <Button icon="share-variant" label={t('events.share')} onPress={share.run} />;
}
