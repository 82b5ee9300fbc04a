import { sql } from "drizzle-orm";
import { date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { professionals, users } from "@/drizzle/accounts";
import { bytes, instant, primaryId } from "@/drizzle/columns";
import type { Category, CouncilType, CredentialStatus, Specialty, Uf } from "@/shared/rules/vocabulary";

export const credentials = pgTable(
  "credentials",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => professionals.userId),
    councilType: text().$type<CouncilType>().notNull(),
    councilNumber: text(),
    councilUf: text().$type<Uf>(),
    category: text().$type<Category>(),
    numberAsTyped: text(),
    status: text().$type<CredentialStatus>().notNull().default("pending"),
    /** Rises with every change that a reviewer must see again. */
    version: integer().notNull().default(1),
    submittedAt: instant().notNull(),
    reviewedBy: uuid().references(() => users.id),
    reviewedAt: instant(),
    reason: text(),
    /** What the reviewer recorded of the council's look-up. */
    councilCheck: jsonb(),
    specialties: text().array().$type<Specialty[]>().notNull().default([]),
    validUntil: date(),
  },
  (t) => [
    index().on(t.userId),
    index().on(t.councilNumber),
    index("credentials_queue")
      .on(t.submittedAt, t.id)
      .where(sql`status = 'pending'`),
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
    sha256: text().notNull(),
    content: bytes().notNull(),
  },
  (t) => [index().on(t.credentialId), index().on(t.sha256)],
);
