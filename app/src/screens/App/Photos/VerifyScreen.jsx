import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faFileCircleCheck } from '@fortawesome/free-solid-svg-icons/faFileCircleCheck';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { formatMoment } from '@proof/domain/stamp/stampText';
import ActionButton from '../../../components/atoms/ActionButton';
import Caption from '../../../components/atoms/Caption';
import LabelledRow from '../../../components/molecules/LabelledRow';
import Notice from '../../../components/molecules/Notice';
import Page from '../../../components/molecules/Page';
import SectionCard from '../../../components/molecules/SectionCard';
import Checksum from '../../../components/photos/Checksum';
import { tones } from '../../../core/theme';
import { errorText } from '../../../helpers/errorText';
import { useFileCheck } from '../../../hooks/capture/useFileCheck';

const inReadersZone = (instant) =>
  formatMoment(instant, [{ from: instant, minutes: -new Date(instant).getTimezoneOffset() }]);

export default function VerifyScreen() {
  const { t } = useTranslation();
  const { check, checking, result, error } = useFileCheck();
  const record = result?.record;

  return (
    <Page>
      <Text variant="bodyLarge">{t('photos.verify.intro')}</Text>
      <ActionButton icon={faFolderOpen} label={t('photos.verify.choose')} loading={checking} onPress={check} />
      {error && <Notice tone={tones.danger} message={errorText(error)} />}
      {result && (
        <SectionCard icon={faFileCircleCheck} title={t('photos.verify.result')}>
          {record ? (
            <Notice tone={tones.success} icon={faCircleCheck} title={t(`photos.verify.match.${record.kind}`)} />
          ) : (
            <Notice
              tone={tones.warning}
              icon={faCircleQuestion}
              title={t('photos.verify.unknown')}
              message={t('photos.verify.unknownHint')}
            />
          )}
          <LabelledRow label={t('photos.verify.file')} value={result.name} />
          {record && <LabelledRow label={t('photos.verify.company')} value={record.companyName} />}
          {record && <LabelledRow label={t('photos.facts.received')} value={inReadersZone(record.receivedAt)} />}
          {record?.takenAt && <LabelledRow label={t('photos.verify.taken')} value={inReadersZone(record.takenAt)} />}
          <Checksum value={result.sha256} />
        </SectionCard>
      )}
      <Caption>{t('photos.verify.limits')}</Caption>
    </Page>
  );
}
