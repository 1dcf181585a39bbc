import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { isPrecise } from '@proof/domain/visit/verdict';
import ActionButton from '../../../../components/atoms/ActionButton';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { useLiveFix } from '../../../../hooks/capture/useLiveFix';

/** Hands over each position until one is precise, and then stops, so that walking off does not move the site. */
export default function CurrentLocation({ onFix }) {
  const { t } = useTranslation();
  const [taken, setTaken] = useState(null);
  const { status, fix, openSettings } = useLiveFix({ enabled: !isPrecise(taken) });
  if (fix && fix !== taken && !isPrecise(taken)) setTaken(fix);

  const handOver = useEffectEvent(onFix);
  useEffect(() => {
    if (taken) handOver(taken);
  }, [taken]);

  if (isPrecise(taken)) {
    return (
      <Notice
        tone={tones.success}
        icon={faCircleCheck}
        message={t('setup.place.located', { metres: Math.ceil(taken.accuracyM) })}
      />
    );
  }
  if (taken) return <Notice tone={tones.warning} message={t('setup.place.rough')} />;
  if (status === 'timed_out') return <Notice tone={tones.warning} message={t('setup.place.noFix')} />;
  if (status !== 'denied') return <Notice message={t('setup.place.locating')} />;
  return (
    <Notice tone={tones.danger} message={t(openSettings ? 'setup.place.denied' : 'setup.place.deniedInBrowser')}>
      {openSettings && <ActionButton kind="secondary" label={t('setup.place.openSettings')} onPress={openSettings} />}
    </Notice>
  );
}
