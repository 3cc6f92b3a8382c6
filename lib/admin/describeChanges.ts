import { t } from 'i18next';

import type { AuditItem, AuditValues } from '@/domain/admin/auditLog';
import type { Formatter } from '@/lib/i18n/formatter';

/** Returns one line for each changed value, then one that names the other changed fields. */
export function describeChanges({ values, namedFields }: AuditItem, formatter: Formatter): string[] {
  const lines = Object.entries(formatValues(values, formatter))
    .filter(([, text]) => text !== undefined)
    .map(([field, text]) => `${t(`adminFields.${field as keyof AuditValues}`)}: ${text}`);

  if (namedFields.length === 0) return lines;
  const fields = namedFields.map((field) => t(`adminFields.${field}`)).join(', ');
  return [...lines, t('adminAudit.changedFields', { fields })];
}

function formatValues(
  { role, isAdmin, status, venue, startsAt, date, startDate, dueDate, ...plainValues }: AuditValues,
  { language, formatDateTime, formatFullDate }: Formatter,
): Partial<Record<keyof AuditValues, string | number>> {
  return {
    role: role && t(`roles.${role}`),
    isAdmin: isAdmin === undefined ? undefined : formatBoolean(isAdmin),
    status: status && t(`projectStatuses.${status}`),
    venue: venue?.[language],
    startsAt: startsAt && formatDateTime(startsAt),
    date: date && formatFullDate(date),
    startDate: startDate && formatFullDate(startDate),
    dueDate: dueDate && formatFullDate(dueDate),
    ...plainValues,
  };
}

function formatBoolean(value: boolean): string {
  return t(value ? 'common.yes' : 'common.no');
}
