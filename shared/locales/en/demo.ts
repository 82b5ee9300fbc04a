export default {
  texts: {
    strip: "Demo: no money moves",
    switchRole: "Switch role",
    ownAccount: "Or use an account of your own.",
    firstMinute: "Demo: stay 30 seconds, so that there is a minute to pay.",
    moreAccounts: "More sample accounts",
    accounts: {
      nurse: { label: "Try as a professional", description: "Ana, a nurse with a shift ready for check-in" },
      manager: { label: "Try as an organisation", description: "Marcos, a manager at Hospital Aurora" },
      reviewer: { label: "Try as a reviewer", description: "Rita, who checks credentials and disputes" },
      pixCodeManager: { label: "Pay by Pix code", description: "Paula, a manager at Clínica Ipê Amarelo" },
      bankFileManager: { label: "Pay by bank file", description: "Renato, a manager at Maternidade Jacarandá" },
      refusedKey: { label: "Correct a refused Pix key", description: "Camila, a nursing technician" },
    },
    tour: {
      title: "A whole shift in three minutes",
      apply: "As the professional, apply to the short shift at Ambulatório Aurora.",
      confirm: "As the organisation, open it and confirm Ana.",
      work: "As the professional, check in, let the clock count a minute, and check out.",
      approve: "As the organisation, approve. Ana gets the Pix.",
    },
    smallPrint: "All people and organisations here are invented. Every sample account's password is “{{password}}”.",
  },
  refusals: {},
  notices: {},
};
