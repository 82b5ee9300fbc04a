import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
import type { RecordType } from "@/shared/rules/vocabulary";

/** Who did what, to what, and when. Rows are only added. */
export const history = pgTable(
  "history",
  {
    id: primaryId(),
    /** Null for a timed rule. */
    actorId: uuid().references(() => users.id),
    action: text().notNull(),
    recordType: text().$type<RecordType>().notNull(),
    recordId: uuid().notNull(),
    /** Figures and ids only. */
    facts: jsonb().$type<Record<string, unknown>>().notNull(),
    /** The actor's own words, apart from the facts so that deletion can erase them. */
    note: text(),
    at: instant().notNull(),
  },
  (t) => [
    index().on(t.recordId, t.at, t.id),
    index("history_removed_managers")
      .on(sql`(facts->>'userId')`)
      .where(sql`action = 'manager_removed'`),
    index("history_notes")
      .on(t.actorId)
      .where(sql`note is not null`),
  ],
);
