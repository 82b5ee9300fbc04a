const { palette, radii, typeSteps } = require("./theme.config");

const colors = Object.fromEntries(Object.keys(palette).map((role) => [role, `var(--${role})`]));

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.{ts,tsx}", "./components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // These replace Tailwind's scales, so that a screen cannot reach for a colour or size outside the look.
    colors: { ...colors, transparent: "transparent" },
    fontSize: typeSteps,
    extend: {
      borderRadius: radii,
      letterSpacing: { caps: "1px" },
      maxWidth: { sheet: "520px", readable: "720px", wide: "1200px" },
    },
  },
};
