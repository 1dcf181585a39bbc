import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { MOST_PHOTOS } from '@proof/domain/limits';
import ActionButton from '../../../components/atoms/ActionButton';
import Notice from '../../../components/molecules/Notice';
import CameraDenied from '../../../components/photos/CameraDenied';
import { tones } from '../../../core/theme';
import { useLowStorage } from '../../../hooks/capture/useLowStorage';

/** The one thing that most needs saying over the viewfinder. */
export default function CameraNotice({ visit, permission, viewfinder, location, problem }) {
  const { t } = useTranslation();
  const lowStorage = useLowStorage(visit.photos.length);
  if (permission.status === 'denied') return <CameraDenied permission={permission} />;

  const retry = (onPress) => ({ label: t('common.retry'), onPress });
  const allow = location.openSettings
    ? { label: t('photos.openSettings'), onPress: location.openSettings }
    : retry(location.retry);
  const notice = [
    viewfinder.status === 'failed' && { key: 'camera_failed', tone: tones.danger, action: retry(viewfinder.restart) },
    problem && { key: problem, tone: tones.danger },
    lowStorage && { key: 'low_storage', tone: tones.warning },
    location.status === 'denied' && { key: 'location_denied', tone: tones.warning, action: allow },
    location.approximate && { key: 'approximate', tone: tones.warning, action: allow },
  ].find(Boolean);
  if (!notice) return null;

  return (
    <Notice
      tone={notice.tone}
      icon={faTriangleExclamation}
      message={t(`photos.notices.${notice.key}`, { most: MOST_PHOTOS })}
    >
      {notice.action && <ActionButton kind="secondary" {...notice.action} />}
    </Notice>
  );
}
