import { EVERYONE, MANAGERS } from '../../../data/roles';

const screen = (name, path, titleKey, load) => ({ name, path, titleKey: `setup.${titleKey}`, load, roles: MANAGERS });

// A manager who is limited to teams may not change these.
const companyWide = (...details) => ({ ...screen(...details), wholeCompany: true });

export const screens = [
  screen('Sites', 'sites', 'sites.title', () => import('./sites/SitesScreen')),
  screen('SiteEditor', 'sites/edit/:id?', 'sites.one', () => import('./sites/SiteEditorScreen')),
  companyWide('SiteImport', 'sites/import', 'import.title', () => import('./sites/SiteImportScreen')),
  screen('Crew', 'crew', 'crew.title', () => import('./crew/CrewScreen')),
  screen('Teams', 'teams', 'teams.title', () => import('./teams/TeamsScreen')),
  companyWide('MemberEditor', 'crew/:id', 'crew.one', () => import('./crew/MemberEditorScreen')),
  companyWide('TeamEditor', 'teams/edit/:id?', 'teams.one', () => import('./teams/TeamEditorScreen')),
  companyWide('Clients', 'clients', 'clients.title', () => import('./clients/ClientsScreen')),
  companyWide('ClientEditor', 'clients/edit/:id?', 'clients.one', () => import('./clients/ClientEditorScreen')),
  companyWide('Templates', 'checklists', 'templates.title', () => import('./templates/TemplatesScreen')),
  companyWide(
    'TemplateEditor',
    'checklists/edit/:id?',
    'templates.one',
    () => import('./templates/TemplateEditorScreen'),
  ),
  { ...companyWide('CompanySetup', 'company', 'company.title'), usesGestures: true },
  { ...screen('Account', 'account', 'account.title', () => import('./account/AccountScreen')), roles: EVERYONE },
];
