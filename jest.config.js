const { readdirSync } = require("node:fs");

/** The phone's half of each pair of files. No browser journey runs these, so the tests here must. */
const nativeSiblings = ["app", "components", "hooks", "lib"].flatMap((folder) =>
  readdirSync(`${__dirname}/${folder}`, { recursive: true })
    .filter((name) => /\.web\.tsx?$/.test(name))
    .map((name) => `${folder}/${name.replaceAll("\\", "/").replace(".web.", ".")}`),
);

const support = "<rootDir>/tests/native/support";

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ["app", "components", "hooks", "lib", "tests/native"].map((folder) => `<rootDir>/${folder}`),
  testMatch: ["<rootDir>/tests/native/*.test.tsx"],
  setupFilesAfterEnv: [`${support}/setup.tsx`],
  moduleNameMapper: {
    "\\.css$": `${support}/styles.ts`,
    // The "react-native" export of this package is an ES module, which Jest would have to compile icon by icon.
    "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    "^@/(.*)$": "<rootDir>/$1",
  },
  // renderRouter turns on fake timers, under which no real request ends. This leaves them only hrtime:
  // given nothing at all, they fake everything.
  fakeTimers: {
    doNotFake: [
      ...["Date", "performance", "nextTick", "queueMicrotask"],
      ...["Timeout", "Interval", "Immediate"].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
      ...["AnimationFrame", "IdleCallback"].flatMap((callback) => [`request${callback}`, `cancel${callback}`]),
    ],
  },
  transformIgnorePatterns: ["/node_modules/(?!@?(react-native|expo|react-navigation)|@shopify|nativewind)", "/plugin/"],
});

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: `${support}/global-setup.mjs`,
  maxWorkers: 2,
  // The query cache's timers outlive the screens by minutes.
  forceExit: true,
  testTimeout: 180_000,
  collectCoverageFrom: nativeSiblings,
  coverageReporters: ["text"],
  coverageThreshold: Object.fromEntries(nativeSiblings.map((file) => [`./${file}`, { statements: 80 }])),
};
