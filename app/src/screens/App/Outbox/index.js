import { STAFF } from '../../../data/roles';

export const screens = [
  { name: 'Outbox', load: () => import('./OutboxScreen'), path: 'outbox', titleKey: 'outbox.title', roles: STAFF },
];
