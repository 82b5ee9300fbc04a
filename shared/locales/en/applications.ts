export default {
  texts: {},
  refusals: {
    overlap: "These hours overlap another shift that the professional is confirmed for.",
    application_confirmed: "This application is already confirmed. Only the organisation can release the slot.",
    application_declined: "The organisation declined this application.",
    application_withdrawn: "This application was withdrawn.",
    not_releasable: "Only a professional who is confirmed or absent can be released.",
  },
  notices: {
    application_received: { title: "New applicant", body: "Someone applied for {{startsAt, moment}} at {{site}}." },
    application_confirmed: { title: "You are confirmed", body: "{{site}} expects you on {{startsAt, moment}}." },
    application_declined: {
      title: "Application declined",
      body: "{{site}} declined your application for {{startsAt, moment}}.",
    },
    allocation_released: {
      title: "You were released",
      body: "{{site}} no longer expects you on {{startsAt, moment}}. Open it to see why.",
    },
    allocation_shift_cancelled: {
      title: "Your shift was cancelled",
      body: "{{site}} cancelled the shift of {{startsAt, moment}}. You are no longer expected.",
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
