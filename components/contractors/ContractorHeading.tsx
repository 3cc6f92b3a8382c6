import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Contractor } from '@/domain/contractors/contractor';
import { layout } from '@/styles/layout';

interface ContractorHeadingProps {
  contractor: Contractor;
  hasChevron?: boolean;
}

export function ContractorHeading({ contractor, hasChevron = false }: ContractorHeadingProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={layout.row}>
      <IconTile icon="account-hard-hat" />
      <View style={layout.fill}>
        <Text variant="title">{contractor.name}</Text>
        <Text variant="caption">{t('contractors.registration', { number: contractor.registrationNo })}</Text>
        <Text variant="caption">{t('contractors.phone', { number: contractor.phoneMasked })}</Text>
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </View>
  );
}
