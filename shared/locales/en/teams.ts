export default {
  texts: {
    title: "Team",
    subtitle: "The people whom you offer shifts to first.",
    tab: {
      member: "On the team",
      none: "To add",
      blocked: "Blocked",
    },
    searchHint: "Name",
    uncovered: "No valid credential yet",
    more: "Remove or block {{name}}",
    standing: {
      member: "On your team. They get the shifts that you offer to it, and you see their phone.",
      none: "Not on your team. Members get the shifts that you offer to it, and you see their phones.",
      blocked: "Blocked. They do not see your shifts and cannot apply.",
    },
    act: {
      add: "Add to the team",
      remove: "Remove from the team",
      block: "Block",
      unblock: "Unblock",
    },
    done: {
      add: "{{name}} is on the team.",
      remove: "{{name}} is off the team.",
      block: "You blocked {{name}}.",
      unblock: "You unblocked {{name}}.",
    },
    blockEffect:
      "They stop seeing your shifts, and their waiting applications are declined. They are not told of the block. Confirmed shifts and money owed stand.",
    empty: {
      member: {
        title: "Nobody is on the team yet",
        text: "Send the link to your WhatsApp group, or add people who have applied to you.",
      },
      none: {
        title: "Nobody to add",
        text: "Recent applicants, and those who worked your shifts, appear here.",
      },
      blocked: {
        title: "Nobody is blocked",
        text: "Someone you block no longer sees your shifts.",
      },
      search: {
        title: "Nobody by that name",
        text: "Check the spelling, or look under another tab.",
      },
    },
    link: {
      title: "Invite by link",
      effect:
        "Anyone with the link can join, and can then take the shifts that you offer to the team. Send it only to people you know.",
      create: "Make a link",
      message: "Join the team of {{organisation}} on Plantonista to get our shifts first:\n{{link}}",
      limits_one: "{{count}} more person can join, until {{day}}.",
      limits_other: "{{count}} more people can join, until {{day}}.",
      revoke: "Revoke this link",
      spent: "Your last link is used up or has expired.",
    },
    mine: {
      title: "My teams",
      effect:
        "A team's managers can offer you shifts, and see your full name, registration and phone. Nothing is confirmed without your yes, and you can leave at any time.",
      leave: "Leave the team",
      leaveEffect:
        "Its open offers to you end. Confirmed shifts and money owed stand, and you can still apply to its shifts.",
      emptyTitle: "You are on no team",
      emptyText: "Ask a coordinator for the team's link. An organisation that you have applied to can also add you.",
    },
    join: {
      title: "Team invitation",
      action: "Join the team",
      joined: "You are on this team",
      next: "If you have another job, mark its hours, so that you are offered only shifts that you can take.",
      seeShifts: "See shifts",
    },
  },
  refusals: {
    team_left: "This person left your team. They can come back by its link, or you can add them once they apply again.",
    team_link_used_up: "This link has been used as many times as it allows. Ask for a new one.",
    team_link_expired: "This link has expired. Ask for a new one.",
    team_link_revoked: "This link was revoked and no longer works.",
  },
  notices: {
    team_joined: {
      title: "Someone joined your team",
      body: "{{person}} joined by the link.",
    },
    team_added: {
      title: "You were added to a team",
      body: "{{organisation}} can now offer you shifts and see your phone. You can leave at any time.",
    },
  },
};
