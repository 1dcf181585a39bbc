import { randomUUID } from 'node:crypto';
import { isId } from '@proof/domain/schemas/fields';
import { invalid, refusal } from '../../errors.js';
import { normaliseLogo } from '../../external/images/logo.js';
import { changeCompany } from './company.js';

/** Each logo is redrawn as a small PNG under a new key, so that its address can be cached for good. */
export async function setLogo(deps, actor, bytes) {
  const png = await normaliseLogo(bytes);
  if (!png) throw invalid({ file: { code: 'not_an_image' } });
  const logoKey = `logos/${randomUUID()}.png`;
  await deps.media.put(logoKey, png);
  return changeCompany(deps, actor, { logoKey });
}

export async function readLogo({ media }, fileName) {
  if (!isId(/^(.*)\.png$/.exec(fileName)?.[1])) throw refusal('not_found');
  return media.read(`logos/${fileName}`).catch((error) => {
    throw error.code === 'ENOENT' ? refusal('not_found') : error;
  });
}
