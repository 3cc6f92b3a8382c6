import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaField } from '@/components/areas/AreaField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSharePosters } from '@/lib/admin/useSharePosters';

interface BlockPostersSheetProps {
  initialBlockId: string | null;
  onClose: () => void;
}

export function BlockPostersSheet({ initialBlockId, onClose }: BlockPostersSheetProps): ReactElement {
  const { t } = useTranslation();
  const [blockId, setBlockId] = useState(initialBlockId);
  const sharePosters = useSharePosters();

  return (
    <Sheet
      title={t('adminSites.blockPosters')}
      onClose={onClose}
      footer={
        <Button
          icon="printer-outline"
          label={t('adminSites.sharePosters')}
          isDisabled={blockId === null}
          isLoading={sharePosters.isRunning}
          onPress={() => blockId && sharePosters.run({ blockId })}
        />
      }
    >
      <AreaField
        type="block"
        label={t('areaTypes.block')}
        hint={t('adminSites.blockPostersHint')}
        value={blockId}
        onChange={(block) => setBlockId(block.id)}
      />
    </Sheet>
  );
}
