import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const postgresUrl = process.env.TEST_DATABASE_URL;
export const redisUrl = process.env.TEST_REDIS_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh PostgreSQL database when TEST_DATABASE_URL is set. Otherwise no URL, which means SQLite. */
export async function createTestDatabase(): Promise<{ url?: string; drop(): Promise<void> }> {
  if (!postgresUrl) return { drop: async () => undefined };
  const name = `ride_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
