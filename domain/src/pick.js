/** The named fields of a record, leaving out those that it lacks. */
export const pick = (record, fields) =>
  Object.fromEntries(fields.filter((field) => field in record).map((field) => [field, record[field]]));
