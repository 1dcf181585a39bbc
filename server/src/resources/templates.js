import { newTemplate, templateChanges } from '@proof/domain/schemas/template';
import { collection } from '../http/collection.js';
import {
  changeTemplate,
  createTemplate,
  deleteTemplate,
  listTemplates,
  readTemplate,
} from '../model/templates/templates.js';

export const routes = collection('/templates', ['a checklist template', 'checklist templates'], {
  list: { access: 'staff', act: listTemplates },
  read: { access: 'staff', act: readTemplate },
  create: { access: 'wholeCompany', body: newTemplate, act: createTemplate },
  change: { access: 'wholeCompany', body: templateChanges, act: changeTemplate },
  remove: { access: 'wholeCompany', act: deleteTemplate },
});
