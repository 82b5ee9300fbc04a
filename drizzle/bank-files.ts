import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { instant, primaryId } from "@/drizzle/columns";
import { organisations } from "@/drizzle/organisations";
import { transferAttempts } from "@/drizzle/transfers";
import type { BankAccount, Payer } from "@/shared/rules/bank-account";

export const bankDetails = pgTable("bank_details", {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  account: jsonb().$type<BankAccount>().notNull(),
  /** Banks refuse a file number that they have seen, so each file takes the next one. */
  nextFileNumber: integer().notNull(),
});

/** The file's bytes are not kept: they are written again from this row and its attempts, and so hold no second copy of a name. */
export const bankFiles = pgTable(
  "bank_files",
  {
    id: primaryId(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    number: integer().notNull(),
    /** As it stood when the file was made. */
    payer: jsonb().$type<Payer>().notNull(),
    createdAt: instant().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    /** Its first download, which fixes the date inside it. */
    downloadedAt: instant(),
    /** Null with a date for a file from before downloads were recorded, which may have been sent. */
    downloadedBy: uuid().references(() => users.id),
    /** When a return first spoke of it, which proves that it was sent. */
    answeredAt: instant(),
    voidedAt: instant(),
    cancelledAtBank: boolean().notNull().default(false),
  },
  (t) => [index().on(t.orgId, t.createdAt, t.id)],
);
export type BankFileRow = typeof bankFiles.$inferSelect;

export const bankFileLines = pgTable(
  "bank_file_lines",
  {
    attemptId: text()
      .primaryKey()
      .references(() => transferAttempts.id),
    fileId: uuid()
      .notNull()
      .references(() => bankFiles.id),
    position: integer().notNull(),
  },
  (t) => [uniqueIndex("bank_file_lines_positions").on(t.fileId, t.position)],
);
