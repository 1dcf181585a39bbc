import { markup } from './markup.js';
import { photoRows } from './photoRows.js';
import { sectionHeading, whenText } from './reportParts.js';

const share = (aspect) => markup`flex: ${(aspect * 100).toFixed(0)} 1 0; min-width: 0`;

/** The photos by phase. A heading stays on the page of its first row, and a row is never split. */
export function photoSection(report, words, sources) {
  const { groups } = report.evidence;

  const cell = (photo, title) => markup`
    <div style="${share(photo.aspect)}">
      ${title}
      <img class="photo" style="aspect-ratio: ${photo.aspect.toFixed(4)}" src="${sources[photo.id]}" alt="">
      <div class="legend strong">${whenText(report, photo)}</div>
      ${photo.caption && markup`<div class="small muted">${photo.caption}</div>`}
    </div>`;

  const strip = ({ cells, spare }, titleOf = () => null) => markup`
    <div class="row strip">
      ${cells.map((photo) => cell(photo, titleOf(photo)))}
      ${spare > 0 && markup`<div style="${share(spare)}"></div>`}
    </div>`;

  function sideBySide() {
    const photos = groups.map(({ phase, photos: [photo] }) => ({ ...photo, phase }));
    const titleOf = ({ phase }) => markup`<h3 style="margin: 2px 0 6px">${words.phases[phase]}</h3>`;
    return photoRows(report, photos).map((row) => strip(row, titleOf));
  }

  const phaseByPhase = () =>
    groups.flatMap(({ phase, photos }) =>
      photoRows(report, photos).map(
        (row, index) => markup`${index === 0 && markup`<h3>${words.phases[phase]}</h3>`}${strip(row)}`,
      ),
    );

  const heading = sectionHeading(words.photos, words.photoCount(report.photoIds.length));
  const rows = groups.every(({ photos }) => photos.length === 1) ? sideBySide() : phaseByPhase();
  return rows.map((row, index) => markup`<div class="whole">${index === 0 && heading}${row}</div>`);
}
