export default {
  texts: {
    kind: {
      dispute: "Dispute",
      contest: "Contested by the professional",
      unanswered_request: "Unanswered time request",
      cancelled_check_in: "Check-in after a cancellation",
      payout_failed: "Failed payout",
      payout_not_received: "Payment not received",
      payout_mismatch: "Payment does not match",
    },
    title: "Cases",
    one: "Case",
    subtitle: "What the two sides could not settle, oldest first.",
    show: "Cases to show",
    filter: {
      open: "Open",
      hours: "Hours",
      payouts: "Payouts",
      closed: "Closed",
    },
    empty: {
      title: "No cases here",
      body: "Disputes and stuck payouts arrive by themselves.",
    },
    choose: {
      title: "Choose a case",
      body: "Its evidence and timeline open here.",
    },
    openedOn: "Opened on {{moment}}",
    open: "Open",
    closed: "Closed",
    decision: "Reviewer's decision",
    settledItself: "This case closed without a reviewer. The timeline shows how.",
    award: {
      title: "Decide the hours",
      minutes: "Time to pay",
      range: "From {{least, duration}} to {{most, duration}}, such as {{hours}} or {{hours}}h30.",
      outcome: "{{minutes, duration}} = {{amountCents, money}}, of which {{dueCents, money}} is new.",
      reason: "Reason, which both sides will read",
      send: "Decide and close the case",
      sent: "Case closed",
    },
  },
  refusals: {
    less_than_agreed: "The organisation already agreed to {{minutes, duration}}. Award that or more.",
    more_than_possible: "Award {{minutes, duration}} at most.",
  },
  notices: {
    case_opened: {
      title: "New case",
      body: "$t(cases.kind.{{kind}}) at {{site}}.",
    },
    hours_decided: {
      title: "A reviewer decided the hours",
      body: "{{minutes, duration}}, {{amountCents, money}}, for {{site}}, {{startsAt, moment}}.",
    },
  },
  lines: {
    case_opened: "Sent to the reviewers: $t(cases.kind.{{kind}})",
    hours_decided: "Decided on {{minutes, duration}}: {{amountCents, money}}",
    nothing_awarded: "Decided that nothing is owed",
    paid_in_full: "Paid in full: {{amountCents, money}}",
    owed_again: "No longer paid in full",
  },
};
