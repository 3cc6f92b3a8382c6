import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { title, message, confirmLabel, isDestructive = false, isLoading, onConfirm, onClose } = props;
  const { t } = useTranslation();

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
