import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

interface RecordCardProps {
  icon: IconName;
  title: string;
  /** Joined into one caption. Those that are missing or still loading are left out. */
  details: (string | null | undefined)[];
  isArchived?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function RecordCard({ icon, title, details, isArchived, onPress, children }: RecordCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={icon}
        tone={isArchived ? 'neutral' : undefined}
        title={title}
        description={details.filter(Boolean).join(' · ')}
        trailing={onPress && <Icon name="chevron-right" />}
      />
      {children}
    </Card>
  );
}
