export async function loadCompany(db, id) {
  const { seq: _seq, ...row } = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...row, crewSeeAllSites: row.crewSeeAllSites === 1 };
}
