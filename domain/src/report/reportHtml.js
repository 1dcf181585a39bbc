import { formatDate } from '../time/localTime.js';
import { markup, trusted } from './markup.js';
import { photoSection } from './photoSection.js';
import { mark, noticeTexts, sectionHeading, whenText } from './reportParts.js';
import { reportStyles } from './reportStyles.js';
import { reportWords } from './reportWords.js';

const band = ({ brand, evidence }, words, logo) => markup`
  <div class="row centred band">
    ${logo && markup`<div class="fixed plate"><img class="logo" src="${logo}" alt=""></div>`}
    <div class="fill company">${brand.name}</div>
    <div class="fixed issue">
      <div class="strong">${words.title}</div>
      <div>${formatDate(evidence.checkIn.date, brand.language, 'long')}</div>
    </div>
  </div>`;

const party = (width, label, name) =>
  markup`<div class="${width}"><div class="label">${label}</div><div class="strong">${name}</div></div>`;

const heading = ({ site, clientName, crew }, words) => markup`
  <div class="heading">
    <h1>${site.name}</h1>
    ${site.address && markup`<div class="address muted">${site.address}</div>`}
  </div>
  <div class="row parties">
    ${clientName && party('fill', words.client, clientName)}
    ${party('wide', words.crew, crew.join(', '))}
  </div>`;

const tile = (label, figure, details) => markup`
  <div class="fill">
    <div class="tile" style="height: 100%">
      <div class="label">${label}</div>
      <div class="figure">${figure}</div>
      ${details}
    </div>
  </div>`;

function stopTile(report, words, label, stop) {
  const tone = stop.verified ? 'good' : 'caution';
  const details = markup`
    <div class="row centred verdict ${tone}">
      ${mark(tone)}
      <div class="fill">${stop.verified ? words.verified : words.unverified}</div>
    </div>
    <div class="small muted">${stop.distance ? words.fromSite(stop.distance) : words.noPosition}</div>`;
  return tile(label, whenText(report, stop), details);
}

function checklistSection(checklist, words) {
  const doneCount = words.doneCount(checklist.filter((item) => item.done).length, checklist.length);
  return checklist.map(({ label, required, done }, index) => {
    const tone = done ? 'good' : 'muted';
    return markup`
      <div class="whole">
        ${index === 0 && sectionHeading(words.checklist, doneCount)}
        <div class="row centred task">
          ${mark(tone)}
          <div class="fill">${label}</div>
          ${required && markup`<div class="fixed small muted">${words.required}</div>`}
          <div class="fixed result ${tone}">${done ? words.done : words.notDone}</div>
        </div>
      </div>`;
  });
}

/** The one report template. `logo` is an image source or null, and `photos` maps each of `report.photoIds` to one. */
export function reportHtml(report, { logo, photos, verifyUrl }) {
  const { brand, evidence } = report;
  const words = reportWords(brand.language);
  return markup`
    <!DOCTYPE html>
    <html lang="${brand.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${words.title}</title>
        <style>${trusted(reportStyles(report))}</style>
      </head>
      <body>
        ${band(report, words, logo)}
        ${heading(evidence, words)}
        <div class="row tiles">
          ${stopTile(report, words, words.checkIn, evidence.checkIn)}
          ${stopTile(report, words, words.checkOut, evidence.checkOut)}
          ${tile(words.duration, report.timeOnSite, markup`<div class="small muted">${words.localTimes(evidence.offset)}</div>`)}
        </div>
        <div class="row method muted">
          <div class="fill">${words.method(evidence.site.radius)}</div>
          <div class="fixed">${words.reference} ${evidence.visitId}</div>
        </div>
        <div class="method muted">${words.verify}: ${verifyUrl}</div>
        ${noticeTexts(report).map((text) => markup`<div class="whole notice">${text}</div>`)}
        ${checklistSection(evidence.checklist, words)}
        ${photoSection(report, words, photos)}
      </body>
    </html>`.toString();
}

/** The line at the foot of each page, for an engine that fills in `pageNumber` and `totalPages`. */
export const reportFooterHtml = ({ brand, page }) =>
  markup`
    <div class="row footer muted" style="padding: 10px ${page.margin}pt 24px">
      <div class="fill">${brand.name} · ${reportWords(brand.language).title}</div>
      <div class="fixed"><span class="pageNumber"></span> / <span class="totalPages"></span></div>
    </div>`.toString();
