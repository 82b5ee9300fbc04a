// The closed sets that the database, the contracts and the screens share.

export const roles = ["professional", "org_manager", "reviewer"] as const;
export type Role = (typeof roles)[number];

export const specialties = [
  "nursing",
  "physiotherapy",
  "nursing_technician",
  "elderly_caregiver",
  "doctor",
  "other",
] as const;
export type Specialty = (typeof specialties)[number];

export const councilTypes = ["COREN", "CRM", "OTHER", "NONE"] as const;
export type CouncilType = (typeof councilTypes)[number];

/** COREN's nurse, technician, assistant and midwife; CREFITO's physiotherapist and occupational therapist. */
export const categories = ["ENF", "TE", "AE", "OBST", "F", "TO"] as const;
export type Category = (typeof categories)[number];

// prettier-ignore
export const ufs = [
  "AC", "AL", "AM", "AP", "BA", "CE", "DF", "ES", "GO", "MA", "MG", "MS", "MT", "PA",
  "PB", "PE", "PI", "PR", "RJ", "RN", "RO", "RR", "RS", "SC", "SE", "SP", "TO",
] as const;
export type Uf = (typeof ufs)[number];

export const verifications = ["pending", "verified", "rejected"] as const;
export type Verification = (typeof verifications)[number];

export const credentialStatuses = ["pending", "approved", "rejected", "expired", "suspended"] as const;
export type CredentialStatus = (typeof credentialStatuses)[number];

export const pixKeyTypes = ["cpf", "email", "phone", "random"] as const;
export type PixKeyType = (typeof pixKeyTypes)[number];

export const shiftStatuses = ["draft", "open", "filled", "in_progress", "completed", "cancelled"] as const;
export type ShiftStatus = (typeof shiftStatuses)[number];

export const applicationStatuses = ["applied", "confirmed", "declined", "withdrawn"] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

export const allocationStatuses = [
  "confirmed",
  "checked_in",
  "checked_out",
  "approved",
  "disputed",
  "paid",
  "no_show",
  "cancelled",
] as const;
export type AllocationStatus = (typeof allocationStatuses)[number];

export const allocationFlags = ["offline", "clock_suspect", "off_site", "auto_closed", "manager_confirmed"] as const;
export type AllocationFlag = (typeof allocationFlags)[number];

export const payoutStatuses = ["pending", "processing", "paid", "failed"] as const;
export type PayoutStatus = (typeof payoutStatuses)[number];

export const payoutRails = ["automatic", "pix_code", "bank_file"] as const;
export type PayoutRail = (typeof payoutRails)[number];

export const caseKinds = [
  "dispute",
  "contest",
  "unanswered_request",
  "cancelled_check_in",
  "late_evidence",
  "unanswered_extra",
  "payout_failed",
  "payout_not_received",
  "payout_mismatch",
  "payout_unconfirmed",
  "withholding_challenged",
] as const;
export type CaseKind = (typeof caseKinds)[number];

/** The cases that a reviewer closes by awarding minutes. */
export const hoursCaseKinds = [
  "dispute",
  "contest",
  "unanswered_request",
  "cancelled_check_in",
  "late_evidence",
] as const;

export const notificationKinds = [
  "urgent_shift",
  "application_update",
  "check_reminder",
  "payout",
  "credential",
  "attendance",
  "case",
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** What a notification or a line of history is about. */
export const recordTypes = [
  "user",
  "organisation",
  "credential",
  "shift",
  "allocation",
  "payout",
  "transfer",
  "case",
] as const;
export type RecordType = (typeof recordTypes)[number];

/** The first part of every query key in the app. The live connection names these when their data changes. */
export const topics = [
  "me",
  "organisations",
  "credentials",
  "shifts",
  "applications",
  "allocations",
  "payouts",
  "earnings",
  "ratings",
  "notifications",
  "cases",
  "teams",
] as const;
export type Topic = (typeof topics)[number];

export interface Point {
  lat: number;
  lng: number;
}
