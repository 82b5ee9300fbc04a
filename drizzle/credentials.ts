import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { professionals, users } from "@/drizzle/accounts";
import { bytes, instant, primaryId } from "@/drizzle/columns";
import type { Category, CouncilType, CredentialStatus, Specialty, Uf } from "@/shared/rules/vocabulary";

export interface CouncilCheck {
  nameMatches: boolean;
  standing: string;
  category: Category | null;
  /** Where the reviewer looked. Null when there was only the document. */
  source: string | null;
}

/** The guards migration keeps one `approvedCpf`, and one `registration`, approved for one account. */
export const credentials = pgTable(
  "credentials",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => professionals.userId),
    /** Shared by a credential and the resubmissions and renewals that follow it. */
    lineageId: uuid().notNull().defaultRandom(),
    councilType: text().$type<CouncilType>().notNull(),
    /** Which council an `OTHER` is, when the stamp says. */
    councilName: text(),
    councilNumber: text(),
    councilUf: text().$type<Uf>(),
    category: text().$type<Category>(),
    /** Council, state, number and category in one spelling. Null for an identity document. */
    registration: text(),
    numberAsTyped: text(),
    secondary: boolean().notNull().default(false),
    provisional: boolean().notNull().default(false),
    status: text().$type<CredentialStatus>().notNull().default("pending"),
    /** Rises with every change that a reviewer must see again. */
    version: integer().notNull().default(1),
    submittedAt: instant().notNull(),
    reviewedBy: uuid().references(() => users.id),
    reviewedAt: instant(),
    reason: text(),
    councilCheck: jsonb().$type<CouncilCheck>(),
    approvedCpf: text(),
    specialties: text().array().$type<Specialty[]>().notNull().default([]),
    validUntil: date(),
    /** The nearest reminder sent, in days before `validUntil`. */
    remindedDays: integer(),
    /** Set once a later credential of the same lineage has taken its place. */
    replacedAt: instant(),
  },
  (t) => [
    index().on(t.userId),
    index().on(t.councilNumber),
    index("credentials_queue")
      .on(t.submittedAt, t.id, t.councilType, t.councilUf, t.userId)
      .where(sql`status = 'pending'`),
    index("credentials_expiry")
      .on(t.validUntil, t.remindedDays)
      .where(sql`status = 'approved'`),
  ],
);

/** In the database, so that several processes share them and one backup holds everything. */
export const credentialDocuments = pgTable(
  "credential_documents",
  {
    id: primaryId(),
    credentialId: uuid()
      .notNull()
      .references(() => credentials.id),
    contentType: text().notNull(),
    pages: integer().notNull(),
    /** Of the file as it was sent. */
    sha256: text().notNull(),
    content: bytes().notNull(),
  },
  (t) => [index().on(t.credentialId), index().on(t.sha256)],
);

/** Outlives the account, without its reason, so that a reviewer is warned when the same CPF returns. */
export const suspensions = pgTable(
  "suspensions",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    cpfHash: text().notNull(),
    reason: text(),
    suspendedAt: instant().notNull(),
  },
  (t) => [index().on(t.cpfHash)],
);
