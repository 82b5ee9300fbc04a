export default {
  texts: {
    title: "Find professionals",
    subtitle: "Verified professionals who live near your site, best rated first.",
    forShift: "Inviting to this shift",
    site: "Near",
    specialty: "Specialty",
    anySpecialty: "All specialties",
    distance: "Distance",
    upToKm: "Up to {{km}} km",
    rating: "Rating",
    anyRating: "Any rating",
    ratedFrom: "{{stars, number}}+ stars",
    livesWithin: "Lives within about {{km}} km",
    emptyTitle: "Nobody matches",
    emptyText: "Widen the distance or lower the rating.",
    widen: "Widen the search",
    invite: "Invite to apply",
    inviteNamed: "Invite to apply: {{name}}",
    standing: { invited: "Invited", applied: "Has applied" },
    outcome: {
      sent: "Invitation sent to {{name}}.",
      invited: "{{name}} was already invited to this shift.",
      applied: "{{name}} has already applied for this shift.",
    },
    chooseShift: "Invite {{name}}",
    noShiftTitle: "No open shift fits",
    noShiftText: "Publish a shift in one of this professional's specialties, then invite them.",
    postShift: "Post a shift",
  },
  refusals: {
    invitation_needs_publishing: "Publish this shift before inviting anyone to it.",
  },
  notices: {
    urgent_shift: {
      title: "Urgent shift: $t(common.specialty.{{specialty}})",
      body: "{{site}} needs someone on {{startsAt, moment}}, for {{payCents, money}}.",
    },
    invited_to_apply: {
      title: "You are invited to apply",
      body: "{{site}} would like you for {{startsAt, moment}}, for {{payCents, money}}.",
    },
  },
};
