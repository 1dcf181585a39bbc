import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/atoms/ActionButton';
import FormRoot from '../../../components/form/FormRoot';
import LeaveGuard from '../../../components/form/LeaveGuard';
import SelectField from '../../../components/form/SelectField';
import Page from '../../../components/molecules/Page';
import { asOptions } from '../../../helpers/asOptions';
import { useOpenVisit } from '../../../hooks/field/useOpenVisit';
import { useFieldTemplates } from '../../../hooks/field/useFieldTemplates';
import { useWorkspace } from '../../../hooks/useWorkspace';
import PresenceDialog from './PresenceDialog';

/** The last step of a Quick Check-In: an optional checklist, then the check-in. `children` say where. */
export default function QuickVisitForm({ initialValues, schema, ready = true, siteAt, saveSite, children }) {
  const { t } = useTranslation();
  const { fieldWork } = useWorkspace();
  const templates = useFieldTemplates().data ?? [];
  const openVisit = useOpenVisit();
  const [chosen, setChosen] = useState(null);

  async function start(fix) {
    const site = await saveSite(chosen, fix);
    openVisit(await fieldWork.startQuickVisit({ siteId: site.id, templateId: chosen.templateId, fix }));
  }

  return (
    <FormRoot initialValues={{ ...initialValues, templateId: null }} schema={schema} onSubmit={setChosen}>
      {({ values, submitForm }) => (
        <Page
          footer={
            <ActionButton
              icon={faLocationDot}
              label={t('field.checkIn.action')}
              disabled={!ready}
              onPress={submitForm}
            />
          }
        >
          <LeaveGuard active={Boolean(values.name) && !chosen} />
          {children}
          {templates.length > 0 && (
            <SelectField
              name="templateId"
              label={t('field.checklist.title')}
              options={asOptions(templates)}
              emptyLabel={t('field.checklist.none')}
            />
          )}
          {chosen && <PresenceDialog step="checkIn" siteAt={siteAt} record={start} onClose={() => setChosen(null)} />}
        </Page>
      )}
    </FormRoot>
  );
}
