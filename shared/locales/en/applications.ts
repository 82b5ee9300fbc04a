export default {
  texts: {
    title: "Applicants",
    confirmedTitle: "Confirmed",
    tab: { waiting: "Waiting", past: "Declined or withdrawn" },
    empty: {
      open: {
        title: "No applicants waiting",
        text: "You are told when someone applies. You can also invite professionals.",
      },
      closed: { title: "No applicants waiting", text: "This shift takes no applications now." },
      past: { title: "Nobody here", text: "Applications that are declined or withdrawn stay on record here." },
    },
    completedShifts_zero: "No completed shifts yet",
    completedShifts_one: "{{count}} completed shift",
    completedShifts_other: "{{count}} completed shifts",
    unavailable: "Unavailable",
    workedHere_one: "{{count}} shift worked here",
    workedHere_other: "{{count}} shifts worked here",
    noShows_one: "{{count}} no-show",
    noShows_other: "{{count}} no-shows",
    experience: "“{{experience}}”",
    longRun: "With this shift they would work more than 24 h in a row.",
    confirm: "Confirm",
    confirmName: "Confirm {{name}}",
    confirmed: "{{name}} is confirmed",
    decline: "Decline",
    declineName: "Decline {{name}}",
    declineTitle: "Decline {{name}}?",
    declineText: "They are told, and cannot apply to this shift again.",
    declined: "Application declined",
    allocation: "See allocation",
    allocationOf: "See allocation of {{name}}",
  },
  refusals: {
    overlap: "You are already confirmed for another shift at these hours.",
    overlap_applicant: "This professional is already confirmed for another shift at these hours.",
    not_verified_applicant: "This professional has no approved credential at present.",
    credential_mismatch_applicant: "This professional's credential does not cover this specialty on the shift's date.",
    credential_mismatch_category:
      "Your category, $t(credentials.category.{{category}}), does not cover this shift, which is for: $t(common.specialty.{{specialty}}).",
    credential_mismatch_date:
      "Your credential is valid until {{validUntil, date}}, which is before this shift. Renew it under Profile.",
    applicant_blocked: "Your organisation has blocked this professional. Unblock them under Team to confirm them.",
    shift_full_offer: "A colleague took this shift before you. Thank you for being willing.",
    shift_changed: "This shift has changed since you saw it. Read it again before you apply.",
    shift_changed_pay:
      "The pay fell from {{seenPayCents, money}} to {{payCents, money}} since you saw this shift. Read it again before you apply.",
    shift_changed_hours: "The hours have changed since you saw this shift. Read it again before you apply.",
    shift_changed_site: "The site has changed since you saw this shift. Read it again before you apply.",
    shift_changed_specialty: "The specialty has changed since you saw this shift. Read it again before you apply.",
    application_confirmed: "This application is already confirmed. Only the organisation can release the slot.",
    application_declined: "The organisation declined this application.",
    application_withdrawn: "This application was withdrawn.",
    not_releasable: "Only a professional who is confirmed or absent can be released.",
  },
  notices: {
    application_received: { title: "New applicant", body: "Someone applied for {{startsAt, moment}} at {{site}}." },
    application_confirmed: {
      title: "You are confirmed",
      body: "You are expected at {{site}} on {{startsAt, moment}}.",
    },
    application_declined: {
      title: "Application declined",
      body: "Your application for {{startsAt, moment}} at {{site}} was declined.",
    },
    shift_filled: {
      title: "The slot went to someone else",
      body: "The shift of {{startsAt, moment}} at {{site}} is filled. Your application counts again if a slot reopens.",
    },
    application_unanswered: {
      title: "The shift has ended",
      body: "Your application for {{startsAt, moment}} at {{site}} had no answer, and is closed.",
    },
    allocation_released: {
      title: "You were released",
      body: "You are no longer expected at {{site}} on {{startsAt, moment}}. Open it to see why.",
    },
    allocation_shift_cancelled: {
      title: "Your shift was cancelled",
      body: "The shift of {{startsAt, moment}} at {{site}} was cancelled. You are no longer expected.",
    },
    allocation_account_deleted: {
      title: "A slot has reopened",
      body: "The professional confirmed for {{startsAt, moment}} at {{site}} deleted their account.",
    },
  },
  lines: {
    allocation_confirmed: "Confirmed by the organisation",
    allocation_released: "Released by the organisation",
    allocation_shift_cancelled: "The shift was cancelled",
    allocation_account_deleted: "Cancelled: the professional deleted their account",
  },
};
