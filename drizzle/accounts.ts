import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, plainCopyOf, primaryId, ratingTotals } from "@/drizzle/columns";
import { homeCell } from "@/drizzle/grid";
import type { NotificationKind, PixKeyType, Role, Specialty, Verification } from "@/shared/rules/vocabulary";

/** Deletion keeps the row, which allocations and payouts point at, and empties its personal columns. */
export const users = pgTable(
  "users",
  {
    id: primaryId(),
    /** What the user signs in with: their e-mail, trimmed and in lower case. */
    authSubject: text().notNull(),
    passwordHash: text().notNull(),
    role: text().$type<Role>().notNull(),
    name: text().notNull(),
    plainName: plainCopyOf("name"),
    phone: text().notNull(),
    pushToken: text(),
    /** Kinds that stay in the inbox without raising a notification on the device. */
    mutedKinds: text().array().$type<NotificationKind[]>().notNull().default([]),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (t) => [
    uniqueIndex("users_email")
      .on(t.authSubject)
      .where(sql`deleted_at is null`),
    index("users_directory")
      .on(t.createdAt, t.id, t.plainName)
      .where(sql`deleted_at is null`),
    // For a rare name, which the index above would be read to its end for.
    index("users_names").using("gin", t.plainName.op("gin_trgm_ops")),
    index("users_reviewers")
      .on(t.id)
      .where(sql`role = 'reviewer'`),
  ],
);

/** One row for each signed-in device. Removing it ends its access and refresh tokens at once. */
export const signIns = pgTable(
  "sign_ins",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId), index().on(t.expiresAt)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: "cascade" }),
    replacedAt: instant(),
  },
  (t) => [index().on(t.signInId), index().on(t.replacedAt)],
);

/** The hashes of a deleted account's refresh tokens, tied to nobody. They let its devices be told that it is gone. */
export const deletedAccountTokens = pgTable(
  "deleted_account_tokens",
  { hash: text().primaryKey(), expiresAt: instant().notNull() },
  (t) => [index().on(t.expiresAt)],
);

/** Deleted accounts of which something may be left: words in an open case, or a notice that was sent at that moment. */
export const unfinishedDeletions = pgTable("unfinished_deletions", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  deletedAt: instant().notNull(),
  /** The allocations whose open case keeps the person's words. */
  keptOn: uuid().array().notNull(),
});

export const resetCodes = pgTable(
  "reset_codes",
  {
    codeHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.userId), index().on(t.expiresAt)],
);

/** Wrong guesses at a password or code, under a keyed hash of what was being guessed. */
export const failedAttempts = pgTable("failed_attempts", {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The average rating in hundredths of a star, and 0 for the unrated. Its index serves only this very expression. */
export const ratingScore = sql<number>`((rating_sum * 200 + rating_count) / greatest(rating_count * 2, 1))`;

export const professionals = pgTable(
  "professionals",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    cpf: text().notNull(),
    specialties: text().array().$type<Specialty[]>().notNull(),
    /** Follows the professional's credentials; kept here so that searches and alerts need no join. */
    verification: text().$type<Verification>().notNull().default("pending"),
    pixKeyType: text().$type<PixKeyType>().notNull(),
    pixKey: text().notNull(),
    /** Set at deletion, and erased with the CPF and key once nothing more can be owed. Only payouts read it. */
    payeeName: text(),
    radiusKm: integer().notNull(),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    /** Decides where the day of the urgent-alert cap begins. */
    homeTimeZone: text().notNull(),
    /** In their own words, for those who choose among applicants. */
    experience: text(),
    findable: boolean().notNull().default(true),
    ...ratingTotals(),
  },
  (t) => [
    index().on(t.cpf),
    index("professionals_deleted_payees")
      .on(t.userId)
      .where(sql`payee_name is not null`),
    // Holds all that a search filters by, so that those whom it passes over are not read from the table.
    index("professionals_verified")
      .on(homeCell, ratingScore, t.userId, t.homeLat, t.homeLng, t.findable, t.specialties, t.ratingSum, t.ratingCount)
      .where(sql`verification = 'verified'`),
  ],
);
