import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/atoms/ActionButton';
import { errorText } from '../../helpers/errorText';
import { useSession } from '../../hooks/useSession';
import AuthPage from './AuthPage';

export default function StartFailure() {
  const { t } = useTranslation();
  const { startError, restore, signOut } = useSession();
  return (
    <AuthPage title={t('auth.startFailed')} message={errorText(startError)}>
      <ActionButton label={t('common.retry')} onPress={restore} />
      <ActionButton kind="plain" label={t('auth.signInAgain')} onPress={signOut} />
    </AuthPage>
  );
}
