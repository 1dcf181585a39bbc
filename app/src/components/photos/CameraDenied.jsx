import { faVideoSlash } from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import { useTranslation } from 'react-i18next';
import { tones } from '../../core/theme';
import ActionButton from '../atoms/ActionButton';
import Notice from '../molecules/Notice';

export default function CameraDenied({ permission: { openSettings, request } }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={tones.danger}
      icon={faVideoSlash}
      title={t('photos.denied.title')}
      message={t(openSettings ? 'photos.denied.phone' : 'photos.denied.browser')}
    >
      <ActionButton
        kind="secondary"
        label={t(openSettings ? 'photos.openSettings' : 'common.retry')}
        onPress={openSettings ?? request}
      />
    </Notice>
  );
}
