import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HelplineRow } from '@/components/account/HelplineRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { PointList } from '@/components/ui/PointList';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { layout } from '@/styles/layout';

const SECTIONS = [
  { name: 'identity', icon: 'incognito' },
  { name: 'photos', icon: 'camera-outline' },
  { name: 'position', icon: 'map-marker-outline' },
  { name: 'voice', icon: 'microphone-outline' },
  { name: 'neighbours', icon: 'home-group' },
  { name: 'answers', icon: 'home-account' },
  { name: 'feedback', icon: 'message-text-outline' },
  { name: 'staff', icon: 'badge-account-outline' },
] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('welcome.privacy')} subtitle={t('privacy.subtitle')}>
      <ScrollContent>
        <Notice tone="success" icon="shield-lock-outline" title={t('privacy.useTitle')} message={t('privacy.use')} />
        <Notice
          tone="pending"
          icon="archive-lock-outline"
          title={t('privacy.retentionTitle')}
          message={t('privacy.retention')}
        />
        {SECTIONS.map(({ name, icon }) => (
          <Card key={name}>
            <View style={layout.row}>
              <IconTile icon={icon} size={40} />
              <Text variant="title" role="heading" style={layout.fill}>
                {t(`privacy.sections.${name}.title`)}
              </Text>
            </View>
            <PointList icon="circle-medium" points={t(`privacy.sections.${name}.points`, { returnObjects: true })} />
          </Card>
        ))}
        <Card title={t('privacy.questions')}>
          <HelplineRow />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
