import { sql } from "drizzle-orm";

const tableNames = "from pg_tables where schemaname = 'public'";

/** Copies every table aside, and answers a function that puts the copy back. */
export async function saveTables(db) {
  const writtenColumns = `(select string_agg(quote_ident(attname), ',') from pg_attribute
    where attrelid = tablename::text::regclass and attnum > 0 and not attisdropped and attgenerated = '')`;
  const forEachTable = (statement) =>
    `execute (select string_agg(format('${statement}', tablename, ${writtenColumns}), ';') ${tableNames});`;
  await db.execute(
    sql.raw(
      `do $$ begin drop schema if exists saved cascade; create schema saved; ${forEachTable("create table saved.%1$I as select %2$s from %1$I")} end $$`,
    ),
  );
  return () =>
    db.execute(
      sql.raw(`do $$ begin
        set local session_replication_role = replica;
        ${forEachTable("delete from %1$I; insert into %1$I (%2$s) table saved.%1$I")}
      end $$`),
    );
}

/** A hash of each table's rows, to show that a request wrote nothing. Wrong guesses are meant to be counted. */
export async function tableHashes(db) {
  const { rows: tables } = await db.execute(
    sql.raw(`select tablename ${tableNames} and tablename <> 'failed_attempts'`),
  );
  const hashes = tables.map(
    ({ tablename }) => `(select md5(string_agg(t::text, '' order by t::text)) from "${tablename}" t) as "${tablename}"`,
  );
  return (await db.execute(sql.raw(`select ${hashes.join(", ")}`))).rows[0];
}
