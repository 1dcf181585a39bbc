import { useTranslation } from 'react-i18next';
import { RADIUS_M } from '@proof/domain/limits';
import TextField from '../../../../components/form/TextField';

export default function RadiusField(props) {
  const { t } = useTranslation();
  return <TextField inputMode="numeric" hint={t('setup.radiusHint', RADIUS_M)} {...props} />;
}
