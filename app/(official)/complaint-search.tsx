import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComplaintSearchResults } from '@/components/complaints/list/ComplaintSearchResults';
import { MessageState } from '@/components/ui/MessageState';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { extractDigits } from '@/domain/complaints/complaintNumber';
import { spacing } from '@/styles/tokens';

const MIN_DIGIT_COUNT = 3;

export default function ComplaintSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const digits = extractDigits(searchText);

  return (
    <Screen title={t('inbox.searchTitle')}>
      <View style={styles.search}>
        <SearchField
          label={t('inbox.searchLabel')}
          inputMode="numeric"
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {digits.length >= MIN_DIGIT_COUNT ? (
        <ComplaintSearchResults digits={digits} />
      ) : (
        <ScrollContent>
          <MessageState
            icon="numeric"
            title={t('inbox.searchHintTitle')}
            message={t('inbox.searchHintMessage', { count: MIN_DIGIT_COUNT })}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: spacing.xs },
});
