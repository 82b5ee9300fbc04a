// Whether a message has been dealt with is worked out from its record, so no command has to remember to clear it.
import { eq, sql, type Placeholder, type SQL } from "drizzle-orm";
import { notifications } from "@/drizzle/notifications";
import { isListed } from "@/drizzle/shifts";
import { idsOf } from "@/server/db/by-ids";
import { statement, type Given } from "@/server/db/statement";
import type { Context } from "@/server/services/context";
import type english from "@/shared/locales/en";

type Notice = keyof typeof english.notices;

/** In a query that joins `shift_invitations` to `shifts`: the shift has a slot, and its invitee has not answered. */
export const awaitsInvitee = sql`${isListed} and shift_invitations.declined_at is null
  and not exists (select from applications answer
    where answer.shift_id = shifts.id and answer.professional_id = shift_invitations.professional_id
    and (answer.status in ('confirmed', 'declined')
      or answer.status = 'applied' and shift_invitations.pre_confirmed_by is null))`;

const hiring = sql`${isListed} and shifts.ends_at > asked.now`;
const itsShift = (condition: SQL): SQL => sql`select from shifts where shifts.id = asked.record_id and ${condition}`;
const itsAllocation = (condition: SQL): SQL => sql`select from allocations where id = asked.record_id and ${condition}`;
const ofItsAllocation = (table: SQL, condition: SQL): SQL =>
  sql`select from ${table} where allocation_id = asked.record_id and ${condition}`;
const itsPayout = (condition: SQL): SQL =>
  sql`select from payouts where id = coalesce((asked.payload ->> 'payoutId')::uuid, asked.record_id) and ${condition}`;
const notAnsweredBy = (line: SQL): SQL =>
  sql`not exists (select from history where record_id = cases.allocation_id and at >= asked.sent_at and ${line})`;
const herInvitations = (condition: SQL): SQL =>
  sql`select from shift_invitations join shifts on shifts.id = shift_invitations.shift_id
    where shift_invitations.professional_id = asked.user_id and ${condition} and ${awaitsInvitee} and ${hiring}`;

/** The notices that ask their reader to do something, with a query that finds a row for as long as that is still to do. */
const questions: [Notice[], SQL][] = [
  [
    ["urgent_shift"],
    itsShift(sql`${hiring} and asked.read_at is null
      and not exists (select from applications where shift_id = shifts.id and professional_id = asked.user_id and status <> 'withdrawn')`),
  ],
  [["invited_to_apply", "shift_offered"], herInvitations(sql`shifts.id = asked.record_id`)],
  [["shifts_offered"], herInvitations(sql`shifts.org_id = asked.record_id`)],
  [
    ["application_received"],
    itsShift(sql`${hiring} and exists (select from applications where shift_id = shifts.id and status = 'applied')`),
  ],
  [
    ["absence_reported"],
    itsAllocation(sql`absence_at is not null and status in ('confirmed', 'no_show') and ends_at > asked.now`),
  ],
  [["no_show", "you_no_show"], itsAllocation(sql`status = 'no_show' and ends_at > asked.now`)],
  [["allocation_uncovered"], itsAllocation(sql`status = 'confirmed' and asked.read_at is null`)],
  [["check_in_asked"], ofItsAllocation(sql`time_requests`, sql`kind = 'check_in' and status = 'pending'`)],
  [["check_out_asked"], ofItsAllocation(sql`time_requests`, sql`kind = 'check_out' and status = 'pending'`)],
  [["overtime_asked"], ofItsAllocation(sql`extras`, sql`status = 'asked'`)],
  [
    [
      "approval_near",
      "flagged_approval_near",
      "flagged_offline",
      "flagged_clock_suspect",
      "flagged_off_site",
      "flagged_auto_closed",
    ],
    itsAllocation(sql`status = 'checked_out'`),
  ],
  [
    ["hours_disputed", "hours_contested"],
    ofItsAllocation(
      sql`cases`,
      sql`kind in ('dispute', 'contest') and closed_at is null
        and ${notAnsweredBy(sql`action = 'case_answered' and actor_id is distinct from cases.opened_by`)}`,
    ),
  ],
  [["case_opened"], sql`select from cases where id = asked.record_id and closed_at is null`],
  [
    ["payout_to_pay", "pay_day", "payout_reminder", "payout_overdue"],
    // It is about one payee when its record is a payout, and about all of them when that is the organisation.
    itsPayout(sql`exists (select from payouts owed where owed.org_id = payouts.org_id and owed.status <> 'paid'
      and (asked.record_type = 'organisation' or owed.professional_id = payouts.professional_id)
      and owed.waiting_since is not null and greatest(owed.created_at, owed.pay_day_at) <= asked.sent_at)`),
  ],
  [["payout_no_funds", "payout_payer_fault"], itsPayout(sql`step = 'pay'`)],
  [["payout_key_refused", "payout_key_refused_by_hand"], itsPayout(sql`step = 'correct_key'`)],
  [["pix_code_withdrawn"], sql`select from transfers where id = asked.record_id and state = 'code_open'`],
  [
    ["payout_not_received", "withholding_challenged"],
    sql`select from cases where transfer_id = asked.record_id and kind = asked.notice and closed_at is null
      and ${notAnsweredBy(sql`action = 'payout_challenge_answered'`)}`,
  ],
  // Leaving things as they are is a fair answer to these, so reading them is enough.
  [["pix_key_is_old_cpf", "organisation_appealed", "payout_do_not_pay"], sql`select where asked.read_at is null`],
];

const asking = new Set(questions.flatMap(([notices]) => notices));

export function asksForAnswer(notice: Notice): boolean {
  return asking.has(notice);
}

// `limit 1` keeps each a look-up by index: PostgreSQL may answer a bare `exists` by hashing the whole table.
const stillOpen = sql`case ${sql.join(
  questions.map(
    ([notices, open]) =>
      sql`when asked.notice in (${sql.raw(notices.map((notice) => `'${notice}'`).join())})
        then (select true from (${open} limit 1) as found)`,
  ),
  sql` `,
)} end`;

function askedOf(userId: Placeholder, now: Placeholder): SQL {
  return sql`(select *, ${now}::timestamptz as now,
      row_number() over (partition by notice, record_id order by sent_at desc, id desc) > 1 as repeated_since
    from ${notifications} where ${eq(notifications.userId, userId)} and needs_answer) as asked`;
}

const dealtWith = statement((db, given: Given<{ userId: string; now: string }>) =>
  db
    .select({ id: sql<string>`asked.id` })
    .from(askedOf(given("userId"), given("now")))
    .where(sql`asked.repeated_since or ${stillOpen} is null`),
);

/** Marks as read, and as needing no answer, the user's messages that anyone has dealt with or that a newer one repeats. */
export async function clearAnswered(ctx: Context, userId: string): Promise<void> {
  const now = ctx.clock.now().toISOString();
  const ids = idsOf(await dealtWith(ctx.db, { userId, now }));
  if (ids.length === 0) return;
  await ctx.db
    .update(notifications)
    .set({ needsAnswer: false, readAt: sql`coalesce(${notifications.readAt}, ${now})` })
    .where(sql`${notifications.id} = any(${sql.param(ids)}::uuid[])`);
}
