import { CLIENTS, EVERYONE, MANAGERS } from '../../../data/roles';

const screen = (name, path, title, roles, load) => ({ name, path, titleKey: `office.titles.${title}`, roles, load });

export const screens = [
  screen('Dashboard', 'dashboard', 'dashboard', MANAGERS, () => import('./dashboard/DashboardScreen')),
  screen('Attention', 'attention', 'attention', MANAGERS, () => import('./attention/AttentionScreen')),
  screen('Schedule', 'schedule', 'schedule', MANAGERS, () => import('./schedule/ScheduleScreen')),
  screen(
    'ScheduleEditor',
    'schedule/edit/:id?',
    'scheduleEditor',
    MANAGERS,
    () => import('./schedule/ScheduleEditorScreen'),
  ),
  screen('History', 'history', 'history', EVERYONE, () => import('./history/HistoryScreen')),
  screen('VisitDetail', 'visits/:id', 'visit', EVERYONE, () => import('./visit/VisitDetailScreen')),
  screen('Portal', 'portal', 'portal', CLIENTS, () => import('./portal/PortalScreen')),
  screen('PortalSite', 'portal/sites/:id', 'portalSite', CLIENTS, () => import('./portal/PortalSiteScreen')),
];
