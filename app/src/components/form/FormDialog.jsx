import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../atoms/ActionButton';
import DialogBox from '../molecules/DialogBox';
import DiscardDialog from './DiscardDialog';
import FormOutcome from './FormOutcome';
import FormRoot from './FormRoot';
import LeaveGuard from './LeaveGuard';
import SubmitButton from './SubmitButton';

/** Cancel closes it at once. The Back button and the Escape key are pressed by habit, so they ask first. */
export default function FormDialog({ title, onDismiss, children, onSaved, submitLabel, submitKind, ...form }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <FormRoot {...form}>
      {(formik) => (
        <DialogBox
          title={title}
          onDismiss={formik.dirty ? () => setAsking(true) : () => onDismiss()}
          notice={<FormOutcome onSaved={onSaved} />}
          actions={
            <>
              <ActionButton kind="plain" label={t('common.cancel')} onPress={() => onDismiss()} />
              <SubmitButton kind={submitKind} label={submitLabel} />
            </>
          }
        >
          {typeof children === 'function' ? children(formik) : children}
          <LeaveGuard active={formik.dirty && !formik.isSubmitting} />
          {asking && <DiscardDialog onAnswer={(discard) => (discard ? onDismiss() : setAsking(false))} />}
        </DialogBox>
      )}
    </FormRoot>
  );
}
