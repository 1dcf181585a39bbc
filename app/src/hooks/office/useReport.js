import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fileStemOf } from '../../helpers/fileStemOf';
import { reportsApi } from '../../services/api/reports';
import { showPdf } from '../../services/device/showPdf';
import { useCachedQuery } from '../useCachedQuery';
import { useConfirm } from '../useConfirm';
import { useSave } from '../useSave';
import { useToast } from '../useToast';

export const useDeliveries = (visitId) =>
  useCachedQuery(['visits', 'deliveries', visitId], () => reportsApi.deliveries(visitId));

export function useReportDownload(visit) {
  const { showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => showPdf(await reportsApi.download(visit.id), `${fileStemOf(visit)}.pdf`),
    networkMode: 'always',
    onError: (error) => showError(error),
  });
  return { download: () => mutate(), downloading: isPending };
}

export function useReportSending(visit) {
  const { t } = useTranslation();
  const { attempt, saving } = useSave();
  const confirm = useConfirm();

  async function send(key, options) {
    const { expected, received } = visit.photoProgress;
    const agreed = await confirm({
      title: t(`${key}.question`),
      message: t(`${key}.consequence`, { count: expected - received }),
      confirmLabel: t('office.report.send'),
    });
    if (agreed) await attempt(() => reportsApi.resend(visit.id, options), t('office.report.queued'));
  }

  return {
    sending: saving,
    resend: () => send('office.report.resend'),
    sendWithGap: () => send('office.report.withGap', { omitMissingPhotos: true }),
  };
}
