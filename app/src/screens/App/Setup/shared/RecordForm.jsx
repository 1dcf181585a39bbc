import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import ActionButton from '../../../../components/atoms/ActionButton';
import FormPage from '../../../../components/form/FormPage';
import { useRecordChanges } from '../../../../hooks/setup/useRecord';
import { useConfirm } from '../../../../hooks/useConfirm';

/** Creates, edits or deletes one record. `kind` names its collection and its words under `setup`. */
export default function RecordForm({ kind, record: { id, name }, after, ...form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { submit, remove, saving } = useRecordChanges(kind, id);
  const [deleted, setDeleted] = useState(false);

  const title = t(id ? `setup.${kind}.edit` : `setup.${kind}.new`);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useEffect(() => {
    if (deleted) navigation.goBack();
  }, [deleted, navigation]);

  async function askToDelete() {
    const question = { title: t('setup.deleteNamed', { name }), message: t(`setup.${kind}.deleting`) };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))
      setDeleted(Boolean(await remove()));
  }

  return (
    <FormPage
      {...form}
      guard={!deleted}
      onSubmit={submit}
      onSaved={() => navigation.goBack()}
      after={
        id && (
          <>
            {after}
            <ActionButton
              kind="danger"
              icon={faTrash}
              label={t(`setup.${kind}.delete`)}
              disabled={saving}
              onPress={askToDelete}
            />
          </>
        )
      }
    />
  );
}
