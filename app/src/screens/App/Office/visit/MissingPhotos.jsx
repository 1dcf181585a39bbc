import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { useTranslation } from 'react-i18next';
import { awaitedPhotoIds } from '@proof/domain/visit/visitPhotos';
import ActionButton from '../../../../components/atoms/ActionButton';
import Caption from '../../../../components/atoms/Caption';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { momentText } from '../../../../helpers/visitTimes';
import { useReportSending } from '../../../../hooks/office/useReport';

export default function MissingPhotos({ visit, canSend }) {
  const { t, i18n } = useTranslation();
  const { sendWithGap, sending } = useReportSending(visit);
  const awaited = awaitedPhotoIds(visit);
  const owing = visit.attendance.filter(
    ({ photos, lastHeardAt }) => lastHeardAt && photos?.some(({ id }) => awaited.includes(id)),
  );
  return (
    <Notice tone={tones.warning} icon={faCloudArrowUp} title={t('office.report.photosReceived', visit.photoProgress)}>
      {owing.map(({ userId, name, lastHeardAt }) => (
        <Caption key={userId}>
          {t('office.report.lastHeard', { name, moment: momentText(lastHeardAt, visit.site.offsets, i18n.language) })}
        </Caption>
      ))}
      {canSend && (
        <ActionButton
          kind="secondary"
          label={t('office.report.withGap.action')}
          loading={sending}
          onPress={sendWithGap}
        />
      )}
    </Notice>
  );
}
