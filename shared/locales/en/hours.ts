export default {
  texts: {
    awardKind: {
      hours: "Hours",
      correction: "Correction",
      overtime: "Overtime",
      cancellation: "Cancellation fee",
      bonus: "Bonus",
      forgiven: "Overpayment forgiven",
    },
  },
  refusals: {
    open_question: "The professional has asked you to confirm a time. Answer that first.",
    in_dispute: "These hours are now in dispute. Read the dispute, and withdraw it if they are right.",
    no_overtime: "Overtime can be asked for from {{minutes, duration}} beyond the shift's length.",
    overtime_too_late: "Overtime can be asked for during {{days}} days, and they have passed.",
    only_overtime_asked: "A professional can ask only for overtime.",
    overtime_needs_hours: "Overtime can be awarded only once the shift has been worked.",
    not_cancelled: "A cancellation fee is for someone who was released, or whose shift was cancelled.",
    overtime_already_asked: "Overtime has already been asked for on this shift. Wait for the answer.",
    extra_already_given: "This shift already has an extra of this kind. More can be given as a bonus.",
    extras_too_large: "A shift's extras can add up to {{amountCents, money}} at most.",
    extra_answered: "This overtime request has already been answered.",
    nothing_overpaid: "Nothing stands as overpaid on this shift.",
  },
  notices: {
    late_time: {
      title: "A time arrived after approval",
      body: "It is on the timeline of {{site}}, {{startsAt, moment}}. It opens no new case.",
    },
    late_evidence: {
      title: "A late time changes the hours",
      body: "A reviewer will decide {{site}}, {{startsAt, moment}}. Payments not yet sent wait for that.",
    },
    time_asked_after_decision: {
      title: "A time arrived after the decision",
      body: "A reviewer has already decided {{site}}, {{startsAt, moment}}, so the request for {{at, moment}} changes nothing.",
    },
    hours_overpaid: {
      title: "A reviewer corrected the hours",
      body: "{{minutes, duration}}, {{amountCents, money}}, for {{site}}, {{startsAt, moment}}. {{overpaidCents, money}} was overpaid.",
    },
    overpayment_returned: {
      title: "Return recorded",
      body: "The organisation recorded that you returned {{amountCents, money}} for {{site}}, {{startsAt, moment}}.",
    },
    overpayment_forgiven: {
      title: "Overpayment forgiven",
      body: "You keep the {{amountCents, money}} that was overpaid for {{site}}, {{startsAt, moment}}.",
    },
    overtime_asked: {
      title: "Answer an overtime request",
      body: "{{amountCents, money}} for {{site}}, {{startsAt, moment}}.",
    },
    overtime_declined: {
      title: "Overtime declined",
      body: "{{amountCents, money}} for {{site}}, {{startsAt, moment}}. Open the shift to read why.",
    },
    overtime_unanswered: {
      title: "Overtime request sent to the reviewers",
      body: "The request for {{amountCents, money}} at {{site}}, {{startsAt, moment}}, got no answer.",
    },
    extra_awarded: {
      title: "Extra awarded",
      body: "$t(hours.awardKind.{{kind}}): {{amountCents, money}} for {{site}}, {{startsAt, moment}}.",
    },
  },
  lines: {
    pay_raised: "Raised the pay to {{amountCents, money}}",
    check_in_further: "A further check-in arrived. The earliest counts",
    check_out_further: "A further check-out arrived. The earliest counts",
    check_in_late: "A check-in arrived after the hours were awarded",
    check_out_late: "A check-out arrived after the hours were awarded",
    check_in_withdrawn: "Withdrew the request for an arrival on {{at, moment}}",
    check_out_withdrawn: "Withdrew the request for leaving on {{at, moment}}",
    time_asked_after_decision: "Asked for {{at, moment}} after the reviewer's decision, which stands",
    asked_times_accepted: "With no answer, the professional's own times were taken, as they claim no more",
    overtime_asked: "Asked for overtime: {{amountCents, money}}",
    overtime_declined: "Declined the overtime of {{amountCents, money}}",
    extra_awarded: "$t(hours.awardKind.{{kind}}) awarded: {{amountCents, money}}",
    overpayment_returned: "Recorded that {{amountCents, money}} was returned",
    overpayment_forgiven: "Forgave the {{amountCents, money}} that was overpaid",
  },
};
