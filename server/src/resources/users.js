import { userChanges, userFilters } from '@proof/domain/schemas/people';
import { collection } from '../http/collection.js';
import { listUsers, readUser } from '../model/people/readUsers.js';
import { changeUser } from '../model/people/users.js';

export const routes = collection('/users', ['a person', 'people'], {
  list: { access: 'office', query: userFilters, act: listUsers },
  read: { access: 'office', act: readUser },
  change: { access: 'wholeCompany', body: userChanges, act: changeUser },
});
