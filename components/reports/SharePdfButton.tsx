import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/services';
import { useFormat } from '@/lib/i18n/useFormat';
import { logError } from '@/lib/logError';
import { readPhotoDataUris } from '@/lib/pdf/readPhotoDataUris';
import { renderReport, type PdfReport } from '@/lib/pdf/reportLayout';
import { useIdentity } from '@/lib/session/useIdentity';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';

export function SharePdfButton({ report }: { report: PdfReport }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const services = useServices();
  const { ownerId } = useIdentity();

  const share = useAction(
    async () => {
      const photos = await readPhotoDataUris(services, ownerId, report.photoUrls).catch(logError);
      if (!photos) return showToast('error', t('reportPdf.photosUnavailable'));
      await services.device.sharing.sharePdf({
        fileName: report.fileName,
        html: renderReport(report, photos, formatter),
      });
    },
    () => t('reportPdf.failed'),
  );

  return (
    <Button icon="share-variant-outline" label={t('reportPdf.share')} isLoading={share.isRunning} onPress={share.run} />
  );
}
