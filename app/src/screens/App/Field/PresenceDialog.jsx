import { useTranslation } from 'react-i18next';
import { REASON_LENGTH } from '@proof/domain/limits';
import ActionButton from '../../../components/atoms/ActionButton';
import OutlinedField from '../../../components/atoms/OutlinedField';
import LeaveGuard from '../../../components/form/LeaveGuard';
import DialogBox from '../../../components/molecules/DialogBox';
import Notice from '../../../components/molecules/Notice';
import PositionNotice from '../../../components/organisms/PositionNotice';
import VerdictNotice from '../../../components/organisms/VerdictNotice';
import { tones } from '../../../core/theme';
import { errorText } from '../../../helpers/errorText';
import { usePresence } from '../../../hooks/field/usePresence';

/** Reads the position for a `step`, 'checkIn' or 'checkOut', and only while it is open. */
export default function PresenceDialog({ step, siteAt, record, onClose }) {
  const { t } = useTranslation();
  const presence = usePresence({ siteAt, record });
  const { position, site, verdict, reason, saving, error } = presence;
  const flagged = verdict && !verdict.verified;

  return (
    <DialogBox
      title={t(`field.${step}.title`)}
      onDismiss={reason ? undefined : onClose}
      actions={
        <>
          <ActionButton kind="plain" label={t('common.cancel')} onPress={onClose} />
          {verdict && (
            <ActionButton
              label={t(flagged ? `field.${step}.anyway` : 'field.presence.confirm')}
              loading={saving}
              onPress={presence.submit}
            />
          )}
        </>
      }
    >
      {verdict && <VerdictNotice verdict={verdict} fix={position.fix} radiusM={site.radiusM} />}
      {(!verdict || position.approximate) && <PositionNotice position={position} />}
      {(flagged || reason !== '') && (
        <OutlinedField
          label={t('field.presence.reason')}
          hint={t('field.presence.reasonHint')}
          error={presence.reasonRefused ? t('field.presence.reasonLength', REASON_LENGTH) : undefined}
          value={reason}
          onChangeText={presence.setReason}
          maxLength={REASON_LENGTH.max}
          multiline
        />
      )}
      {error && <Notice tone={tones.danger} message={errorText(error)} />}
      <LeaveGuard active={reason !== '' && !saving} />
    </DialogBox>
  );
}
