import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database when TEST_DATABASE_URL is set. Otherwise `url` is undefined, which means SQLite. */
export async function createTestDatabase() {
  if (!process.env.TEST_DATABASE_URL) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
