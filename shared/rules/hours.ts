import type { AllocationMove } from "@/shared/rules/allocation-status";
import { amountCents, minutesBetween } from "@/shared/rules/pay";
import { scheduledMinutes, type Schedule } from "@/shared/rules/schedule";
import type { AllocationFlag, Point } from "@/shared/rules/vocabulary";

export const eventKinds = ["check_in", "check_out"] as const;
export type EventKind = (typeof eventKinds)[number];

/** The timer `accepted` one that lowered her own hours. One `lapsed` when the hours were settled without it. */
export const requestStatuses = ["pending", "confirmed", "accepted", "declined", "withdrawn", "lapsed"] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export interface Terms extends Schedule {
  payCents: number;
}

/** One end of the time worked. */
export interface End {
  at: Date;
  flags: readonly AllocationFlag[];
  point?: Point | null;
  distanceM?: number | null;
}

export interface TimeAsked {
  type: "request";
  id: string;
  kind: EventKind;
  at: Date;
  status: RequestStatus;
}

export type Fact =
  ({ type: "gps"; kind: EventKind } & End) | TimeAsked | { type: "auto_close" } | { type: "decision"; minutes: number };

export interface Hours {
  minutes: number;
  amountCents: number;
}

export interface Reckoning {
  arrival?: End;
  leaving?: End;
  flags: AllocationFlag[];
  /** Between the two ends, once both are known. */
  recorded?: Hours;
  /** A reviewer's decision, or else the recorded hours. */
  hours?: Hours;
  /** The requests that wait for an answer, arrival first. */
  openQuestions: TimeAsked[];
  /** What would be recorded if they were all confirmed. */
  requested?: Hours;
}

export function hoursFor(terms: Terms, minutes: number): Hours {
  return { minutes, amountCents: amountCents(terms.payCents, minutes, scheduledMinutes(terms)) };
}

/** The flags settle a tie, so that the order of the facts never does. */
const earliestFirst = (a: End, b: End): number =>
  a.at.getTime() - b.at.getTime() || a.flags.join().localeCompare(b.flags.join());

function confirmedTimes(facts: readonly Fact[], kind: EventKind): End[] {
  const flagsOf: Partial<Record<RequestStatus, AllocationFlag[]>> = { confirmed: ["manager_confirmed"], accepted: [] };
  return facts
    .flatMap((fact) => {
      const flags = fact.type === "request" && fact.kind === kind && flagsOf[fact.status];
      return flags ? { at: fact.at, flags } : [];
    })
    .sort(earliestFirst);
}

function gpsTimes(facts: readonly Fact[], kind: EventKind): End[] {
  return facts.flatMap((fact) => (fact.type === "gps" && fact.kind === kind ? fact : [])).sort(earliestFirst);
}

/** At each end a confirmed time outranks GPS, which outranks the automatic close. Of several taps the first counts. */
function endsOf(terms: Terms, facts: readonly Fact[]): Pick<Reckoning, "arrival" | "leaving" | "recorded"> {
  const arrival = confirmedTimes(facts, "check_in")[0] ?? gpsTimes(facts, "check_in")[0];
  const taps = gpsTimes(facts, "check_out");
  const closed = facts.some(({ type }) => type === "auto_close");
  const found: End | undefined =
    confirmedTimes(facts, "check_out")[0] ??
    taps.find(({ at }) => arrival && at >= arrival.at) ??
    taps[0] ??
    (closed ? { at: terms.endsAt, flags: ["auto_closed"] } : undefined);
  if (!arrival || !found) return { arrival, leaving: found };
  const leaving = found.at < arrival.at ? { ...found, at: arrival.at } : found;
  return { arrival, leaving, recorded: hoursFor(terms, minutesBetween(arrival.at, leaving.at)) };
}

const isWaiting = (fact: Fact): fact is TimeAsked => fact.type === "request" && fact.status === "pending";

/** An allocation's hours and open questions: the same answer whatever order the facts came in. */
export function hoursOf(terms: Terms, facts: readonly Fact[]): Reckoning {
  const ends = endsOf(terms, facts);
  const flags = [...new Set([...(ends.arrival?.flags ?? []), ...(ends.leaving?.flags ?? [])])];
  const decision = facts.find((fact) => fact.type === "decision");
  if (decision) return { ...ends, flags, hours: hoursFor(terms, decision.minutes), openQuestions: [] };

  const openQuestions = facts.filter(isWaiting).sort((a, b) => a.kind.localeCompare(b.kind));
  const ifConfirmed = facts.map((fact): Fact => (isWaiting(fact) ? { ...fact, status: "confirmed" } : fact));
  const requested = openQuestions.length > 0 ? endsOf(terms, ifConfirmed).recorded : undefined;
  return { ...ends, flags, hours: ends.recorded, openQuestions, requested };
}

/** The move that these times call for. An allocation that cannot make it is already past it, or was cancelled. */
export function attendanceMove({ arrival, recorded }: Reckoning): AllocationMove | undefined {
  if (recorded) return "leave";
  return arrival && "arrive";
}
