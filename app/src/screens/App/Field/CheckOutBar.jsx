import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { missingForCheckOut } from '@proof/domain/visit/checkOutGate';
import ActionButton from '../../../components/atoms/ActionButton';
import Caption from '../../../components/atoms/Caption';
import { tones } from '../../../core/theme';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { layout } from '../../../styles/layout';
import PresenceDialog from './PresenceDialog';
import UnfinishedDialog from './UnfinishedDialog';

const MOST_NAMED = 4;

function missingText(missing, t) {
  // The photos lead: unlike the items, they are listed nowhere else.
  const ordered = [...missing.filter(({ itemId }) => !itemId), ...missing.filter(({ itemId }) => itemId)];
  const named = ordered.slice(0, MOST_NAMED).map(({ code, label }) => t(`field.missing.${code}`, { label }));
  const more = ordered.length - named.length;
  return t(more > 0 ? 'field.missing.listAndMore' : 'field.missing.list', { list: named.join(', '), more });
}

export default function CheckOutBar({ visit }) {
  const { t } = useTranslation();
  const { fieldWork } = useWorkspace();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  // Once a colleague has completed the visit, the others only record that they left.
  const missing = visit.checkOut ? [] : missingForCheckOut(visit);
  const blocked = missing.length > 0;

  return (
    <>
      {blocked && <Caption tone={tones.warning}>{missingText(missing, t)}</Caption>}
      <View style={layout.row}>
        {blocked && (
          <ActionButton
            kind="plain"
            style={layout.fill}
            label={t('field.unfinished.open')}
            onPress={() => setDialog('unfinished')}
          />
        )}
        <ActionButton
          style={layout.fill}
          label={t('field.checkOut.action')}
          disabled={blocked}
          onPress={() => setDialog('checkOut')}
        />
      </View>
      {dialog === 'unfinished' && <UnfinishedDialog visitId={visit.id} onClose={close} />}
      {dialog === 'checkOut' && (
        <PresenceDialog
          step="checkOut"
          siteAt={() => visit.site}
          record={(fix) => fieldWork.checkOut(visit.id, fix)}
          onClose={close}
        />
      )}
    </>
  );
}
