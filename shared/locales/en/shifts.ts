export default {
  texts: {},
  refusals: {
    shift_full: "Every slot on this shift is taken.",
    shift_ended: "This shift has ended.",
    shift_cancelled: "This shift was cancelled.",
    shift_started: "Someone has checked in, so this shift can no longer be cancelled.",
    shift_in_past: "This shift's end has already passed. Choose a later date or time.",
    site_unconfirmed: "Confirm this site's point on the map, under Sites, before publishing there.",
    hiring_suspended: "Your organisation is suspended, so it cannot publish shifts or confirm applicants.",
  },
  notices: {
    shift_cancelled: { title: "Shift cancelled", body: "{{site}} cancelled the shift of {{startsAt, moment}}." },
  },
};
