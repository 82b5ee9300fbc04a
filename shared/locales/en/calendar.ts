export default {
  texts: {
    add: "Add to calendar",
    addSpoken: "Add to calendar: {{day}}",
    event: {
      title: "Shift: {{site}}",
      pay: "{{payCents, money}}",
      paidOn: "{{payCents, money}}, paid on {{payDate, date}}",
    },
    showMonth: "Month view",
    title: "My month",
    mark: { confirmed: "Your shift", applied: "Applied", busy: "Busy" },
    total_zero: "No shifts of yours this month",
    total_one: "{{count}} shift · {{minutes, duration}}",
    total_other: "{{count}} shifts · {{minutes, duration}}",
    busy: "Busy {{hours}}",
    free: "You have nothing on this day.",
    find: "Find shifts on this day",
  },
  refusals: {},
  notices: {},
};
