const { spacing: spacingInRem } = require("tailwindcss/defaultTheme");
const { palette, radii, typeSteps } = require("./theme.config");

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [name, change(value, name)]));

const colors = mapValues(palette, (_, role) => `var(--${role})`);

// In a browser as on a phone, text follows the reader's chosen size and boxes do not.
const onWeb = (process.env.NATIVEWIND_OS ?? "web") === "web";
const spacing = mapValues(spacingInRem, (size) => (size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size));
/** As `Text` limits them on a phone. */
const mostScale = { clock: 1.3, amount: 1.3, title: 1.3, figure: 1.3 };
const fontSize = mapValues(typeSteps, (sizes, step) =>
  sizes.map((size) => {
    if (!onWeb) return size;
    const inRem = `${parseFloat(size) / 16}rem`;
    // A browser cannot shrink an amount to fit, so it never grows faster than the window.
    if (step === "amount") return `min(${inRem}, ${size} * ${mostScale.amount}, ${parseFloat(size) / 3}vw)`;
    return mostScale[step] ? `min(${inRem}, ${size} * ${mostScale[step]})` : inRem;
  }),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.{ts,tsx}", "./components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // These replace Tailwind's scales, so that a screen cannot reach for a colour or size outside the look.
    colors: { ...colors, transparent: "transparent" },
    fontSize,
    spacing,
    extend: {
      borderRadius: radii,
      letterSpacing: { caps: "1px" },
      maxWidth: { sheet: "520px", readable: "720px", wide: "1200px" },
    },
  },
};
