// A shelf is a list of visits in time order: those of one site, client, schedule, person or team, or those of a
// company that bear one mark. Shelves only make a query short; its conditions still decide what it returns.

export const markShelfOf = (companyId, mark) => `${companyId} ${mark}`;

/** A person's scheduled and in-progress visits. */
export const openShelfOf = (userId) => `${userId} open`;
