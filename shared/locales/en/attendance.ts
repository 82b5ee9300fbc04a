export default {
  texts: {},
  refusals: {
    times_unpaired: "Send capturedAt and sentAt together, or neither.",
    event_too_old: "This is more than {{days}} days old and can no longer be recorded. Contact the organisation.",
    not_checked_in: "There is no check-in for this shift. Check in first, or ask the manager to confirm your arrival.",
    attendance_cancelled: "This allocation was cancelled, so no time can be recorded. Contact the organisation.",
    time_in_future: "This time has not come yet. Give the time when it really happened.",
    arrival_outside_shift: "An arrival must be between the opening of check-in and the end of the shift.",
    leaving_before_arrival: "The leaving time must come after the arrival.",
    time_already_recorded: "This time is already recorded. See the allocation's timeline.",
    time_already_asked: "The manager has already been asked for this time. Wait for the answer.",
    time_request_closed: "This request has already been settled.",
    arrival_first: "Answer the arrival request for this shift first.",
  },
  notices: {
    flagged_offline: {
      title: "Time recorded offline",
      body: "A time for {{site}}, {{startsAt, moment}}, was recorded with no connection. Check it before approving.",
    },
    flagged_clock_suspect: {
      title: "Time needs checking",
      body: "The phone's clock may have been changed for {{site}}, {{startsAt, moment}}. Check the times before approving.",
    },
    flagged_off_site: {
      title: "Check-out off site",
      body: "The check-out for {{site}}, {{startsAt, moment}}, was not shown to be at the site. Check it before approving.",
    },
    flagged_auto_closed: {
      title: "Check-out forgotten",
      body: "{{site}}, {{startsAt, moment}}, was closed at the scheduled end. Check the hours before approving.",
    },
    no_show: {
      title: "No check-in",
      body: "A professional has not checked in at {{site}}, {{startsAt, moment}}. Their phone may be offline: check before releasing the slot.",
    },
    you_no_show: {
      title: "We have no check-in from you",
      body: "You are marked absent at {{site}}, {{startsAt, moment}}. A check-in undoes this, also one saved on your phone.",
    },
    no_show_undone: {
      title: "Absence removed",
      body: "The arrival at {{site}}, {{startsAt, moment}}, is now recorded.",
    },
    you_forgot_check_out: {
      title: "Shift closed for you",
      body: "No check-out came for {{site}}, {{startsAt, moment}}, so it was closed at the scheduled end.",
    },
    checked_in_after_cancellation: {
      title: "Check-in after a cancellation",
      body: "A check-in saved offline arrived for {{site}}, {{startsAt, moment}}, which was cancelled. A reviewer will decide the pay.",
    },
    check_in_asked: {
      title: "Confirm an arrival",
      body: "A professional says they arrived at {{site}} on {{at, moment}}.",
    },
    check_out_asked: {
      title: "Confirm a leaving time",
      body: "A professional says they left {{site}} on {{at, moment}}.",
    },
    time_confirmed: { title: "Time confirmed", body: "The manager confirmed {{at, moment}} at {{site}}." },
    time_declined: {
      title: "Time declined",
      body: "The manager declined {{at, moment}} at {{site}}. Open the allocation to read why, or to contest it.",
    },
    time_unanswered: {
      title: "Time request sent to the reviewers",
      body: "The request to confirm {{at, moment}} at {{site}} got no answer.",
    },
  },
  lines: {
    checked_in: "Checked in",
    checked_in_after_no_show: "Checked in, which removes the absence",
    checked_out: "Checked out",
    check_out_replaced: "Checked out, which replaces the automatic close",
    check_in_refused: "Check-in refused",
    check_out_refused: "Check-out refused",
    check_in_surplus: "A further check-in arrived, and changed nothing",
    check_out_surplus: "A further check-out arrived, and changed nothing",
    check_in_for_review: "Checked in, but the allocation had been cancelled",
    check_out_for_review: "Checked out of the cancelled allocation",
    check_out_for_manager: "Checked out while the arrival was waiting for the manager",
    check_in_asked: "Asked the manager to confirm an arrival on {{at, moment}}",
    check_out_asked: "Asked the manager to confirm leaving on {{at, moment}}",
    check_in_confirmed: "The manager confirmed the arrival on {{at, moment}}",
    check_out_confirmed: "The manager confirmed leaving on {{at, moment}}",
    check_in_declined: "The manager declined the arrival on {{at, moment}}",
    check_out_declined: "The manager declined leaving on {{at, moment}}",
    marked_no_show: "Marked absent: no check-in had arrived",
    closed_automatically: "No check-out came, so it was closed at the scheduled end, {{at, moment}}",
  },
};
