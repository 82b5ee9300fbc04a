export default {
  texts: {},
  refusals: {
    shift_stale: "This shift was changed while you were editing. Check its current terms, then save again.",
    shift_not_draft: "Only a draft can be deleted. Cancel a published shift instead.",
    term_frozen: "This cannot change while someone is confirmed. Release them first, or post a new shift.",
    only_rises: "With someone confirmed, this can only go up.",
    pay_frozen: "Pay cannot change after the first check-in.",
    series_date_past: "The shift on {{date, date}} would already have ended. Remove that date.",
    shift_full: "Every slot on this shift is taken.",
    shift_ended: "This shift has ended.",
    shift_cancelled: "This shift was cancelled.",
    shift_started: "Someone has checked in, so this shift can no longer be cancelled.",
    shift_in_past: "This shift's end has already passed. Choose a later date or time.",
    site_unconfirmed: "Confirm this site's point on the map, under Sites, before publishing there.",
    hiring_suspended: "Your organisation is suspended, so it cannot publish shifts or confirm applicants.",
  },
  notices: {
    shift_changed: {
      title: "The shift you applied to changed",
      body: "{{site}} changed the terms for {{startsAt, moment}}, so your application was withdrawn. Apply again if they suit you.",
    },
    pay_raised: { title: "Pay went up", body: "{{site}} now pays {{payCents, money}} for {{startsAt, moment}}." },
    shift_cancelled: { title: "Shift cancelled", body: "{{site}} cancelled the shift of {{startsAt, moment}}." },
  },
};
