import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import LabelledRow from '../../../../components/molecules/LabelledRow';
import Notice from '../../../../components/molecules/Notice';
import SectionCard from '../../../../components/molecules/SectionCard';
import { tones } from '../../../../core/theme';
import { useReportDownload } from '../../../../hooks/office/useReport';
import ReportFixButtons from '../shared/ReportFixButtons';
import Deliveries from './Deliveries';
import MissingPhotos from './MissingPhotos';

export default function ReportSection({ visit, manages }) {
  const { t } = useTranslation();
  const { download, downloading } = useReportDownload(visit);
  const { reportStatus, reportErrorCode, reportError, reportUrl, photoProgress, flags } = visit;
  const photosMissing = photoProgress.received < photoProgress.expected;
  const waiting = photosMissing && !flags.includes('photos_missing');
  return (
    <SectionCard title={t('office.report.title')} icon={faFilePdf}>
      <LabelledRow
        label={t('office.fields.status')}
        value={t(`office.report.statuses.${waiting ? 'waiting' : reportStatus}`)}
      />
      {manages && reportError && (
        <Notice
          tone={reportStatus === 'failed' ? tones.danger : tones.warning}
          message={t(`office.report.errors.${reportErrorCode}`, { defaultValue: reportError })}
        />
      )}
      {photosMissing && <MissingPhotos visit={visit} canSend={manages && waiting} />}
      {manages && <Deliveries visit={visit} />}
      {!waiting && (
        <>
          {reportUrl && (
            <ActionButton
              icon={faDownload}
              label={t('office.report.download')}
              loading={downloading}
              onPress={download}
            />
          )}
          {manages && <ReportFixButtons visit={visit} />}
        </>
      )}
    </SectionCard>
  );
}
