import { useTranslation } from 'react-i18next';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { companyChanges } from '@proof/domain/schemas/company';
import ChipsField from '../../../../components/form/ChipsField';
import FormPage from '../../../../components/form/FormPage';
import CheckField from '../../../../components/form/CheckField';
import TextField from '../../../../components/form/TextField';
import Notice from '../../../../components/molecules/Notice';
import SectionCard from '../../../../components/molecules/SectionCard';
import { useCompanyChanges } from '../../../../hooks/setup/useCompanyChanges';
import { useLanguage } from '../../../../hooks/useLanguage';
import { useSession } from '../../../../hooks/useSession';
import MailNotice from '../shared/MailNotice';
import RadiusField from '../shared/RadiusField';
import TimeZoneField from '../shared/TimeZoneField';
import BrandColourField from './BrandColourField';
import LogoPicker from './LogoPicker';

// The zone comes from a list, and a phone may not know it by name.
const schema = companyChanges.omit(['timeZone']).shape({
  name: companyChanges.fields.name.required(),
  defaultRadiusM: companyChanges.fields.defaultRadiusM.required(),
});

export default function CompanySetupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { name, brandColor, defaultRadiusM, timeZone, language, crewSeeAllSites } = useSession().company;
  const { submit } = useCompanyChanges();
  const languages = useLanguage().options;
  const first = route.params?.step === 'first';

  return (
    <FormPage
      initialValues={{ name, brandColor, defaultRadiusM: String(defaultRadiusM), timeZone, language, crewSeeAllSites }}
      schema={schema}
      onSubmit={submit}
      onSaved={() => first && navigation.replace('Sites')}
      submitLabel={first ? t('setup.company.continue') : undefined}
    >
      {first && <Notice title={t('setup.company.firstTitle')} message={t('setup.company.firstMessage')} />}
      <SectionCard title={t('setup.company.brand')} icon={faPalette}>
        <TextField name="name" label={t('setup.company.name')} autoCapitalize="words" />
        <LogoPicker />
        <BrandColourField />
      </SectionCard>
      <SectionCard title={t('setup.company.visits')} icon={faSliders}>
        <RadiusField name="defaultRadiusM" label={t('setup.company.radius')} />
        <TimeZoneField hint={t('setup.company.timeZoneHint')} />
        <ChipsField name="language" label={t('setup.company.language')} options={languages} />
        <CheckField name="crewSeeAllSites" label={t('setup.company.allSites')} hint={t('setup.company.allSitesHint')} />
      </SectionCard>
      <MailNotice />
    </FormPage>
  );
}
