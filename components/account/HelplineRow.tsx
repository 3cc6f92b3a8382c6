import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/services';
import { callPhoneNumber } from '@/lib/ui/externalLinks';

export function HelplineRow(): ReactElement {
  const { t } = useTranslation();
  const { helplineNumber } = useServices().config;

  return (
    <ListRow
      icon="phone-outline"
      title={t('welcome.helpline', { number: helplineNumber })}
      description={t('profile.tapToCall')}
      onPress={() => callPhoneNumber(helplineNumber)}
    />
  );
}
