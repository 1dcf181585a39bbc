/** Slices of a list, small enough for the number of values that one statement may bind. */
export const inBatches = (list, size = 500) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) => list.slice(index * size, (index + 1) * size));

export async function insertMany(trx, table, rows) {
  for (const batch of inBatches(rows)) await trx.insertInto(table).values(batch).execute();
}
