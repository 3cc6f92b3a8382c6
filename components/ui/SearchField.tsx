import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './TextField';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'inputMode'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
