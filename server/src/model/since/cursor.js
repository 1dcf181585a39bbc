// A cursor holds `{from, to, step, after}`: a device on its way from one view to another. At rest it has only `from`.
// It is signed, because whoever could write one could ask which ids a former scope holds today.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { invalid } from '../../errors.js';
import { storedScope } from './scopeStore.js';

const SHAPE = /^1\.([\w-]{22})\.([\w-]+)\.([\w-]{22})$/;

// Change numbers start over from where a restored backup left them, so a restore ends every cursor.
const signature = ({ signingKey }, actor, payload) =>
  createHmac('sha256', signingKey)
    .update(`${actor.userId} ${actor.company.restoredAt} ${payload}`)
    .digest('base64url')
    .slice(0, 22);

export function writeCursor(actor, scope, position) {
  const payload = Buffer.from(JSON.stringify(position)).toString('base64url');
  return `1.${scope.id}.${payload}.${signature(scope, actor, payload)}`;
}

/** Null for a cursor that this server did not give to this person. */
export async function readCursor(db, actor, text) {
  const [, scopeId, payload, signed] = SHAPE.exec(text) ?? [];
  if (!signed) throw invalid({ since: { code: 'not_a_cursor' } });
  const scope = await storedScope(db, scopeId);
  if (!scope || !timingSafeEqual(Buffer.from(signed), Buffer.from(signature(scope, actor, payload)))) return null;
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
}
