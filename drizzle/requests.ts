import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";

/** The first answer to each write that carried an Idempotency-Key. */
export const answeredWrites = pgTable(
  "answered_writes",
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** Null once a deletion has erased the answer. The row stays, so that the write is still not done twice. */
    status: integer(),
    /** Encrypted. Null for an answer with no body. */
    sealedBody: text(),
    /** Keyed hashes of the ids, names and contacts in the body, by which a deletion finds it. */
    mentions: text().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.key] }), index().on(t.createdAt), index().using("gin", t.mentions)],
);
