import { hash, randomBytes } from 'node:crypto';
import { DAY } from '@proof/domain/time/localTime';

export const TOKEN_LIFE = 90 * DAY;

export const newToken = () => randomBytes(32).toString('base64url');

export const hashOfSecret = (secret) => hash('sha256', secret);
