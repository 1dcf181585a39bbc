import { useTranslation } from 'react-i18next';
import { longCodeEntry, signInVerify } from '@proof/domain/schemas/accounts';
import ActionButton from '../../components/atoms/ActionButton';
import InlineForm from '../../components/form/InlineForm';
import TextField from '../../components/form/TextField';
import { useToast } from '../../hooks/useToast';
import AuthPage from './AuthPage';

const KINDS = {
  usual: { schema: signInVerify.pick(['code']), message: 'auth.code.message' },
  long: { schema: longCodeEntry, message: 'auth.code.longMessage' },
};

export default function CodeStep({ request, sent, send, verify, startAgain }) {
  const { t } = useTranslation();
  const { showDone, showError } = useToast();
  const { schema, message } = KINDS[sent];
  const sendAgain = () => send(request).then((kind) => kind === 'usual' && showDone(t('auth.code.resent')), showError);

  async function type({ setFieldValue, submitForm, isSubmitting }, code) {
    await setFieldValue('code', code);
    if (!isSubmitting && schema.isValidSync({ code })) submitForm();
  }

  return (
    <AuthPage title={t('auth.code.title')} message={t(message, { email: request.email })}>
      <InlineForm initialValues={{ code: '' }} schema={schema} onSubmit={verify} submitLabel={t('auth.signIn')}>
        {(form) => (
          <TextField
            submits
            autoFocus
            name="code"
            label={t('auth.code.label')}
            inputMode="numeric"
            autoComplete="one-time-code"
            onChangeText={(code) => type(form, code)}
          />
        )}
      </InlineForm>
      {sent === 'usual' && <ActionButton kind="plain" label={t('auth.code.resend')} onPress={sendAgain} />}
      <ActionButton kind="plain" label={t('auth.code.otherEmail')} onPress={startAgain} />
    </AuthPage>
  );
}
