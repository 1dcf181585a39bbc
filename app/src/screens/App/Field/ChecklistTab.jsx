import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useNavigation } from '@react-navigation/native';
import { use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemPhotoIds } from '@proof/domain/visit/checkOutGate';
import EmptyState from '../../../components/molecules/EmptyState';
import Page from '../../../components/molecules/Page';
import ChecklistRow from '../../../components/organisms/ChecklistRow';
import { space } from '../../../core/theme';
import { useToast } from '../../../hooks/useToast';
import { useWorkspace } from '../../../hooks/useWorkspace';
import ItemNoteDialog from './ItemNoteDialog';
import { VisitContext } from './VisitContext';

export default function ChecklistTab() {
  const visit = use(VisitContext);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fieldWork } = useWorkspace();
  const { showError } = useToast();
  const [notingId, setNotingId] = useState(null);
  const visitId = visit.id;
  const noting = visit.checklist.find(({ itemId }) => itemId === notingId);

  const tick = useCallback(
    (itemId, done) => fieldWork.tick(visitId, { itemId, done }).catch(showError),
    [fieldWork, visitId, showError],
  );
  const shoot = useCallback(
    (itemId) => navigation.navigate('Camera', { visitId, phase: 'during', itemId }),
    [navigation, visitId],
  );

  return (
    <Page bottomInset={false}>
      {visit.checklist.length === 0 && (
        <EmptyState icon={faListCheck} title={t('field.checklist.none')} message={t('field.checklist.noneHint')} />
      )}
      <View style={{ gap: space.sm }}>
        {visit.checklist.map((item) => (
          <ChecklistRow
            key={item.itemId}
            itemId={item.itemId}
            label={item.label}
            required={item.required}
            needsPhoto={item.needsPhoto}
            done={item.done}
            note={item.note}
            photoCount={itemPhotoIds(visit, item).length}
            onTick={tick}
            onShoot={shoot}
            onNote={setNotingId}
          />
        ))}
      </View>
      {noting && <ItemNoteDialog visitId={visitId} item={noting} onClose={() => setNotingId(null)} />}
    </Page>
  );
}
