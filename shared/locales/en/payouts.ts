export default {
  texts: {
    reason: {
      passing_fault: "The bank had a temporary fault.",
      refused_key: "The bank refused the Pix key.",
      no_funds: "The organisation's account lacked funds.",
      other_refusal: "The bank refused the payment.",
      amount_mismatch: "The bank reported a different amount.",
      not_received: "A reviewer voided the recorded payment.",
    },
  },
  refusals: {
    payout_is_processing:
      "This payout is already on its way. It can be paid another way only after that attempt is recorded as not paid.",
    payout_is_paid: "This payout is already paid.",
    payout_is_failed: "This payout is waiting for a corrected Pix key or for a reviewer.",
    payouts_overdue:
      "A professional has waited more than {{days}} days for your payment. Pay it in Payments to publish again.",
    no_automatic_rail: "This server is not connected to a bank. Pay by Pix code or bank file.",
    rail_is_manual: "Your organisation does not pay automatically. Pay this by Pix code or bank file.",
  },
  notices: {
    payout_to_pay: { title: "Payment to make", body: "{{amountCents, money}} is owed for the shift at {{site}}." },
    payout_paid: { title: "You were paid", body: "{{amountCents, money}} was paid by Pix for your shift at {{site}}." },
    payout_key_refused: {
      title: "Correct your Pix key",
      body: "The bank refused your key. Correct it to receive {{amountCents, money}}.",
    },
    payout_no_funds: {
      title: "Not enough funds",
      body: "The bank could not pay {{amountCents, money}}. Add funds and pay again.",
    },
    payout_failed: {
      title: "Payout failed",
      body: "{{amountCents, money}} for the shift at {{site}} is still owed. A reviewer is looking into it.",
    },
    payout_mismatch: {
      title: "Payment does not match",
      body: "What the bank paid does not fit the {{amountCents, money}} for the shift at {{site}}. A reviewer is looking into it.",
    },
    payout_do_not_pay: {
      title: "Do not pay this again",
      body: "An earlier attempt paid {{amountCents, money}} for the shift at {{site}}. The newer code or file must not be paid.",
    },
    payout_reminder: {
      title: "A professional is waiting",
      body: "{{amountCents, money}} for the shift at {{site}} is still to be paid.",
    },
    payout_overdue: {
      title: "Payment overdue",
      body: "{{amountCents, money}} has waited more than 14 days. You cannot publish shifts until it is paid.",
    },
    pix_key_changed: {
      title: "Your Pix key was changed",
      body: "If it was not you, change your password and your key now.",
    },
  },
  lines: {
    payout_created: "Payout of {{amountCents, money}} created",
    payout_sent: "{{amountCents, money}} sent to the bank",
    payout_code_opened: "Pix code for {{amountCents, money}} opened",
    payout_filed: "{{amountCents, money}} put in a bank file",
    payout_attempt_voided: "Attempt to pay {{amountCents, money}} called off",
    payout_paid: "The bank paid {{amountCents, money}}",
    payout_recorded: "Pix of {{amountCents, money}} recorded as paid by the organisation",
    payout_rejected: "{{amountCents, money}} not paid. $t(payouts.reason.{{reason}})",
    payout_paid_twice: "Another {{paidCents, money}} was paid for a payout that was already paid",
    payout_amount_differs: "The bank paid {{paidCents, money}} instead of {{amountCents, money}}",
    payout_key_corrected: "Pix key corrected; {{amountCents, money}} will be paid to it",
    payout_retried: "New attempt to pay {{amountCents, money}} requested",
    payout_overdue: "{{amountCents, money}} overdue for more than 14 days",
  },
};
