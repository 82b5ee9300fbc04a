import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/accounts";
import { instant, plainCopyOf, primaryId, ratingTotals } from "@/drizzle/columns";
import { publicSitePoint } from "@/drizzle/grid";
import type { PayTerms } from "@/shared/rules/pay-terms";
import type { FormerFence, SiteKind } from "@/shared/rules/sites";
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
    suspensionReason: text(),
    /** When its managers last asked for the suspension to be reviewed. Their words are in the history. */
    appealedAt: instant(),
    payTerms: jsonb().$type<PayTerms>().notNull().default({ every: "approval" }),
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
    kind: text().$type<SiteKind>().notNull().default("facility"),
    /** True for a site from before there were kinds, until a manager says which it is. */
    kindUnanswered: boolean().notNull().default(false),
    address: text().notNull(),
    neighbourhood: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    pointConfirmed: boolean().notNull(),
    geofenceM: integer().notNull().default(200),
    /** Oldest first. A check-in that was queued offline is judged by the fence of its own time. */
    formerFences: jsonb().$type<FormerFence[]>().notNull().default([]),
    town: text().notNull(),
    uf: text().$type<Uf>().notNull(),
    timeZone: text().notNull(),
    contactName: text(),
    contactPhone: text(),
    /** Rises with every edit, so that a stale save can be refused. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
    archivedAt: instant(),
  },
  (t) => [
    index().on(t.orgId),
    // Serves the feed's sort by distance.
    index("sites_public_point").on(publicSitePoint.lat, publicSitePoint.lng, t.kind, t.lat, t.lng, t.id),
  ],
);
