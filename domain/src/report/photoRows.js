// A row's capacity is the sum of its photos' width-to-height ratios: 4 holds three landscapes or five portraits.
const [ROOMY, COMPACT] = [2.7, 4.2];
const MOST_ROOMY_PHOTOS = 8;

/** A report with few photos shows them larger, and deserves sharper copies. */
export const showsLargePhotos = (report) => report.photoIds.length <= MOST_ROOMY_PHOTOS;

const aspectOf = (report, photo) => Math.min(Math.max(report.aspects[photo.id], 0.45), 2.4);

/** Rows of photos that share one height and are never cropped. `spare` is the room left at a row's end. */
export function photoRows(report, photos) {
  const capacity = showsLargePhotos(report) ? ROOMY : COMPACT;
  const rows = [];
  for (const photo of photos) {
    const aspect = aspectOf(report, photo);
    if (rows.length === 0 || rows.at(-1).spare < aspect - 0.2) rows.push({ cells: [], spare: capacity });
    rows.at(-1).cells.push({ ...photo, aspect });
    rows.at(-1).spare -= aspect;
  }
  return rows.map(({ cells, spare }) => ({ cells, spare: spare < 0.65 ? 0 : spare }));
}
