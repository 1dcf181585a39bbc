// A row's width is counted in photo heights: 4 holds three landscapes or five portraits.
const [ROOMY_ROW, COMPACT_ROW] = [3, 4];
const LONE_ROW = { least: 2.2, most: 4.1 };
// A row this near to full is stretched or squeezed to the page's width.
const GIVE = 0.6;
const MOST_ROOMY_PHOTOS = 8;

/** A report with few photos shows them larger, and deserves sharper copies. */
export const showsLargePhotos = (report) => report.photoIds.length <= MOST_ROOMY_PHOTOS;

const cellsOf = (report, photos) =>
  photos.map((photo) => ({ ...photo, aspect: Math.min(Math.max(report.aspects[photo.id], 0.45), 2.4) }));

const widthOf = (cells) => cells.reduce((sum, { aspect }) => sum + aspect, 0);

/** Rows of photos that share one height and are never cropped. `spare` is the room left at a row's end. */
export function photoRows(report, photos) {
  const room = showsLargePhotos(report) ? ROOMY_ROW : COMPACT_ROW;
  const rows = [[]];
  for (const cell of cellsOf(report, photos)) {
    if (widthOf([...rows.at(-1), cell]) > room + GIVE) rows.push([]);
    rows.at(-1).push(cell);
  }
  return rows.map((cells, index) => {
    const spare = room - widthOf(cells);
    return { cells, spare: index === rows.length - 1 && spare > GIVE ? spare : 0 };
  });
}

/** All of a visit's photos in one row, so that before and after stand side by side, or null if they are too many. */
export function loneRow(report, photos) {
  const cells = cellsOf(report, photos);
  const width = widthOf(cells);
  return cells.length > 0 && width <= LONE_ROW.most ? { cells, spare: Math.max(0, LONE_ROW.least - width) } : null;
}
