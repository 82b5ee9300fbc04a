/** Every colour of the app, by role. Tailwind, the icons and the drawn assets all read this table. */
const palette = {
  page: { light: "#FFFFFF", dark: "#0F172A" },
  card: { light: "#F8FAFC", dark: "#1E293B" },
  hairline: { light: "#E2E8F0", dark: "#334155" },
  edge: { light: "#8592A5", dark: "#687281" },
  ink: { light: "#0F172A", dark: "#F1F5F9" },
  quiet: { light: "#5E6D83", dark: "#94A3B8" },
  brand: { light: "#1B5E3F", dark: "#2D8659" },
  accent: { light: "#1B5E3F", dark: "#5FB58A" },
  wash: { light: "#EAF4EF", dark: "#173A31" },
  hero: { light: "#1B5E3F", dark: "#1B5E3F" },
  deep: { light: "#0A4A35", dark: "#0A4A35" },
  pale: { light: "#D7EBE0", dark: "#D7EBE0" },
  white: { light: "#FFFFFF", dark: "#FFFFFF" },
  gold: { light: "#C58A24", dark: "#C58A24" },
  "gold-ink": { light: "#92661B", dark: "#E0B055" },
  good: { light: "#117F3A", dark: "#4ADE80" },
  "good-tint": { light: "#E8F5E9", dark: "#173A2B" },
  waiting: { light: "#A85C05", dark: "#FCD34D" },
  "waiting-tint": { light: "#FEF3E2", dark: "#3A3320" },
  bad: { light: "#B42318", dark: "#F87171" },
  "bad-tint": { light: "#FEE4E2", dark: "#3D2229" },
  underway: { light: "#2773A6", dark: "#7DBDE8" },
  "underway-tint": { light: "#E7F3FB", dark: "#19344D" },
  veil: { light: "#FFFFFF1F", dark: "#FFFFFF1F" },
  rule: { light: "#FFFFFF33", dark: "#FFFFFF33" },
  scrim: { light: "#0F172A80", dark: "#020617B3" },
};

/** Size and line height of each type step, in points. */
const typeSteps = {
  clock: ["42px", "48px"],
  amount: ["36px", "42px"],
  title: ["28px", "34px"],
  figure: ["26px", "32px"],
  banner: ["20px", "26px"],
  heading: ["18px", "24px"],
  lead: ["16px", "22px"],
  body: ["14px", "20px"],
  detail: ["12px", "16px"],
};

const radii = { tick: "6px", tag: "8px", field: "10px", control: "12px", card: "14px", hero: "20px" };

module.exports = { palette, typeSteps, radii };
