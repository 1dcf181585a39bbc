export const PLAZA = { lat: 41.8781, lng: -87.6298 };

export const addClient = (manager, overrides) =>
  manager.post('/clients', { name: 'Plaza Holdings', reportEmails: ['reports@example.com'], ...overrides });

export async function addSite(manager, overrides = {}) {
  const clientId = overrides.clientId ?? (await addClient(manager)).id;
  return manager.post('/sites', { name: 'North Plaza', address: '12 Elm Road', ...PLAZA, ...overrides, clientId });
}

export const addTemplate = (manager, overrides) =>
  manager.post('/templates', {
    name: 'Night clean',
    items: [
      { label: 'Empty the bins', required: true, needsPhoto: false },
      { label: 'Mop the lobby', required: false, needsPhoto: false },
    ],
    ...overrides,
  });

export const addTeam = (manager, overrides) =>
  manager.post('/teams', { name: 'Night crew', memberIds: [], siteIds: [], ...overrides });
