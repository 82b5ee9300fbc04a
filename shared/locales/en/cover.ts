export default {
  texts: {},
  refusals: {},
  notices: {
    absence_reported: {
      title: "{{person}} can't come",
      body: "{{site}}, {{startsAt, moment}}. Open it to find cover.",
    },
  },
};
