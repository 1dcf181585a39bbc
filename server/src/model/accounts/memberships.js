// What one email address has across companies.

export const usersOf = (db, email) =>
  db.selectFrom('users').innerJoin('companies', 'companies.id', 'users.companyId').where('users.email', '=', email);

const pendingInvitesOf = (db, email) =>
  db
    .selectFrom('invites')
    .innerJoin('companies', 'companies.id', 'invites.companyId')
    .where('invites.email', '=', email)
    .where('invites.status', '=', 'pending');

export const listCompanies = (db, email) =>
  usersOf(db, email)
    .where('users.active', '=', 1)
    .select(['companies.id', 'companies.name', 'users.role'])
    .orderBy('companies.name')
    .execute();

export const listPendingInvites = (db, email) =>
  pendingInvitesOf(db, email)
    .select(['invites.id', 'invites.companyId', 'companies.name as companyName', 'invites.email', 'invites.role'])
    .select(['invites.status', 'invites.createdAt'])
    .orderBy('invites.createdAt')
    .execute();

export async function languageOf(db, email) {
  const company =
    (await usersOf(db, email).select('companies.language').executeTakeFirst()) ??
    (await pendingInvitesOf(db, email).select('companies.language').executeTakeFirst());
  return company?.language ?? 'en';
}
