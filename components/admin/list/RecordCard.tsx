import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListRow } from '@/components/ui/ListRow';

interface RecordCardProps {
  icon: IconName;
  title: string;
  /** Joined into one caption. Those that are missing or still loading are left out. */
  details: (string | null | undefined)[];
  /** Takes a line of its own. */
  areaLabel?: string;
  isArchived?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function RecordCard(props: RecordCardProps): ReactElement {
  const { icon, title, details, areaLabel, isArchived, onPress, children } = props;
  const lines = [joinDetails(details), areaLabel];

  return (
    <Card onPress={onPress}>
      <ListRow
        icon={icon}
        tone={isArchived ? 'neutral' : undefined}
        title={title}
        description={lines.filter(Boolean).join('\n')}
        trailing={onPress && <Icon name="chevron-right" />}
      />
      {children}
    </Card>
  );
}
