import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { siteHereForm } from '@proof/domain/schemas/fieldForms';
import ListHeading from '../../../components/atoms/ListHeading';
import TextField from '../../../components/form/TextField';
import PositionNotice from '../../../components/organisms/PositionNotice';
import { useLiveFix } from '../../../hooks/capture/useLiveFix';
import { useSitePicker } from '../../../hooks/field/useSitePicker';
import { useTodaysVisits } from '../../../hooks/field/useTodaysVisits';
import { useWorkspace } from '../../../hooks/useWorkspace';
import QuickVisitForm from './QuickVisitForm';
import SiteChoice from './SiteChoice';

const MOST_OFFERED = 3;

/** Makes a site where the phone is, after offering those that it already stands in. */
export default function NewSiteHereScreen({ navigation }) {
  const { t } = useTranslation();
  const { fieldWork, company } = useWorkspace();
  const position = useLiveFix();
  const { here } = useSitePicker(position.fix);
  const { startable } = useTodaysVisits();
  const saved = useRef(null);

  // If the check-in fails after the site was saved, a second try must not make a second site.
  async function saveSite({ name }, { lat, lng }) {
    saved.current ??= await fieldWork.addSiteHere({ name, lat, lng });
    return saved.current;
  }

  return (
    <QuickVisitForm
      initialValues={{ name: '' }}
      schema={siteHereForm}
      ready={Boolean(position.fix)}
      siteAt={(fix) => fix && { ...fix, radiusM: company.defaultRadiusM }}
      saveSite={saveSite}
    >
      {here.length > 0 && <ListHeading>{t('field.quick.alreadyHere', { count: here.length })}</ListHeading>}
      {here.slice(0, MOST_OFFERED).map((entry) => (
        <SiteChoice
          key={entry.site.id}
          entry={entry}
          startable={startable}
          onPress={() => navigation.navigate('QuickVisit', { siteId: entry.site.id })}
        />
      ))}
      {here.length > 0 && <ListHeading>{t('field.quick.orNew')}</ListHeading>}
      <PositionNotice position={position} />
      <TextField name="name" label={t('field.quick.siteName')} hint={t('field.quick.siteNameHint')} />
    </QuickVisitForm>
  );
}
