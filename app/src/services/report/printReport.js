import { evidenceText } from '@proof/domain/report/evidenceText';
import { reportHtml } from '@proof/domain/report/reportHtml';
import { reportModel } from '@proof/domain/report/reportModel';
import { serverAddress } from '../api/http';
import { printToFile } from '../device/printToFile';
import { sha256OfText } from '../device/sha256';
import { cachedLogo } from './cachedLogo';

const hasOwnThumbnail = (photo) => photo.local && photo.stamped !== false;

/**
 * Prints a completed visit's report to `path` and gives the digest of what it shows.
 * Gives null if the phone lacks a picture that belongs in it, such as a colleague's photo.
 */
export async function printReport({ visit, company, files, path }) {
  const report = reportModel({ visit, company });
  const shown = visit.photos.filter(({ id }) => report.photoIds.includes(id));
  const logo = company.logoUrl ? await cachedLogo(files, company.logoUrl) : null;
  if (!shown.every(hasOwnThumbnail) || (company.logoUrl && !logo)) return null;

  // The print view draws file URLs as blanks, so the pictures travel inside the page.
  const photos = {};
  for (const { id, local } of shown) photos[id] = `data:image/jpeg;base64,${await files.base64(local.thumbnailPath)}`;

  const html = reportHtml(report, { logo, photos, verifyUrl: serverAddress('/app/verify') });
  await files.keep(await printToFile(html, report.page), path);
  return sha256OfText(evidenceText(report));
}
