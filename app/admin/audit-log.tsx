import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditPages } from '@/components/admin/audit/AuditPages';
import { AreaChips } from '@/components/admin/list/AreaChips';
import { ChipGroup } from '@/components/ui/Chips';
import { Screen } from '@/components/ui/Screen';
import { useHomeAreaLabel } from '@/lib/areas/useAreaLabel';
import { useIdentity } from '@/lib/session/useIdentity';

export default function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const identity = useIdentity();
  const areaLabel = useHomeAreaLabel();
  const [area, setArea] = useState(identity.area);

  return (
    <Screen title={t('admin.links.auditEntry')} subtitle={areaLabel}>
      <AuditPages
        key={area.districtId}
        districtId={area.districtId}
        header={
          identity.role === 'smd' && (
            <ChipGroup>
              <AreaChips value={area} onChange={setArea} lowestType="district" />
            </ChipGroup>
          )
        }
      />
    </Screen>
  );
}
