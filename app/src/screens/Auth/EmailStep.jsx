import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { signInStart } from '@proof/domain/schemas/accounts';
import { formatted } from '@proof/domain/schemas/fields';
import ActionButton from '../../components/atoms/ActionButton';
import Caption from '../../components/atoms/Caption';
import EmailField from '../../components/form/EmailField';
import InlineForm from '../../components/form/InlineForm';
import TextField from '../../components/form/TextField';
import Notice from '../../components/molecules/Notice';
import { tones } from '../../core/theme';
import { serverUrlOf } from '../../helpers/serverUrl';
import { useLanguage } from '../../hooks/useLanguage';
import { layout } from '../../styles/layout';
import AuthPage from './AuthPage';

const schema = signInStart.shape({
  server: formatted('not_a_server', (typed) => serverUrlOf(typed) !== null).required(),
});

export default function EmailStep({ request, expired, asksForServer, send }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const otherLanguages = language.options.filter(({ value }) => value !== language.value);
  return (
    <AuthPage title={t('common.appName')} message={t('auth.email.message')}>
      {expired && <Notice tone={tones.warning} message={t('auth.email.expired')} />}
      <InlineForm initialValues={request} schema={schema} onSubmit={send} submitLabel={t('auth.email.send')}>
        {asksForServer && (
          <TextField
            name="server"
            label={t('auth.email.server')}
            hint={t('auth.email.serverHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <EmailField submits name="email" label={t('common.email')} autoComplete="email" />
      </InlineForm>
      <Caption style={layout.centred}>{t('auth.email.free')}</Caption>
      <View style={styles.languages}>
        {otherLanguages.map(({ value, label }) => (
          <ActionButton key={value} kind="plain" label={label} onPress={() => language.onChange(value)} />
        ))}
      </View>
    </AuthPage>
  );
}

const styles = StyleSheet.create({ languages: { alignItems: 'center' } });
