import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { createProblem, importReportSchema, type ImportKind, type ImportReport } from '@/domain/imports/report';
import { IMPORT_TIMEOUT_SECONDS, type ImportRecordsRequest } from '@/domain/imports/request';
import { MAX_IMPORT_BYTES } from '@/domain/limits';
import { useIdentity } from '@/lib/session/useIdentity';
import { playHaptic } from '@/lib/ui/haptics';

const OVERSIZED_FILE_REPORT: ImportReport = {
  totals: [],
  records: [],
  refusedRowCount: 0,
  problemCount: 1,
  problems: [createProblem('fileTooLarge')],
  isApplied: false,
};

/** One call of `importRecords`. */
export interface ImportRun {
  request: ImportRecordsRequest;
  report?: ImportReport;
  error?: unknown;
}

export function isRunPending({ report, error }: ImportRun): boolean {
  return !report && !error;
}

interface Importer {
  /** Null until a file is picked. */
  run: ImportRun | null;
  /** Opens the file picker and previews the file. Rejects when the phone cannot read it. */
  previewFile(kind: ImportKind): Promise<void>;
  /** Sends the bytes of the current run again, so that what is imported is what was previewed. */
  resendFile(options: { isDryRun: boolean }): Promise<void>;
  clearRun(): void;
}

export function useImport(): Importer {
  const { api, device } = useServices();
  const { ownerId } = useIdentity();
  const [run, setRun] = useState<ImportRun | null>(null);

  async function sendRequest(request: ImportRecordsRequest): Promise<void> {
    setRun({ request });
    try {
      const timeoutMs = IMPORT_TIMEOUT_SECONDS * millisecondsInSecond;
      const report = importReportSchema.parse(await api.callFunction(ownerId, 'importRecords', request, timeoutMs));
      setRun({ request, report });
      playHaptic(report.problemCount > 0 ? 'error' : 'success');
    } catch (error) {
      setRun({ request, error });
      playHaptic('error');
    }
  }

  return {
    run,
    async previewFile(kind) {
      const file = await device.pickers.pickFile();
      if (!file) return;

      const request = { importId: device.createUuid(), kind, fileName: file.name, contentBase64: '', isDryRun: true };
      if (file.byteCount > MAX_IMPORT_BYTES) setRun({ request, report: OVERSIZED_FILE_REPORT });
      else await sendRequest({ ...request, contentBase64: await file.readBase64() });
    },
    async resendFile({ isDryRun }) {
      if (run) await sendRequest({ ...run.request, importId: device.createUuid(), isDryRun });
    },
    clearRun: () => setRun(null),
  };
}
