export default {
  texts: {
    title: "Approve and pay",
    subtitle: "Check the recorded hours, then approve them.",
    show: "Hours to show",
    filter: {
      awaiting: "To approve",
      disputed: "Disputed",
      approved: "Approved",
    },
    flagged: "Flagged",
    empty: {
      awaiting: {
        title: "No hours to approve",
        body: "Hours appear here as soon as someone checks out.",
      },
      disputed: {
        title: "No open disputes",
        body: "Hours that you dispute stay here until they are settled.",
      },
      approved: {
        title: "Nothing approved yet",
        body: "Approved hours are kept here, with their amounts.",
      },
    },
    opensHere: "Times, pay and the timeline open here",
    openPayments: "Go to payments",
    openRecord: "Timeline and extras",
    approve: "Approve",
    approveFor: "Approve {{amountCents, money}} for {{name}}",
    approved: "Approved: {{amountCents, money}}",
    deadline: "Approved automatically on {{moment}} (in {{minutes, duration}})",
    all: {
      action: "Approve all without flags ({{count}})",
      title: "Approve all without flags?",
      text: "This creates payouts of {{totalCents, money}} in all and cannot be undone. Hours that are flagged, much shortened or waiting for your answer stay for you to look at.",
      confirm: "Approve {{totalCents, money}}",
    },
    dispute: {
      action: "Dispute",
      reason: "Why do you dispute these hours?",
      agreed: "Time that you agree to",
      agreedHint: "Such as 6 or 6h30. Leave it empty if you agree to none.",
      paidAtOnce: "{{minutes, duration}} = {{amountCents, money}}, to be paid at once.",
      send: "Send dispute",
      sent: "Dispute sent to the reviewers",
      withdraw: "Withdraw the dispute",
      withdrawTitle: "Withdraw the dispute?",
      withdrawText:
        "The recorded {{minutes, duration}} are then approved in full, and the case closes. This cannot be undone.",
      withdrawConfirm: "Withdraw and approve {{amountCents, money}}",
      agreedPart:
        "The organisation agrees to {{minutes, duration}} ({{amountCents, money}}), which does not wait for the decision.",
      agreedNone: "The organisation agrees to none of the time.",
      accept: "Accept {{amountCents, money}}",
      acceptTitle: "End the dispute?",
      acceptText:
        "You receive {{amountCents, money}} for this shift, not {{recordedCents, money}}. This cannot be undone.",
      accepted: "Dispute ended",
    },
    hoursAndPay: "{{minutes, duration}} · {{amountCents, money}}",
    lateEvidence:
      "A time that arrived later disagrees with the {{minutes, duration}} approved. Payments not yet sent wait for the decision.",
    withReviewer: "A reviewer will decide the hours. Both sides see the decision and its reason.",
    answer: {
      action: "Answer",
      label: "Your account of what happened",
      send: "Send answer",
      sent: "Answer sent",
    },
    contest: {
      hours: "Contest these hours",
      absence: "I did work this shift",
      label: "What happened?",
      hint: "Say when you arrived and left. The organisation and a reviewer will read it.",
      send: "Send to a reviewer",
      sent: "Sent to the reviewers",
    },
    evidence: {
      worked: "Worked",
      amount: "Amount",
      location: "Location",
      onSite: "On site",
      offSite: "Left off site",
      unproven: "No GPS proof",
      scheduled: "Scheduled: {{schedule}}",
      recorded: "Recorded: {{hours}}",
      leftOnly: "Left: {{moment}}",
      arrivedOnly: "Checked in: {{moment}}",
    },
    arithmetic: {
      whole: "The whole shift of {{scheduled, duration}}: {{amountCents, money}}",
      part: "{{scheduled, duration}} pay {{payCents, money}}, so {{minutes, duration}} pay {{amountCents, money}}",
      outside:
        "{{minutes, duration}} fell outside the scheduled hours. Time beyond the shift's length is paid only as overtime.",
      decided: "Recorded: {{minutes, duration}}. The amount follows the time that was settled.",
    },
    flag: {
      offline: {
        title: "Sent later",
        body: "The phone had no signal, so the time comes from the phone's count.",
      },
      clock_suspect: {
        title: "Clock in doubt",
        body: "The time is earlier than the phone's last contact with the server.",
      },
      off_site: { title: "Off site", body: "The check-out came after the end, away from the site." },
      no_position: {
        title: "Position not confirmed",
        body: "At the check-out the phone could not tell where it was, which is common indoors.",
      },
      shortened: { title: "Shorter than scheduled", body: "More than {{minutes, duration}} of the shift are missing." },
      auto_closed: {
        title: "No check-out",
        body: "Nobody checked out, so the hours were closed at the scheduled end.",
      },
      manager_confirmed: {
        title: "Confirmed by a manager",
        body: "A manager confirmed a time in place of GPS.",
      },
    },
    timeline: {
      title: "Timeline",
      offline: "It loads when you have signal.",
      automatic: "Automatic",
      arrived: "Reached the server on {{moment}}",
      distance: "{{distanceM, distance}} from the site",
      accuracy: "accurate to {{accuracyM, distance}}",
    },
  },
  refusals: {
    not_awaiting_approval: "These hours are not waiting for approval.",
    hours_changed: "The hours changed while you were looking. Check them and approve again.",
    more_than_recorded: "Only {{minutes, duration}} were recorded. Agree to that or less.",
    no_open_dispute: "These hours are not in dispute, or have already been decided.",
    not_contestable: "Only a no-show, or hours that are not yet approved or with a reviewer, can be contested.",
    contest_too_late: "A shift can be contested for {{days}} days, and they have passed.",
    bad_duration: "Type a length of time, such as 6, 6h30 or 45 min.",
  },
  notices: {
    hours_approved: {
      title: "Hours approved",
      body: "{{amountCents, money}} for {{site}}, {{startsAt, moment}}.",
    },
    hours_approved_automatically: {
      title: "Hours approved automatically",
      body: "{{amountCents, money}} for {{site}}, {{startsAt, moment}}, after 72 hours with no answer.",
    },
    approval_near: {
      title: "Hours will be approved automatically",
      body: "{{amountCents, money}} for {{site}}, {{startsAt, moment}} will be approved on {{autoApproveAt, moment}}.",
    },
    flagged_approval_near: {
      title: "Flagged hours will be approved automatically",
      body: "Look at {{site}}, {{startsAt, moment}} before {{autoApproveAt, moment}}, when {{amountCents, money}} will be approved.",
    },
    hours_disputed: {
      title: "Your hours were disputed",
      body: "{{site}}, {{startsAt, moment}}. The organisation agrees to {{amountCents, money}}. Accept or answer.",
    },
    dispute_accepted: {
      title: "Dispute ended",
      body: "The professional accepted {{amountCents, money}} for {{site}}, {{startsAt, moment}}.",
    },
    case_answered: {
      title: "New answer in a dispute",
      body: "{{site}}, {{startsAt, moment}}.",
    },
    hours_contested: {
      title: "A professional contested a record",
      body: "{{site}}, {{startsAt, moment}}. You can answer before a reviewer decides.",
    },
  },
  lines: {
    applied: "Applied",
    hours_approved: "Approved {{minutes, duration}}: {{amountCents, money}}",
    hours_approved_automatically:
      "Approved {{minutes, duration}} after 72 hours with no answer: {{amountCents, money}}",
    hours_disputed: "Disputed the hours, agreeing to {{minutes, duration}}: {{amountCents, money}}",
    dispute_accepted: "Accepted {{minutes, duration}}: {{amountCents, money}}",
    case_answered: "Answered",
  },
};
