import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { instant, plainCopyOf, primaryId, ratingTotals } from "@/drizzle/columns";
import type { Uf } from "@/shared/rules/vocabulary";

export const organisations = pgTable(
  "organisations",
  {
    id: primaryId(),
    legalName: text().notNull(),
    plainName: plainCopyOf("legal_name"),
    cnpj: text().notNull(),
    ...ratingTotals(),
    createdAt: instant().notNull(),
    suspendedAt: instant(),
  },
  (t) => [
    uniqueIndex("organisations_cnpj")
      .on(t.cnpj)
      .where(sql`suspended_at is null`),
    index().on(t.createdAt, t.id),
  ],
);

export const orgMembers = pgTable(
  "org_members",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    joinedAt: instant().notNull(),
  },
  (t) => [index().on(t.orgId)],
);

export const orgInvites = pgTable("org_invites", {
  codeHash: text().primaryKey(),
  orgId: uuid()
    .notNull()
    .references(() => organisations.id),
  createdBy: uuid()
    .notNull()
    .references(() => users.id),
  expiresAt: instant().notNull(),
});

export const sites = pgTable(
  "sites",
  {
    id: primaryId(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    pointConfirmed: boolean().notNull(),
    geofenceM: integer().notNull().default(200),
    town: text().notNull(),
    uf: text().$type<Uf>().notNull(),
    timeZone: text().notNull(),
    contactName: text(),
    contactPhone: text(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.orgId)],
);
