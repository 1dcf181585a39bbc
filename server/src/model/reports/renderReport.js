import { fitWithin } from '@proof/domain/photo/photoSize';
import { showsLargePhotos } from '@proof/domain/report/photoRows';
import { reportFooterHtml, reportHtml } from '@proof/domain/report/reportHtml';
import { reportWords } from '@proof/domain/report/reportWords';
import { drawCopy } from '../../external/images/drawCopy.js';
import { COPY_KINDS, drawPhotoCopy } from '../photos/photoCopies.js';

const MOST_PICTURE_BYTES = 1_850_000;
const MOST_AS_THUMBNAILS = 30;
const SMALLEST_EDGE = 160;

const weightOf = (pictures) => pictures.reduce((sum, { data }) => sum + data.length, 0);

/** Many photos of gravel or leaves would make a heavy email, so they are shrunk until they fit the room. */
async function lighten(pictures, { edge, quality }, room) {
  let lighter = pictures;
  while (weightOf(lighter) > room && edge > SMALLEST_EDGE) {
    edge = Math.max(SMALLEST_EDGE, edge * 0.95 * Math.sqrt(room / weightOf(lighter)));
    lighter = await Promise.all(
      pictures.map(async ({ photo, data }) => ({
        photo,
        data: await drawCopy(() => data, { ...fitWithin(photo, edge), quality }),
      })),
    );
  }
  return lighter;
}

function copyKindFor(report) {
  if (showsLargePhotos(report)) return 'print';
  return report.photoIds.length <= MOST_AS_THUMBNAILS ? 'thumbnail' : 'small';
}

/** Not kept, as the PDF itself is. */
async function picturesOf(deps, { visit, company, report }, room) {
  const kind = copyKindFor(report);
  const pictures = await Promise.all(
    visit.photos
      .filter(({ id }) => report.photoIds.includes(id))
      .map(async (photo) => ({
        photo,
        data: await drawPhotoCopy(deps, { kind, photo, site: visit.site, language: company.language }),
      })),
  );
  return (await lighten(pictures, COPY_KINDS[kind], room)).map(({ photo, data }) => ({ src: photo.id, data }));
}

/** The server's own PDF of a report. */
export async function renderReport(deps, { visit, company, report }) {
  deps.renderer.prepare();
  const logos = company.logoKey ? [{ src: 'logo', data: await deps.media.read(company.logoKey) }] : [];
  const pictures = await picturesOf(deps, { visit, company, report }, MOST_PICTURE_BYTES - weightOf(logos));
  const sources = { logo: logos[0]?.src, photos: Object.fromEntries(pictures.map(({ src }) => [src, src])) };
  return deps.renderer.render({
    html: reportHtml(report, { ...sources, verifyUrl: `${deps.config.publicUrl}/app/verify` }),
    footer: reportFooterHtml(report),
    images: [...logos, ...pictures],
    page: report.page,
    language: company.language,
    metadata: { title: `${reportWords(company.language).title}: ${visit.site.name}`, authors: [company.name] },
  });
}
