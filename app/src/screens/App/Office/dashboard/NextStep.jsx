import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { useAttention } from '../../../../hooks/office/useDashboard';
import { useSites } from '../../../../hooks/useSetupLists';

/** What comes before the figures: a new company's first site, or whatever has gone wrong. */
export default function NextStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sites } = useSites();
  const { data: problems = [] } = useAttention();

  if (sites?.length === 0) {
    return (
      <Notice icon={faLocationDot} title={t('office.schedule.noSites')} message={t('office.dashboard.start')}>
        <ActionButton label={t('office.schedule.addSite')} onPress={() => navigation.navigate('SiteEditor')} />
      </Notice>
    );
  }
  return (
    problems.length > 0 && (
      <Notice
        tone={tones.warning}
        icon={faTriangleExclamation}
        title={t('office.dashboard.attention', { count: problems.length })}
      >
        <ActionButton
          kind="secondary"
          label={t('office.dashboard.review')}
          onPress={() => navigation.navigate('Attention')}
        />
      </Notice>
    )
  );
}
