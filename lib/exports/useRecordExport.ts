import { millisecondsInSecond } from 'date-fns/constants';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { countRangeDays, getPresetRange, type DateRange } from '@/domain/exports/dateRange';
import { EXPORT_TIMEOUT_SECONDS, exportResultSchema, type ExportResult } from '@/domain/exports/recordExport';
import { MAX_EXPORT_DAY_COUNT } from '@/domain/limits';
import { describeRefusal, describeRequestError } from '@/lib/api/describeError';
import { useFormat } from '@/lib/i18n/useFormat';
import { useIdentity } from '@/lib/session/useIdentity';
import { playHaptic } from '@/lib/ui/haptics';
import { useAction } from '@/lib/ui/useAction';

export type ExportOutcome =
  { kind: 'ready'; file: ExportResult } | { kind: 'empty' } | { kind: 'failed'; cause: string };

interface RecordExport {
  range: DateRange;
  setRange(range: DateRange): void;
  /** Why `range` cannot be exported, in the user's language. */
  rangeError: string | undefined;
  /** The outcome of the latest export of `range`. */
  outcome: ExportOutcome | null;
  isExporting: boolean;
  /** Opens the share sheet with the file of `range`, which is downloaded only once. */
  shareExport(): Promise<void>;
}

export function useRecordExport(): RecordExport {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const { ownerId } = useIdentity();
  const { language } = useFormat();
  const [range, setRange] = useState(() => getPresetRange('lastMonth', new Date()));
  const [latestExport, setLatestExport] = useState<{ range: DateRange; outcome: ExportOutcome } | null>(null);
  const outcome = latestExport?.range === range ? latestExport.outcome : null;

  // A tab stays mounted for days, and a file from an earlier visit would be out of date.
  useFocusEffect(useCallback(() => setLatestExport(null), []));

  function describeRangeError(): string | undefined {
    const dayCount = countRangeDays(range);
    if (dayCount > MAX_EXPORT_DAY_COUNT)
      return describeRefusal({ reason: 'rangeTooLong', limit: MAX_EXPORT_DAY_COUNT });
    return dayCount < 1 ? t('recordExport.reversedRange') : undefined;
  }

  async function requestExport(): Promise<ExportOutcome> {
    try {
      const timeoutMs = EXPORT_TIMEOUT_SECONDS * millisecondsInSecond;
      const response = await api.callFunction(ownerId, 'exportRecords', { ...range, language }, timeoutMs);
      const file = exportResultSchema.parse(response);
      return file.complaintCount + file.inspectionCount > 0 ? { kind: 'ready', file } : { kind: 'empty' };
    } catch (error) {
      return { kind: 'failed', cause: describeRequestError(error) };
    }
  }

  const share = useAction(
    async () => {
      const nextOutcome = outcome?.kind === 'ready' ? outcome : await requestExport();
      setLatestExport({ range, outcome: nextOutcome });
      playHaptic(nextOutcome.kind === 'ready' ? 'success' : 'error');
      if (nextOutcome.kind !== 'ready') return;

      const { fileName, zipBase64 } = nextOutcome.file;
      await device.sharing.shareFile({ fileName, mimeType: 'application/zip', content: zipBase64, encoding: 'base64' });
    },
    () => t('recordExport.shareFailed'),
  );

  return {
    range,
    setRange,
    rangeError: describeRangeError(),
    outcome,
    isExporting: share.isRunning,
    shareExport: share.run,
  };
}
