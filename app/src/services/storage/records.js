// Every stored record is JSON with the format's version in `v`. A change to any record's shape raises FORMAT and
// upgrades the older shape in `decode`.
const FORMAT = 1;

export const encode = (record) => JSON.stringify({ v: FORMAT, ...record });

/** The record, or null if it is missing, damaged or from a newer version of the app. */
export function decode(text) {
  try {
    const { v, ...record } = JSON.parse(text);
    return v === FORMAT ? record : null;
  } catch {
    return null;
  }
}
