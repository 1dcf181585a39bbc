import { StyleSheet, View } from 'react-native';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { MOST_REPORT_EMAILS } from '@proof/domain/limits';
import ActionButton from '../../../../components/atoms/ActionButton';
import GlyphButton from '../../../../components/atoms/GlyphButton';
import EmailField from '../../../../components/form/EmailField';
import TextField from '../../../../components/form/TextField';
import { space } from '../../../../core/theme';
import { layout } from '../../../../styles/layout';

const EMAILS = /[^\s,;<>]+@[^\s,;<>]+/g;

export default function ClientFields() {
  const { t } = useTranslation();
  const [{ value: emails }, , { setValue }] = useField('reportEmails');
  const replaceRow = (index, rows) => setValue([...emails.slice(0, index), ...rows, ...emails.slice(index + 1)]);

  // A list pasted from a mail program, such as "Ana <ana@example.com>; luis@example.com", gets a row for each.
  function type(index, typed) {
    const pasted = typed.length > emails[index].length + 1 && typed.match(EMAILS);
    replaceRow(index, pasted && emails.length + pasted.length - 1 <= MOST_REPORT_EMAILS ? pasted : [typed]);
  }

  return (
    <>
      <TextField name="name" label={t('setup.clients.name')} autoCapitalize="words" />
      {emails.map((_, index) => (
        <View key={index} style={styles.row}>
          <EmailField
            name={`reportEmails[${index}]`}
            label={t('setup.clients.reportEmail', { number: index + 1 })}
            hint={index === emails.length - 1 && t('setup.clients.reportEmailsHint', { max: MOST_REPORT_EMAILS })}
            onChangeText={(typed) => type(index, typed)}
            style={layout.fill}
          />
          {emails.length > 1 && (
            <GlyphButton
              icon={faXmark}
              label={t('setup.clients.removeEmail', { number: index + 1 })}
              onPress={() => replaceRow(index, [])}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      {emails.length < MOST_REPORT_EMAILS && (
        <ActionButton
          kind="secondary"
          icon={faPlus}
          label={t('setup.clients.addEmail')}
          onPress={() => setValue([...emails, ''])}
        />
      )}
      <EmailField name="portalEmail" label={t('setup.clients.portalEmail')} hint={t('setup.clients.portalEmailHint')} />
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, remove: { margin: space.xs, marginRight: 0 } });
