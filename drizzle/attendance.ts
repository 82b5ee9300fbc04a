import { sql } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { allocations } from "@/drizzle/allocations";
import { geoPoint, instant, primaryId } from "@/drizzle/columns";
import type { Verdict } from "@/shared/rules/attendance";
import type { EventKind, RequestStatus } from "@/shared/rules/hours";
import type { Refusal } from "@/shared/rules/refusal";
import type { AllocationFlag } from "@/shared/rules/vocabulary";

/** Every check-in and check-out that a phone sent, refused ones too. Only deletion changes a row: it erases the point. */
export const attendanceEvents = pgTable(
  "attendance_events",
  {
    id: primaryId(),
    allocationId: uuid()
      .notNull()
      .references(() => allocations.id),
    kind: text().$type<EventKind>().notNull(),
    /** Chosen by the phone, so that a repeat can be told from a new tap. */
    eventId: uuid().notNull(),
    happenedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    capturedAt: instant(),
    sentAt: instant(),
    point: geoPoint(),
    accuracyM: doublePrecision(),
    mocked: boolean(),
    distanceM: integer(),
    flags: text().array().$type<AllocationFlag[]>().notNull(),
    outcome: text().$type<Verdict["outcome"]>().notNull(),
    refusal: jsonb().$type<Refusal>(),
  },
  (t) => [uniqueIndex("attendance_events_once").on(t.allocationId, t.kind, t.eventId)],
);
export type AttendanceEventRow = typeof attendanceEvents.$inferSelect;

/** An arrival or leaving time that a professional with no usable fix asks the manager to confirm. */
export const timeRequests = pgTable(
  "time_requests",
  {
    id: primaryId(),
    allocationId: uuid()
      .notNull()
      .references(() => allocations.id),
    kind: text().$type<EventKind>().notNull(),
    at: instant().notNull(),
    /** Chosen by the phone for one that it queued. */
    eventId: uuid(),
    /** Null once erased. */
    reason: text(),
    askedAt: instant().notNull(),
    status: text().$type<RequestStatus>().notNull().default("pending"),
    /** When it went to the reviewers. The manager can still answer it. */
    escalatedAt: instant(),
  },
  (t) => [
    uniqueIndex("time_requests_once").on(t.allocationId, t.eventId),
    uniqueIndex("time_requests_one_pending")
      .on(t.allocationId, t.kind)
      .where(sql`status = 'pending'`),
    index("time_requests_unanswered")
      .on(t.askedAt)
      .where(sql`status = 'pending' and escalated_at is null`),
  ],
);
export type TimeRequestRow = typeof timeRequests.$inferSelect;
