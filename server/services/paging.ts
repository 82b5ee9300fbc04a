import { asc, desc, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { badValue } from "@/server/services/refused";
import { id, sentInstant, type Page, type PageQuery } from "@/shared/contracts/fields";

const position = z.tuple([sentInstant, id]);

/** The instant and id of the last row of the page before. */
export function readCursor(cursor: string): [Date, string] {
  const parsed = position.safeParse(Buffer.from(cursor, "base64url").toString().split(" "));
  if (!parsed.success) throw badValue({ code: "bad_cursor" }, "cursor");
  return parsed.data;
}

/** Cuts a page from rows that were fetched with one to spare. */
export function cutPage<Row extends { id: string }>(rows: Row[], limit: number, at: (row: Row) => Date): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(`${at(last).toISOString()} ${last.id}`).toString("base64url") : null,
  };
}

/** The clauses of a page ordered by an instant and an id, which costs the same however deep it lies. */
export function keyset(
  page: PageQuery,
  direction: "asc" | "desc",
  atColumn: PgColumn,
  idColumn: PgColumn,
): { after: SQL | undefined; order: SQL[]; limit: number } {
  const [at, lastId] = page.cursor ? readCursor(page.cursor) : [];
  const beyond = direction === "asc" ? sql`>` : sql`<`;
  return {
    after: at && sql`(${atColumn}, ${idColumn}) ${beyond} (${at.toISOString()}::timestamptz, ${lastId}::uuid)`,
    order: [atColumn, idColumn].map(direction === "asc" ? asc : desc),
    limit: page.limit + 1,
  };
}
