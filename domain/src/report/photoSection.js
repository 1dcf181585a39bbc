import { markup } from './markup.js';
import { loneRow, photoRows } from './photoRows.js';
import { sectionHeading, whenText } from './reportParts.js';

const share = (aspect) => markup`flex: ${(aspect * 100).toFixed(0)} 1 0; min-width: 0`;

/** The photos by phase. A heading stays on the page of its first row, and a row is never split. */
export function photoSection(report, words, sources) {
  const { groups } = report.evidence;

  const cell = (photo) => markup`
    <div style="${share(photo.aspect)}">
      ${photo.title !== undefined && markup`<div class="phase strong">${photo.title}</div>`}
      <img class="photo" style="aspect-ratio: ${photo.aspect.toFixed(4)}" src="${sources[photo.id]}" alt="">
      <div class="legend strong">${whenText(report, photo)}</div>
      ${photo.caption && markup`<div class="small muted">${photo.caption}</div>`}
    </div>`;

  const strip = ({ cells, spare }) => markup`
    <div class="row strip">${cells.map(cell)}${spare > 0 && markup`<div style="${share(spare)}"></div>`}</div>`;

  const phaseStrips = ({ phase, photos }) =>
    photoRows(report, photos).map(
      (row, index) => markup`${index === 0 && markup`<h3>${words.phases[phase]}</h3>`}${strip(row)}`,
    );

  const titled = ({ phase, photos }) =>
    photos.map((photo, index) => ({ ...photo, title: index === 0 ? words.phases[phase] : '' }));

  const sideBySide = loneRow(report, groups.flatMap(titled));
  const strips = sideBySide ? [strip(sideBySide)] : groups.flatMap(phaseStrips);
  const heading = sectionHeading(words.photos, words.photoCount(report.photoIds.length));
  return strips.map((row, index) => markup`<div class="whole">${index === 0 && heading}${row}</div>`);
}
