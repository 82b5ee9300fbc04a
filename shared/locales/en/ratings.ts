export default {
  texts: {
    rate: "Rate",
    rateSpoken: "Rate {{name}}, {{day}}",
    question: { organisation: "How was working there?", professional: "How was their work?" },
    comment: "Comment (optional)",
    commentHint: "Others can read it, without your name. Leave out anything about patients.",
    chooseStars: "Choose from 1 to 5 stars.",
    send: "Send rating",
    sent: "Rating sent. Thank you!",
    offline: "Connect to send your rating.",
    seeRatings: "See ratings",
    title: "Ratings",
    source: "Rated only after worked shifts",
    nobodyToRate: "There is nobody for you to rate on this shift.",
    empty: { title: "No ratings yet", text: "Ratings appear here after the first worked shift." },
  },
  refusals: {
    already_rated: "This shift has already been rated.",
    not_worked_yet: "A shift can be rated only after its check-out.",
  },
  notices: {},
};
