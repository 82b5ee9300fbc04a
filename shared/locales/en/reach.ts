export default {
  texts: {
    title: "When the app is closed",
    subtitle: "With the app open, alerts come at once. Whatever you miss waits in the inbox.",
    kinds: "What alerts you",
    available: {
      title: "Available now",
      off: "Switch on to hear of urgent shifts at once, with the app closed.",
      on: "On until {{time}}. Alerts come at once, with the app closed.",
      howLong: "For how long?",
      explanation:
        "Plantonista stays connected and shows a notification while it does. It uses a little more battery, and does not read your location.",
      forHours: "{{hours}} hours",
      until: "Available until {{time}}",
      running: "Urgent shifts will ring on this phone.",
      stop: "Switch off",
      failed: "Android did not let this start. Try again with the app open.",
    },
    check: {
      android: {
        title: "This phone checks now and then",
        text: "Every 15 minutes at best, and hours apart while the phone lies unused. Each check also sends times saved with no signal.",
      },
      ios: {
        title: "This iPhone checks now and then",
        text: "It chooses when, often only overnight, and never if you swipe the app away or Background App Refresh is off. Do not count on it for an urgent shift. Each check also sends times saved with no signal.",
      },
      blocked: {
        title: "This phone makes no checks",
        text: "It does not let Plantonista work in the background. Allow that in the phone's settings.",
      },
      unsupported: {
        title: "A closed page gets no alerts",
        text: "Keep Plantonista open in a tab, or use the phone app.",
      },
    },
    batterySaving: {
      text: "Battery saving can cut the connection. In the battery settings, set Plantonista to unrestricted.",
      action: "Open battery settings",
    },
    inexactAlarms: {
      title: "Reminders can be up to an hour late",
      text: "Allow Plantonista to set alarms, and check-in reminders come on time.",
      action: "Allow alarms",
    },
  },
  refusals: {},
  notices: {},
};
