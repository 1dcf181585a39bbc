import { STAFF } from '../../../data/roles';

export const screens = [
  { name: 'Today', load: () => import('./TodayScreen'), path: 'today', titleKey: 'field.today.title' },
  {
    name: 'VisitRun',
    load: () => import('./VisitRunScreen'),
    path: { path: 'work/:id', screens: { Photos: 'photos', Checklist: 'checklist' } },
    titleKey: 'field.briefing.title',
  },
  { name: 'QuickCheckIn', load: () => import('./QuickCheckInScreen'), path: 'quick', titleKey: 'field.quick.title' },
  {
    name: 'QuickVisit',
    load: () => import('./QuickVisitScreen'),
    path: 'quick/sites/:siteId',
    titleKey: 'field.quick.title',
  },
  {
    name: 'NewSiteHere',
    load: () => import('./NewSiteHereScreen'),
    path: 'quick/new-site',
    titleKey: 'field.quick.newSite',
  },
].map((screen) => ({ ...screen, roles: STAFF }));
