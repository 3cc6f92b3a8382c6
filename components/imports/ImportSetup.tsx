import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { RECORD_ICONS } from '@/components/admin/recordIcons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import type { ImportKind } from '@/domain/imports/report';
import { createTemplateCsv, EXAMPLE_ROWS } from '@/domain/imports/templates';
import { useAction } from '@/lib/ui/useAction';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

const ICON_BY_KIND: Record<ImportKind, IconName> = {
  areas: RECORD_ICONS.area,
  accounts: RECORD_ICONS.account,
  sites: RECORD_ICONS.site,
  holidays: RECORD_ICONS.holiday,
};

interface ImportSetupProps {
  kinds: ImportKind[];
  kind: ImportKind;
  onChangeKind: (kind: ImportKind) => void;
}

export function ImportSetup({ kinds, kind, onChangeKind }: ImportSetupProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices().device;
  const shareTemplate = useAction(
    () =>
      sharing.shareFile({
        fileName: `${kind}.csv`,
        mimeType: 'text/csv',
        content: createTemplateCsv(kind),
        encoding: 'utf8',
      }),
    () => t('common.noAppForLink'),
  );

  return (
    <>
      <Field label={t('imports.kind')}>
        <ChipGroup>
          {kinds.map((option) => (
            <Chip
              key={option}
              icon={ICON_BY_KIND[option]}
              label={t(`imports.kinds.${option}`)}
              isSelected={option === kind}
              onPress={() => onChangeKind(option)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Card>
        <Text>{t(`imports.instructions.${kind}`)}</Text>
        <Text variant="caption">{t('imports.fileHint')}</Text>
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t('imports.shareTemplate')}
          onPress={shareTemplate.run}
        />
      </Card>
      <ColumnGuide kind={kind} />
    </>
  );
}

function ColumnGuide({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const descriptions: Record<string, string> = t(`imports.columns.${kind}`, { returnObjects: true });

  return (
    <Card title={t('imports.columnsTitle')}>
      {Object.entries(EXAMPLE_ROWS[kind]).map(([column, example]) => (
        <Fragment key={column}>
          <Divider />
          <View>
            <View style={layout.spreadRow}>
              <Text variant="captionLabel" style={styles.columnName}>
                {column}
              </Text>
              <Text variant="caption" color={colors.text}>
                {example}
              </Text>
            </View>
            <Text variant="caption">{descriptions[column]}</Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columnName: { maxWidth: '100%' },
});
