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
  },
  refusals: {},
  notices: {
    case_opened: { title: "New case", body: "$t(cases.kind.{{kind}}) at {{site}}." },
  },
  lines: {
    case_opened: "Sent to the reviewers: $t(cases.kind.{{kind}})",
    paid_in_full: "Paid in full: {{amountCents, money}}",
    owed_again: "No longer paid in full",
  },
};
