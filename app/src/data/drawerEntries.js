import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { faCircleUser } from '@fortawesome/free-solid-svg-icons/faCircleUser';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faHandshake } from '@fortawesome/free-solid-svg-icons/faHandshake';
import { faHelmetSafety } from '@fortawesome/free-solid-svg-icons/faHelmetSafety';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPeopleGroup } from '@fortawesome/free-solid-svg-icons/faPeopleGroup';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { MANAGERS, STAFF, isLimited } from './roles';

// A person's first entry is their home. `wholeCompany` hides an entry from a manager who is limited to teams.
const ENTRIES = [
  { screen: 'Dashboard', group: 'work', icon: faChartColumn, roles: MANAGERS },
  { screen: 'Attention', group: 'work', icon: faTriangleExclamation, roles: MANAGERS },
  { screen: 'Today', group: 'work', icon: faClipboardCheck, roles: STAFF },
  { screen: 'Schedule', group: 'work', icon: faCalendarDays, roles: MANAGERS },
  { screen: 'History', group: 'work', icon: faClockRotateLeft, roles: STAFF },
  { screen: 'Sites', group: 'setup', icon: faLocationDot, roles: MANAGERS },
  { screen: 'Clients', group: 'setup', icon: faHandshake, roles: MANAGERS, wholeCompany: true },
  { screen: 'Crew', group: 'setup', icon: faHelmetSafety, roles: MANAGERS },
  { screen: 'Teams', group: 'setup', icon: faPeopleGroup, roles: MANAGERS },
  { screen: 'Templates', group: 'setup', icon: faListCheck, roles: MANAGERS, wholeCompany: true },
  { screen: 'CompanySetup', group: 'setup', icon: faBuilding, roles: MANAGERS, wholeCompany: true },
  { screen: 'Outbox', group: 'own', icon: faCloudArrowUp, roles: STAFF },
  { screen: 'Account', group: 'own', icon: faCircleUser, roles: STAFF },
];

export const isOpenTo = (user, { roles, wholeCompany }) =>
  roles.includes(user.role) && !(wholeCompany && isLimited(user));

export const drawerEntriesFor = (user) => ENTRIES.filter((entry) => isOpenTo(user, entry));
