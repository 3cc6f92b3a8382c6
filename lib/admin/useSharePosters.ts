import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { siteCodesSchema } from '@/domain/sites/site';
import { describeRequestError } from '@/lib/api/describeError';
import { logError } from '@/lib/logError';
import { showToast } from '@/lib/ui/toast';
import { useAction, type Action } from '@/lib/ui/useAction';

import { renderPosters } from './renderPosters';
import { useAdminCall } from './useAdminCall';

type PosterRequest = { siteId: string } | { blockId: string };

/** Shares one PDF with a poster for each site. It asks for the codes each time, so it never prints a rotated one. */
export function useSharePosters(): Action<[PosterRequest]> {
  const { t } = useTranslation();
  const { config, device } = useServices();
  const callFunction = useAdminCall();

  return useAction(async (request: PosterRequest) => {
    const { sites } = siteCodesSchema.parse(await callFunction('getSiteCodes', request));
    if (sites.length === 0) return showToast('error', t('adminSites.noSitesInBlock'));

    try {
      await device.sharing.sharePdf({ fileName: 'attendance-posters.pdf', html: await renderPosters(sites, config) });
    } catch (error) {
      logError(error);
      showToast('error', t('adminSites.pdfFailed'));
    }
  }, describeRequestError);
}
