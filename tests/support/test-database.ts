import { randomBytes } from "node:crypto";
import pg from "pg";

/** Set to run the API tests on PostgreSQL. Its user must be a superuser. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the caller's own on that server. */
export async function createTestDatabase() {
  const name = `plantonista_test_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(postgresUrl ?? ""), { pathname: `/${name}` }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}
