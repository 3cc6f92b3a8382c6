import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SCHEME_ICONS } from '@/components/schemes/appearance';
import { describeSchemeKind } from '@/components/schemes/describeScheme';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Holiday } from '@/domain/attendance/holiday';
import type { Contractor, Project } from '@/domain/contractors/contractor';
import type { LocalEvent } from '@/domain/events/event';
import type { Scheme } from '@/domain/schemes/scheme';
import type { Site } from '@/domain/sites/site';
import type { AreaLabelGetter } from '@/lib/areas/useAreaLabel';
import { useFormat } from '@/lib/i18n/useFormat';
import { useIdentity } from '@/lib/session/useIdentity';

import { RecordCard } from '../list/RecordCard';
import { RECORD_ICONS } from '../recordIcons';

interface AreaLabelProps {
  getAreaLabel: AreaLabelGetter;
}

export function SchemeRecordCard({ scheme }: { scheme: Scheme }): ReactElement {
  const { language } = useFormat();
  return (
    <RecordCard
      icon={SCHEME_ICONS[scheme.category]}
      title={scheme.title[language]}
      details={[describeSchemeKind(scheme)]}
      isArchived={scheme.isArchived}
      onPress={() => router.navigate(`/admin/schemes/${scheme.id}`)}
    />
  );
}

export function EventRecordCard({ event, getAreaLabel }: { event: LocalEvent } & AreaLabelProps): ReactElement {
  const { language, formatDate, formatTime } = useFormat();
  const areaLabel = getAreaLabel(event.areaId);
  return (
    <RecordCard
      icon={RECORD_ICONS.event}
      title={event.title[language]}
      details={[formatDate(event.startsAt), formatTime(event.startsAt)]}
      areaLabel={areaLabel}
      isArchived={event.isArchived}
      onPress={() => router.navigate(`/admin/events/${event.id}`)}
    />
  );
}

export function ContractorRecordCard({
  contractor,
  getAreaLabel,
}: { contractor: Contractor } & AreaLabelProps): ReactElement {
  const areaLabel = getAreaLabel(contractor.districtId);
  return (
    <RecordCard
      icon={RECORD_ICONS.contractor}
      title={contractor.name}
      details={[contractor.registrationNo, contractor.phoneMasked]}
      areaLabel={areaLabel}
      isArchived={contractor.isArchived}
      onPress={() => router.navigate(`/admin/contractors/${contractor.id}`)}
    />
  );
}

export function ProjectRecordCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { language, formatAreaLabel } = useFormat();
  return (
    <RecordCard
      icon={RECORD_ICONS.project}
      title={project.title[language]}
      details={[t(`projectStatuses.${project.status}`), `${project.progressPct}%`]}
      areaLabel={formatAreaLabel('gp', project.gpName)}
      isArchived={project.isArchived}
      onPress={() => router.navigate(`/admin/projects/${project.id}`)}
    >
      <ProgressBar fraction={project.progressPct / 100} label={t('adminFields.progressPct')} />
    </RecordCard>
  );
}

export function SiteRecordCard({ site, getAreaLabel }: { site: Site } & AreaLabelProps): ReactElement {
  const gpLabel = getAreaLabel(site.gpId);
  const blockLabel = getAreaLabel(site.blockId);
  return (
    <RecordCard
      icon={RECORD_ICONS.site}
      title={site.name}
      details={[gpLabel]}
      areaLabel={blockLabel}
      isArchived={site.isArchived}
      onPress={() => router.navigate(`/admin/sites/${site.id}`)}
    />
  );
}

export function HolidayRecordCard({ holiday, getAreaLabel }: { holiday: Holiday } & AreaLabelProps): ReactElement {
  const { role } = useIdentity();
  const { language, formatFullDate } = useFormat();
  const areaLabel = getAreaLabel(holiday.districtId);
  const canEdit = role === 'smd' || holiday.districtId !== null;
  return (
    <RecordCard
      icon={RECORD_ICONS.holiday}
      title={holiday.name[language]}
      details={[formatFullDate(holiday.date)]}
      areaLabel={areaLabel}
      isArchived={holiday.isArchived}
      onPress={canEdit ? () => router.navigate(`/admin/holidays/${holiday.id}`) : undefined}
    />
  );
}
