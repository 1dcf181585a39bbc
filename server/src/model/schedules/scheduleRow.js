const LISTS = ['crewIds', 'teamIds', 'weekdays'];

const mapLists = (record, convert) => ({
  ...record,
  ...Object.fromEntries(LISTS.map((field) => [field, convert(record[field])])),
});

export const scheduleFromRow = (row) => mapLists(row, JSON.parse);

/** The columns that a manager sets. */
export function scheduleColumns(given) {
  const { siteId, startTime, startDate, repeat = 'none', crewIds = [], teamIds = [] } = given;
  const weekdays = repeat === 'weekly' ? given.weekdays.toSorted() : [];
  const optional = { templateId: given.templateId ?? null, endDate: given.endDate ?? null };
  return mapLists({ siteId, startTime, startDate, repeat, crewIds, teamIds, weekdays, ...optional }, JSON.stringify);
}

export const scheduleView = (row) => ({
  ...scheduleFromRow(row),
  topUpAt: undefined,
  deletedAt: undefined,
});
