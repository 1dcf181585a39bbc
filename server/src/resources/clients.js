import { clientChanges, newClient } from '@proof/domain/schemas/client';
import { collection } from '../http/collection.js';
import { changeClient, createClient, deleteClient, listClients, readClient } from '../model/clients/clients.js';

export const routes = collection('/clients', ['a client', 'clients'], {
  list: { access: 'office', act: listClients },
  read: { access: 'office', act: readClient },
  create: { access: 'wholeCompany', body: newClient, act: createClient },
  change: { access: 'wholeCompany', body: clientChanges, act: changeClient },
  remove: { access: 'wholeCompany', act: deleteClient },
});
