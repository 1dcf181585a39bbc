import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import field from './field.json';
import office from './office.json';
import outbox from './outbox.json';
import photos from './photos.json';
import setup from './setup.json';

export const en = { auth, common, errors, field, office, outbox, photos, setup };
