import { randomBytes } from "node:crypto";
import pg from "pg";

/** Set to run the API tests on PostgreSQL. Its user must be a superuser. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function administer(statement: string, url = postgresUrl) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** A database of the caller's own on that server: empty, or a copy of `template`. */
export async function createTestDatabase(template?: string) {
  const name = `plantonista_test_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name} ${template ? `template ${template} strategy file_copy` : ""}`);
  const url = Object.assign(new URL(postgresUrl ?? ""), { pathname: `/${name}` }).href;
  return { name, url, drop: async () => void (await administer(`drop database ${name} with (force)`)) };
}
