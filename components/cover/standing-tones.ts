/** In the order in which they are listed: the nearer to a yes, the higher. */
export const standingTones = {
  confirmed: "good",
  applied: "waiting",
  opened: "underway",
  invited: "neutral",
  declined: "bad",
  not_free: "neutral",
  turned_down: "neutral",
} as const;
